import type { PersistedStore } from '../persistence/openPersistedStore';
import type { StoreServices } from '../types';
import { startListeners } from './startListeners';
import { startReplay } from './startReplay';

/** Starts the listeners, and the replay whenever the device is online. Returns a stop function. */
export function startSync(
  persistedStore: PersistedStore,
  services: StoreServices,
  userId: string,
): () => void {
  const { store } = persistedStore;
  const stopListeners = startListeners(store, services, userId);
  let { session } = store.getState();
  let stopReplay = session.isOnline ? startReplay(persistedStore, services, userId) : null;

  // A new replay measures the clock, which the user may have set while the app was in the background.
  const unsubscribe = store.subscribe(() => {
    const { isOnline: wasOnline, resumeCount } = session;
    ({ session } = store.getState());
    if (session.isOnline === wasOnline && session.resumeCount === resumeCount) return;
    stopReplay?.();
    stopReplay = session.isOnline ? startReplay(persistedStore, services, userId) : null;
    if (session.isOnline && !wasOnline) void services.database.reconnect();
  });

  return () => {
    unsubscribe();
    stopReplay?.();
    stopListeners();
  };
}
