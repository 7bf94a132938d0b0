import { keyBy } from 'es-toolkit';

import { applyEventChange, type EventsById } from '@/lib/changes/eventChanges';
import { mergeOperations } from '@/lib/changes/mergeOperations';
import { PlanDraft } from '@/lib/changes/PlanDraft';
import { EMPTY_SEATING_PLAN } from '@/lib/seating/emptySeatingPlan';
import type { DatabaseService } from '@/services/interfaces/database';
import { summarizePlan } from '@/store/selectors/plans';
import type { UserProfile } from '@/types/account';
import type { ExportSnapshot, SeatingEvent } from '@/types/event';
import type { Conflict, PendingChange, SyncCursor } from '@/types/pendingChange';
import type { SeatingPlan } from '@/types/seatingPlan';

import { buildUserProfile } from '../builders';

export interface MockServerState {
  profile: UserProfile | null;
  eventsById: EventsById;
  planByEventId: Record<string, SeatingPlan>;
  exportByEventId: Record<string, ExportSnapshot>;
}

export interface MockDatabase extends jest.Mocked<DatabaseService> {
  getServerState: () => MockServerState;
  /** Changes the server's state as another client would, and notifies the subscribers. */
  updateServerState: (update: Partial<MockServerState>) => void;
}

interface MockDatabaseSeed extends Partial<Omit<MockServerState, 'eventsById'>> {
  events?: SeatingEvent[];
}

/** An in-memory server for one user. It resolves conflicts like the real one, and has no rules. */
export function createMockDatabase({ events = [], ...seed }: MockDatabaseSeed = {}): MockDatabase {
  const state: MockServerState = {
    profile: buildUserProfile(),
    eventsById: keyBy(events, ({ id }) => id),
    planByEventId: {},
    exportByEventId: {},
    ...seed,
  };
  const cursorByClientId: Record<string, SyncCursor> = {};
  const emitters = new Set<(cursors: SyncCursor[]) => void>();

  function notifySubscribers(): void {
    [...emitters].forEach((emit) => emitters.has(emit) && emit(Object.values(cursorByClientId)));
  }

  function addSubscriber(emit: (cursors: SyncCursor[]) => void): () => void {
    emitters.add(emit);
    void Promise.resolve().then(notifySubscribers);
    return () => emitters.delete(emit);
  }

  function getPlan(eventId: string): SeatingPlan {
    return state.planByEventId[eventId] ?? EMPTY_SEATING_PLAN;
  }

  function applyToServer(userId: string, change: PendingChange): Conflict[] {
    const { payload, createdAt } = change;
    if (payload.type === 'editPlan') {
      const draft = new PlanDraft(getPlan(payload.eventId));
      const conflicts = mergeOperations(draft, payload, {
        updatedAt: createdAt,
        updatedBy: userId,
      });
      state.planByEventId = { ...state.planByEventId, [payload.eventId]: draft.buildPlan() };
      return conflicts;
    }
    if (payload.type === 'recordExport') {
      state.exportByEventId[payload.eventId] = { exportedAt: createdAt, content: payload.content };
    } else if (payload.type === 'renameUser') {
      state.profile &&= { ...state.profile, displayName: payload.displayName };
    } else {
      state.eventsById = applyEventChange(state.eventsById, change, userId);
    }
    return [];
  }

  return {
    subscribeToAccount: jest.fn(({ onSnapshot }) =>
      addSubscriber((cursors) =>
        onSnapshot({ profile: state.profile, events: Object.values(state.eventsById), cursors }),
      ),
    ),
    subscribeToPlan: jest.fn((eventId, { onSnapshot }) =>
      addSubscriber((cursors) =>
        onSnapshot({
          isComplete: true,
          recordUpdates: getPlan(eventId),
          lastCommitTime: Date.now(),
          latestExport: state.exportByEventId[eventId] ?? null,
          cursors,
        }),
      ),
    ),
    sendChange: jest.fn(async (userId, change) => {
      const { clientId, sequenceNumber } = change;
      let cursor = cursorByClientId[clientId];
      if (!cursor || cursor.sequenceNumber < sequenceNumber) {
        cursor = { clientId, sequenceNumber, conflicts: applyToServer(userId, change) };
        cursorByClientId[clientId] = cursor;
        notifySubscribers();
      }
      return { status: 'committed' as const, conflicts: cursor.conflicts };
    }),
    fetchEventSummary: jest.fn(async (eventId) => summarizePlan(getPlan(eventId))),
    fetchServerTime: jest.fn(async () => Date.now()),
    reconnect: jest.fn(async () => {}),
    getServerState: () => state,
    updateServerState(update) {
      Object.assign(state, update);
      notifySubscribers();
    },
  };
}
