import type { UserProfile } from '@/types/account';
import type { ExportSnapshot, SeatingEvent } from '@/types/event';
import type { EventSummary } from '@/types/eventSummary';
import type { Conflict, FailureReason, PendingChange, SyncCursor } from '@/types/pendingChange';
import type { RecordUpdates } from '@/types/seatingPlan';

export interface AccountSnapshot {
  profile: UserProfile | null;
  events: SeatingEvent[];
  /** The snapshot includes every change up to these cursors. */
  cursors: SyncCursor[];
}

export interface PlanSnapshot {
  /** Whether `recordUpdates` holds every record, not only those changed since the last snapshot. */
  isComplete: boolean;
  recordUpdates: RecordUpdates;
  /** The newest commit in this or an earlier snapshot, from which a later subscription resumes. */
  lastCommitTime: number;
  /** The newest export by any member. */
  latestExport: ExportSnapshot | null;
  /** The snapshot includes every change up to these cursors. */
  cursors: SyncCursor[];
}

export interface Subscription<Snapshot> {
  userId: string;
  /** The clients whose cursors each snapshot reports. */
  clientIds: string[];
  /** Receives only state that the server confirmed. */
  onSnapshot: (snapshot: Snapshot) => void;
  /** No snapshot follows an error. */
  onError: (error: Error) => void;
}

export interface PlanSubscription extends Subscription<PlanSnapshot> {
  /** The value in the last snapshot of the stored plan. Null requests every record. */
  lastCommitTime: number | null;
}

export type SendResult =
  { status: 'committed'; conflicts: Conflict[] } | { status: 'refused'; reason: FailureReason };

export interface DatabaseService {
  subscribeToAccount(subscription: Subscription<AccountSnapshot>): () => void;
  subscribeToPlan(eventId: string, subscription: PlanSubscription): () => void;
  /**
   * Commits `change` at most once, however often it is called. Rejects when the outcome is
   * unknown, in which case the caller sends it again.
   */
  sendChange(userId: string, change: PendingChange): Promise<SendResult>;
  fetchEventSummary(eventId: string): Promise<EventSummary>;
  /** Resolves to the server's time in epoch milliseconds. */
  fetchServerTime(): Promise<number>;
  /** Reopens the subscriptions' connection without waiting for its backoff delay. */
  reconnect(): Promise<void>;
}
