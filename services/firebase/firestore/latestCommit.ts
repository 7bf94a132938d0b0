/** The document in which each commit to a plan publishes its records to the open subscriptions. */
import { attempt } from 'es-toolkit';
import {
  collection,
  type CollectionReference,
  doc,
  type DocumentReference,
  type DocumentSnapshot,
  increment,
  serverTimestamp,
  type Transaction,
} from 'firebase/firestore';

import { recordUpdatesSchema } from '@/schemas/records';
import type { RecordUpdates } from '@/types/seatingPlan';

export interface LatestCommit {
  /** The number of commits to the plan, this one included. */
  commitCount: number;
  commitTime: number;
  /** Unparsed, since a subscription that is catching up does not use it. */
  recordUpdatesJson: string;
}

/** In UTF-16 units, each at most 3 bytes of a 1 MiB document. `firestore.rules` has the same value. */
const MAX_RECORD_UPDATES_LENGTH = 300_000;

export function getCommitCollection(eventReference: DocumentReference): CollectionReference {
  return collection(eventReference, 'commits');
}

/** It does not read the document, so concurrent transactions do not abort each other. */
export function writeLatestCommit(
  transaction: Transaction,
  eventReference: DocumentReference,
  recordUpdates: RecordUpdates | null,
): void {
  const json = JSON.stringify(recordUpdates);
  const fields = {
    commitCount: increment(1),
    committedAt: serverTimestamp(),
    recordUpdates: json.length <= MAX_RECORD_UPDATES_LENGTH ? json : 'null',
  };
  transaction.set(doc(getCommitCollection(eventReference), 'latest'), fields, { merge: true });
}

/** Returns null when the records were too large to include, or invalid, which the rules cannot check. */
export function parseRecordUpdates(json: string): RecordUpdates | null {
  const [, recordUpdates] = attempt(() => recordUpdatesSchema.parse(JSON.parse(json)));
  return recordUpdates;
}

/** `snapshot` is undefined for a plan without commits. */
export function toLatestCommit(snapshot: DocumentSnapshot | undefined): LatestCommit {
  if (!snapshot) return { commitCount: 0, commitTime: 0, recordUpdatesJson: 'null' };
  return {
    commitCount: snapshot.get('commitCount'),
    commitTime: snapshot.get('committedAt').toMillis(),
    recordUpdatesJson: snapshot.get('recordUpdates'),
  };
}
