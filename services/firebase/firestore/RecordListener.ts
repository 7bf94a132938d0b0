import {
  collection,
  type DocumentChange,
  type DocumentReference,
  query,
  Timestamp,
  where,
} from 'firebase/firestore';

import { COLLECTION_NAMES } from '@/lib/changes/inspectOperation';
import type { PlanSnapshot } from '@/services/interfaces/database';
import type { CollectionName, RecordUpdates } from '@/types/seatingPlan';

import { toRecord } from './documents';
import type { ListenerGroup } from './ListenerGroup';

/** A server timestamp is taken when a commit arrives, so commits can finish out of that order. */
const COMMIT_OVERLAP_MS = 60_000;

/** A listener keeps its documents in memory, and downloads them again after 30 minutes offline. */
const MAX_OLD_DOCUMENT_COUNT = 300;

/** Collects the records of an event that were written or deleted since a commit time. */
export class RecordListener {
  private readonly eventReference: DocumentReference;
  /** Has an entry for each document in the queries' current results. */
  private readonly commitTimeByPath = new Map<string, number>();
  private isComplete: boolean;
  private lastCommitTime: number;
  private recordUpdates: RecordUpdates = {};

  /** A null `lastCommitTime` collects every record. */
  constructor(eventReference: DocumentReference, lastCommitTime: number | null) {
    this.eventReference = eventReference;
    this.isComplete = lastCommitTime === null;
    this.lastCommitTime = lastCommitTime ?? 0;
  }

  addQueries(group: ListenerGroup): void {
    for (const name of COLLECTION_NAMES) {
      this.addQuery(group, name, ({ type, doc }) => {
        this.getUpdates(name)[doc.id] = type === 'removed' ? null : toRecord<object>(doc);
      });
    }
    if (this.isComplete) return;
    // A query does not report the deletion of a record that is older than its range.
    this.addQuery(group, 'deletions', ({ type, doc }) => {
      if (type !== 'added') return;
      const name: CollectionName = doc.get('collection');
      for (const id of doc.get('recordIds')) {
        // A restored record is newer than its tombstone, so its own query holds it.
        if (!this.commitTimeByPath.has(`${name}/${id}`)) this.getUpdates(name)[id] = null;
      }
    });
  }

  /** Returns what was collected since the previous call. */
  takeUpdates(): Pick<PlanSnapshot, 'isComplete' | 'recordUpdates' | 'lastCommitTime'> {
    const { isComplete, recordUpdates, lastCommitTime } = this;
    this.isComplete = false;
    this.recordUpdates = {};
    return { isComplete, recordUpdates, lastCommitTime };
  }

  /** Returns whether a new listener would drop many documents, and more than it downloads again. */
  shouldRestart(): boolean {
    const startTime = this.getStartTime();
    const commitTimes = [...this.commitTimeByPath.values()];
    const oldCount = commitTimes.filter((time) => time < startTime).length;
    return oldCount > Math.max(MAX_OLD_DOCUMENT_COUNT, commitTimes.length - oldCount);
  }

  private getStartTime(): number {
    return this.lastCommitTime - COMMIT_OVERLAP_MS;
  }

  private getUpdates(name: CollectionName): Record<string, object | null> {
    return (this.recordUpdates[name] ??= {});
  }

  private addQuery(
    group: ListenerGroup,
    collectionName: string,
    onChange: (change: DocumentChange) => void,
  ): void {
    const documents = collection(this.eventReference, collectionName);
    const isRecent = where('committedAt', '>=', Timestamp.fromMillis(this.getStartTime()));
    group.addQuery(this.isComplete ? documents : query(documents, isRecent), (snapshot) => {
      for (const change of snapshot.docChanges()) {
        const commitTime = change.doc.get('committedAt')?.toMillis() ?? 0;
        const path = `${collectionName}/${change.doc.id}`;
        if (change.type === 'removed') this.commitTimeByPath.delete(path);
        else this.commitTimeByPath.set(path, commitTime);
        this.lastCommitTime = Math.max(this.lastCommitTime, commitTime);
        onChange(change);
      }
    });
  }
}
