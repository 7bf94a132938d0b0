import { collection, doc, type Firestore, limit, orderBy, query } from 'firebase/firestore';

import type { PlanSnapshot, PlanSubscription, Subscription } from '@/services/interfaces/database';
import type { ExportSnapshot } from '@/types/event';
import type { SyncCursor } from '@/types/pendingChange';
import type { RecordUpdates } from '@/types/seatingPlan';

import { createCursorGroup } from './createCursorGroup';
import { getCommitCollection, parseRecordUpdates, toLatestCommit } from './latestCommit';
import { RecordListener } from './RecordListener';

/** After a missed commit, the record queries stay open this long, in case more are missed. */
const CATCH_UP_COMMIT_COUNT = 20;

interface SubscriptionStart {
  lastCommitTime: number | null;
  /** The record queries stay open until the plan has this many commits. */
  minCommitCount: number;
}

/**
 * Catches up by querying the records, and then follows the latest commit alone. When it misses a
 * commit, it closes and calls `onMissedCommit`. Returns a function that closes it.
 */
function followPlan(
  firestore: Firestore,
  eventId: string,
  subscription: Subscription<PlanSnapshot>,
  start: SubscriptionStart,
  onMissedCommit: (nextStart: SubscriptionStart) => void,
): () => void {
  const eventReference = doc(firestore, 'events', eventId);
  let latestCommit = toLatestCommit(undefined);
  let latestExport: ExportSnapshot | null = null;
  let reportedCommitCount = 0;
  let { lastCommitTime } = start;

  const group = createCursorGroup(firestore, subscription, reportSnapshot);
  const recordListener = new RecordListener(group, eventReference, lastCommitTime);

  /** Returns the records written since the previous snapshot, or null when they are unknown. */
  function takeRecordUpdates(): RecordUpdates | null {
    if (recordListener.isOpen) return recordListener.takeUpdates();
    if (latestCommit.commitCount === reportedCommitCount) return {};
    return latestCommit.commitCount === reportedCommitCount + 1
      ? parseRecordUpdates(latestCommit.recordUpdatesJson)
      : null;
  }

  function reportSnapshot(cursors: SyncCursor[]): void {
    const { commitCount, commitTime } = latestCommit;
    const recordUpdates = takeRecordUpdates();
    if (!recordUpdates) {
      group.close();
      onMissedCommit({ lastCommitTime, minCommitCount: commitCount + CATCH_UP_COMMIT_COUNT });
      return;
    }
    const isComplete = lastCommitTime === null;
    lastCommitTime = Math.max(lastCommitTime ?? 0, recordListener.lastCommitTime, commitTime);
    reportedCommitCount = commitCount;
    if (commitCount >= start.minCommitCount) recordListener.close();
    subscription.onSnapshot({ isComplete, recordUpdates, lastCommitTime, latestExport, cursors });
  }

  // A query, because on the emulator a listener on a missing document can miss its creation.
  group.addQuery(getCommitCollection(eventReference), ({ docs }) => {
    latestCommit = toLatestCommit(docs[0]);
  });
  group.addQuery(
    query(collection(eventReference, 'exportSnapshots'), orderBy('exportedAt', 'desc'), limit(1)),
    ({ docs }) => {
      latestExport = (docs[0]?.data() as ExportSnapshot | undefined) ?? null;
    },
  );
  return group.close;
}

export function subscribeToPlan(
  firestore: Firestore,
  eventId: string,
  subscription: PlanSubscription,
): () => void {
  let unsubscribe: () => void;

  function openSubscription(start: SubscriptionStart): void {
    unsubscribe = followPlan(firestore, eventId, subscription, start, openSubscription);
  }

  openSubscription({ lastCommitTime: subscription.lastCommitTime, minCommitCount: 0 });
  return () => unsubscribe();
}
