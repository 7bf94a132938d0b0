import {
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  onSnapshot,
  onSnapshotsInSync,
  type Query,
  type QuerySnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';

/** Without it, a listener is silent when a cached result turns out to be current. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/**
 * Listeners that are read as one. `onConsistent` runs when all of them reflect the same server
 * state, and never while any has a cached result, which can be empty or partial.
 */
export class ListenerGroup {
  private readonly unsubscribes = new Set<() => void>();
  private readonly staleSources = new Set<Query | DocumentReference>();
  private readonly onError: (error: Error) => void;
  private hasUnreportedSnapshot = false;

  constructor(firestore: Firestore, onConsistent: () => void, onError: (error: Error) => void) {
    this.onError = onError;
    this.unsubscribes.add(
      onSnapshotsInSync(firestore, () => {
        if (!this.hasUnreportedSnapshot || this.staleSources.size > 0) return;
        this.hasUnreportedSnapshot = false;
        onConsistent();
      }),
    );
  }

  addDocument(source: DocumentReference, listener: (snapshot: DocumentSnapshot) => void): void {
    this.unsubscribes.add(
      onSnapshot(source, LISTEN_OPTIONS, this.createObserver(source, listener)),
    );
  }

  /** Returns a function that removes the query from the group. */
  addQuery(source: Query, listener: (snapshot: QuerySnapshot) => void): () => void {
    const unsubscribe = onSnapshot(source, LISTEN_OPTIONS, this.createObserver(source, listener));
    this.unsubscribes.add(unsubscribe);
    return () => {
      unsubscribe();
      this.unsubscribes.delete(unsubscribe);
      this.staleSources.delete(source);
    };
  }

  close = (): void => {
    for (const unsubscribe of this.unsubscribes) unsubscribe();
    this.unsubscribes.clear();
  };

  private createObserver<Snapshot extends { metadata: SnapshotMetadata }>(
    source: Query | DocumentReference,
    listener: (snapshot: Snapshot) => void,
  ): { next: (snapshot: Snapshot) => void; error: (error: Error) => void } {
    this.staleSources.add(source);
    return {
      next: (snapshot) => {
        if (snapshot.metadata.fromCache) this.staleSources.add(source);
        else this.staleSources.delete(source);
        this.hasUnreportedSnapshot = true;
        listener(snapshot);
      },
      error: (error) => {
        this.close();
        this.onError(error);
      },
    };
  }
}
