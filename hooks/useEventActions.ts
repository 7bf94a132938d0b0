import { useMemo } from 'react';

import { eventPurged } from '@/store/actions';
import { selectCanAddEvent, selectEvent } from '@/store/selectors/events';
import { eventLeaveFailed, eventLeaveStarted } from '@/store/slices/session';
import { createEvent, deleteEvent, restoreEvent, updateEvent } from '@/store/thunks/eventEdits';
import type { Change } from '@/types/change';
import type { EventDetails, SeatingEvent } from '@/types/event';

import { useRefusalPrompt } from './useRefusalPrompt';
import { useServices } from './useServices';
import { useAppStore } from './useStore';
import { useToast } from './useToast';

interface EventActions {
  /** Returns the new event's id or, after explaining the limit that prevents it, null. */
  createEvent: (details: EventDetails, initialChange?: Change) => string | null;
  updateEvent: (eventId: string, details: EventDetails) => void;
  /** Deletes the event for all members, and offers Undo in a toast. */
  deleteEvent: (eventId: string) => void;
  /** Returns whether the account has room for another event, and offers Pro when it has not. */
  checkEventAllowance: () => boolean;
  /** Runs `sendRequest`, which removes the user from `eventIds`, then purges them without a notice. */
  leaveEvents: (eventIds: string[], sendRequest: () => Promise<unknown>) => Promise<void>;
}

const UNDO_DURATION_MS = 10_000;

export function useEventActions(): EventActions {
  const { dispatch, getState } = useAppStore();
  const { createId } = useServices();
  const showRefusal = useRefusalPrompt();
  const showToast = useToast();

  return useMemo(() => {
    function undoDeletion(event: SeatingEvent): void {
      const reason = dispatch(restoreEvent(event));
      if (reason) void showRefusal(reason, null);
    }

    return {
      createEvent(details, initialChange) {
        const eventId = createId();
        const reason = dispatch(createEvent(eventId, details, initialChange));
        if (reason) void showRefusal(reason, null);
        return reason ? null : eventId;
      },
      updateEvent: (eventId, details) => dispatch(updateEvent(eventId, details)),
      deleteEvent(eventId) {
        const event = selectEvent(getState(), eventId);
        if (!event) return;
        dispatch(deleteEvent(event));
        showToast(`${event.name} deleted`, {
          action: { label: 'Undo', onPress: () => undoDeletion(event) },
          durationMs: UNDO_DURATION_MS,
        });
      },
      checkEventAllowance() {
        const canAddEvent = selectCanAddEvent(getState());
        if (!canAddEvent) void showRefusal('eventLimit', null);
        return canAddEvent;
      },
      async leaveEvents(eventIds, sendRequest) {
        for (const eventId of eventIds) dispatch(eventLeaveStarted(eventId));
        try {
          await sendRequest();
        } catch (error) {
          for (const eventId of eventIds) dispatch(eventLeaveFailed(eventId));
          throw error;
        }
        for (const eventId of eventIds) dispatch(eventPurged(eventId));
      },
    };
  }, [createId, dispatch, getState, showRefusal, showToast]);
}
