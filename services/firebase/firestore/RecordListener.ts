import {
  collection,
  type CollectionReference,
  type DocumentChange,
  type DocumentReference,
  query,
  Timestamp,
  where,
} from 'firebase/firestore';

import { COLLECTION_NAMES } from '@/lib/changes/inspectOperation';
import type { CollectionName, RecordUpdates } from '@/types/seatingPlan';

import { toRecord } from './documents';
import type { ListenerGroup } from './ListenerGroup';

/** A server timestamp is taken when a commit arrives, so commits can finish out of that order. */
const COMMIT_OVERLAP_MS = 60_000;

/** Collects the records of an event that were written or deleted since a commit time. */
export class RecordListener {
  /** The newest commit time among the collected records. */
  lastCommitTime = 0;
  private readonly group: ListenerGroup;
  private readonly startTime: number | null;
  private readonly unsubscribes: (() => void)[] = [];
  /** The paths of the documents in the queries' current results. */
  private readonly documentPaths = new Set<string>();
  private recordUpdates: RecordUpdates = {};

  /** A null `startTime` collects every record. */
  constructor(group: ListenerGroup, eventReference: DocumentReference, startTime: number | null) {
    this.group = group;
    this.startTime = startTime;
    for (const name of COLLECTION_NAMES) {
      this.addQuery(collection(eventReference, name), ({ type, doc }) => {
        this.getUpdates(name)[doc.id] = type === 'removed' ? null : toRecord<object>(doc);
      });
    }
    if (startTime === null) return;
    // A query does not report the deletion of a record that is older than its range.
    this.addQuery(collection(eventReference, 'deletions'), ({ type, doc }) => {
      if (type !== 'added') return;
      const name: CollectionName = doc.get('collection');
      for (const id of doc.get('recordIds')) {
        // A restored record is newer than its tombstone, so its own query holds it.
        if (!this.documentPaths.has(`${name}/${id}`)) this.getUpdates(name)[id] = null;
      }
    });
  }

  get isOpen(): boolean {
    return this.unsubscribes.length > 0;
  }

  /** Returns what was collected since the previous call. */
  takeUpdates(): RecordUpdates {
    const { recordUpdates } = this;
    this.recordUpdates = {};
    return recordUpdates;
  }

  close(): void {
    for (const unsubscribe of this.unsubscribes.splice(0)) unsubscribe();
    this.documentPaths.clear();
  }

  private getUpdates(name: CollectionName): Record<string, object | null> {
    return (this.recordUpdates[name] ??= {});
  }

  private addQuery(
    documents: CollectionReference,
    onChange: (change: DocumentChange) => void,
  ): void {
    const source =
      this.startTime === null
        ? documents
        : query(
            documents,
            where('committedAt', '>=', Timestamp.fromMillis(this.startTime - COMMIT_OVERLAP_MS)),
          );
    const unsubscribe = this.group.addQuery(source, (snapshot) => {
      for (const change of snapshot.docChanges()) {
        const commitTime = change.doc.get('committedAt')?.toMillis() ?? 0;
        const path = `${documents.id}/${change.doc.id}`;
        if (change.type === 'removed') this.documentPaths.delete(path);
        else this.documentPaths.add(path);
        this.lastCommitTime = Math.max(this.lastCommitTime, commitTime);
        onChange(change);
      }
    });
    this.unsubscribes.push(unsubscribe);
  }
}
