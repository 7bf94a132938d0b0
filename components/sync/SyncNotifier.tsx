import { StackActions } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { describeNotices } from '@/lib/changes/syncMessages';
import { selectEventsById } from '@/store/selectors/events';
import { selectSeatingPlan } from '@/store/selectors/plans';
import { noticesShown } from '@/store/slices/notices';

/** A toast replaces the previous one, so the next notices wait this long. */
const NOTICE_DURATION_MS = 7000;

/** Returns to the tabs when an event that has an open screen disappears. */
function useRemovedEventExit(): void {
  const navigation = useAppNavigation();
  const eventsById = useAppSelector(selectEventsById);
  const previousEventsRef = useRef(eventsById);

  useEffect(() => {
    const removedIds = Object.keys(previousEventsRef.current).filter((id) => !(id in eventsById));
    previousEventsRef.current = eventsById;
    if (removedIds.length === 0) return;
    // Outside the navigator, the state is undefined until the first navigation.
    const isOpen = navigation
      .getState()
      ?.routes.some(
        ({ params }) => params && 'eventId' in params && removedIds.includes(params.eventId ?? ''),
      );
    if (isOpen) navigation.dispatch(StackActions.popToTop());
  }, [eventsById, navigation]);
}

/** Shows each stored notice once. */
function useNoticeDelivery(): void {
  const store = useAppStore();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | null = null;

    function showNotices(): void {
      const state = store.getState();
      const { notices } = state;
      const message = describeNotices(notices, (eventId) => selectSeatingPlan(state, eventId));
      timer = notices.length > 0 ? setTimeout(showNotices, message ? NOTICE_DURATION_MS : 0) : null;
      if (message) showToast(message, { tone: 'error', durationMs: NOTICE_DURATION_MS });
      for (const notice of notices) {
        if (notice.type !== 'eventRemoved') continue;
        void requestConfirmation({
          title: `${notice.eventName} is no longer available`,
          message:
            'It was deleted, or it’s no longer shared with you, so it has been removed from this phone.',
          confirmLabel: 'OK',
          cancelLabel: null,
        });
      }
      if (notices.length > 0) store.dispatch(noticesShown());
    }

    function scheduleNotices(): void {
      if (store.getState().notices.length > 0) timer ??= setTimeout(showNotices);
    }

    scheduleNotices();
    const unsubscribe = store.subscribe(scheduleNotices);
    return () => {
      unsubscribe();
      if (timer) clearTimeout(timer);
    };
  }, [requestConfirmation, showToast, store]);
}

/** Tells the user about conflicts, refused changes and removed events. */
export function SyncNotifier(): null {
  useRemovedEventExit();
  useNoticeDelivery();
  return null;
}
