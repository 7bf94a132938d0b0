import { startOfHour } from 'date-fns';
import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const POLL_INTERVAL_MS = 60_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns the start of the current hour, so that countdowns and greetings stay current. */
export function useCurrentHour(): Date {
  const timestamp = useSyncExternalStore(subscribeToClock, () => startOfHour(new Date()).getTime());
  return useMemo(() => new Date(timestamp), [timestamp]);
}
