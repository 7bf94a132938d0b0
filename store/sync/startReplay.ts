import { clockMeasured } from '../actions';
import type { PersistedStore } from '../persistence/openPersistedStore';
import { selectQueuedChanges } from '../selectors/queue';
import { sendInterrupted, sendStarted } from '../slices/session';
import { settleChange } from '../thunks/serverUpdates';
import type { StoreServices } from '../types';
import { getBackoffDelay } from './backoff';

/** With dropped traffic a transaction neither resolves nor rejects. */
export const SEND_TIMEOUT_MS = 20_000;

/**
 * Sends the queued changes in order, one at a time, for the duration of one connection. Returns a
 * function that stops it.
 */
export function startReplay(
  { store, flushStorage }: PersistedStore,
  { database, getDeviceTime }: StoreServices,
  userId: string,
): () => void {
  let isStopped = false;
  let isBusy = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Never rejects: after a failure the previous offset stays in use. */
  async function measureClock(): Promise<void> {
    const serverTime = await database.fetchServerTime().catch(() => null);
    if (serverTime === null || isStopped) return;
    // A cold start delays the request and not the response, so the round trip is not halved.
    const offsetMs = serverTime - getDeviceTime();
    const isFirstMeasurement = store.getState().account.clockOffsetMs === null;
    store.dispatch(clockMeasured({ serverTime, offsetMs, isFirstMeasurement }));
  }

  let clockMeasurement = measureClock();

  async function sendOldestChange(): Promise<void> {
    await clockMeasurement;
    const [change] = selectQueuedChanges(store.getState());
    if (!change || isStopped) return;
    if (store.getState().account.clockOffsetMs === null) {
      clockMeasurement = measureClock();
      throw new Error(`Change ${change.id} cannot be sent while clockOffsetMs is null`);
    }
    store.dispatch(sendStarted(change.id));
    const result = await database.sendChange(userId, change);
    if (isStopped) return;
    store.dispatch(settleChange(change.id, result));
    // The next commit moves the cursor past this change, after which only storage has its outcome.
    if (result.status === 'refused' || result.conflicts.length > 0) await flushStorage();
  }

  function resumeReplay(): void {
    isBusy = false;
    void replayNextChange();
  }

  async function replayNextChange(): Promise<void> {
    if (isStopped || isBusy || selectQueuedChanges(store.getState()).length === 0) return;
    isBusy = true;
    const isSettled = await new Promise<boolean>((resolve) => {
      timer = setTimeout(() => resolve(false), SEND_TIMEOUT_MS);
      sendOldestChange().then(
        () => resolve(true),
        () => resolve(false),
      );
    });
    clearTimeout(timer);
    if (isStopped) return;
    failureCount = isSettled ? 0 : failureCount + 1;
    if (isSettled) return resumeReplay();
    store.dispatch(sendInterrupted());
    timer = setTimeout(resumeReplay, getBackoffDelay(failureCount));
  }

  let { resumeCount } = store.getState().session;

  /** The user may have set the clock meanwhile. Sending does not wait for this measurement. */
  function measureClockAfterResume(): void {
    if (resumeCount === store.getState().session.resumeCount) return;
    ({ resumeCount } = store.getState().session);
    void measureClock();
  }

  const unsubscribe = store.subscribe(() => {
    measureClockAfterResume();
    void replayNextChange();
  });
  void replayNextChange();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribe();
  };
}
