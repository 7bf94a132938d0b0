import { canEditSeatingPlan } from '@/lib/roles';

import type { RootState } from '../rootReducer';
import { selectRole } from '../selectors/events';
import { selectLatestExport, selectSeatingPlan } from '../selectors/plans';
import { viewerExportRecorded } from '../slices/exportSnapshots';
import type { AppThunk } from '../types';
import { estimateServerTime, queueChanges } from './queueChanges';

/** Another device's clock can be ahead, and an export must not predate anything that it covers. */
function selectMinExportTime(state: RootState, eventId: string): number {
  return Math.max(
    (selectLatestExport(state, eventId)?.exportedAt ?? 0) + 1,
    ...Object.values(selectSeatingPlan(state, eventId).tables).map(({ updatedAt }) => updatedAt),
  );
}

/** Records that `content` was exported: for every member, or on this device for a viewer. */
export function recordExport(eventId: string, content: string): AppThunk {
  return (dispatch, getState) => {
    const role = selectRole(getState(), eventId);
    const exportedAt = Math.max(
      dispatch(estimateServerTime()),
      selectMinExportTime(getState(), eventId),
    );
    if (canEditSeatingPlan(role)) {
      const payload = { type: 'recordExport', eventId, content } as const;
      dispatch(queueChanges('Mark the plan as sent', [payload], exportedAt));
    } else if (role === 'viewer') {
      dispatch(viewerExportRecorded({ eventId, snapshot: { exportedAt, content } }));
    }
  };
}
