import type { RecordOperation } from './change';
import type { EventDetails, SeatingEvent } from './event';
import type { CollectionName } from './seatingPlan';

export interface PlanPayload {
  type: 'editPlan';
  eventId: string;
  operations: RecordOperation[];
  /** Set for an undo or redo, which loses every conflict whatever its time. */
  isRevert: boolean;
}

export type ChangePayload =
  | PlanPayload
  | { type: 'recordExport'; eventId: string; content: string }
  | { type: 'createEvent'; eventId: string; details: EventDetails }
  | {
      type: 'updateEvent';
      eventId: string;
      before: Partial<EventDetails>;
      after: Partial<EventDetails>;
    }
  | { type: 'deleteEvent'; eventId: string }
  | { type: 'restoreEvent'; eventId: string; event: SeatingEvent }
  | { type: 'renameUser'; eventId: null; displayName: string };

export type LimitReason = 'eventLimit' | 'guestLimit' | 'guestCeiling' | 'tableCeiling';

export type FailureReason = LimitReason | 'readOnly' | 'eventUnavailable' | 'rejected';

/** One commit's worth of a user action. */
export interface PendingChange<Payload extends ChangePayload = ChangePayload> {
  id: string;
  /** Shared by the parts of one user action. */
  actionId: string;
  /** The random id of the launch that queued this change. */
  clientId: string;
  /** Increases with every change of `clientId`. */
  sequenceNumber: number;
  description: string;
  payload: Payload;
  /** Epoch milliseconds on the server's clock. */
  createdAt: number;
  /** A 'sent' change is committed, but not yet part of a server snapshot. */
  status: 'queued' | 'sent' | 'failed';
  failureReason: FailureReason | null;
}

export type ConflictReason = 'seatTaken' | 'seatRemoved' | 'superseded' | 'deleted';

/** An operation that did not take effect as written. */
export interface Conflict {
  reason: ConflictReason;
  collection: CollectionName | 'events';
  id: string;
}

/** The last change that the server committed for `clientId`. */
export interface SyncCursor {
  clientId: string;
  sequenceNumber: number;
  conflicts: Conflict[];
}

/** A sync outcome that the user has not seen yet. */
export type SyncNotice =
  | { type: 'conflict'; eventId: string | null; description: string; conflicts: Conflict[] }
  | { type: 'failure'; description: string }
  | { type: 'eventRemoved'; eventName: string };
