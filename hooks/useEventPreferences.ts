import { useCallback } from 'react';

import {
  DEFAULT_EVENT_PREFERENCES,
  type EventPreferences,
  eventPreferencesUpdated,
} from '@/store/slices/preferences';

import { useAppDispatch, useAppSelector } from './useStore';

interface EditableEventPreferences extends EventPreferences {
  updatePreferences: (preferences: Partial<EventPreferences>) => void;
}

/** Returns this device's settings for `eventId`. */
export function useEventPreferences(eventId: string): EditableEventPreferences {
  const dispatch = useAppDispatch();
  const storedPreferences = useAppSelector((state) => state.preferences.byEventId[eventId]);
  const updatePreferences = useCallback(
    (preferences: Partial<EventPreferences>) =>
      void dispatch(eventPreferencesUpdated({ eventId, preferences })),
    [dispatch, eventId],
  );
  return { ...(storedPreferences ?? DEFAULT_EVENT_PREFERENCES), updatePreferences };
}
