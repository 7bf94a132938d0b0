import type { ChangePayload } from '@/types/pendingChange';

import { changesQueued } from '../actions';
import type { AppThunk } from '../types';

/** Returns the device's time corrected by the measured server offset. */
export function estimateServerTime(): AppThunk<number> {
  return (_dispatch, getState, { getDeviceTime }) =>
    getDeviceTime() + (getState().account.clockOffsetMs ?? 0);
}

/** Queues `payloads` as one user action made at `createdAt`, which defaults to now. */
export function queueChanges(
  description: string,
  payloads: ChangePayload[],
  createdAt?: number,
): AppThunk {
  return (dispatch, getState) => {
    const { clientId, lastSequenceNumber } = getState().session;
    const firstSequenceNumber = lastSequenceNumber + 1;
    const actionTime = createdAt ?? dispatch(estimateServerTime());
    dispatch(
      changesQueued(
        payloads.map((payload, index) => ({
          id: `${clientId}:${firstSequenceNumber + index}`,
          actionId: `${clientId}:${firstSequenceNumber}`,
          clientId,
          sequenceNumber: firstSequenceNumber + index,
          description,
          payload,
          createdAt: actionTime,
          status: 'queued',
          failureReason: null,
        })),
      ),
    );
  };
}
