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
  let wasOnline = store.getState().session.isOnline;
  let stopReplay = wasOnline ? startReplay(persistedStore, services, userId) : null;

  const unsubscribe = store.subscribe(() => {
    const { isOnline } = store.getState().session;
    if (isOnline === wasOnline) return;
    wasOnline = isOnline;
    stopReplay?.();
    stopReplay = isOnline ? startReplay(persistedStore, services, userId) : null;
    if (isOnline) void services.database.reconnect();
  });

  return () => {
    unsubscribe();
    stopReplay?.();
    stopListeners();
  };
}
