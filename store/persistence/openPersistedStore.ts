import type { Reducer } from '@reduxjs/toolkit';
import { type PersistedState, type Persistor, persistReducer, persistStore } from 'redux-persist';

import type { KeyValueStorage } from '@/services/interfaces/storage';

import { createAppStore } from '../createAppStore';
import { deriveLocalPlans, rootReducer, type RootState } from '../rootReducer';
import { storageWriteSettled } from '../slices/session';
import type { AppStore, StoreServices } from '../types';
import { PagedStorage } from './PagedStorage';
import {
  paginateState,
  parseStoredState,
  STORAGE_VERSION,
  STORED_SLICE_NAMES,
  type StoredState,
} from './storedState';

export interface PersistedStore {
  store: AppStore;
  /** Resolves once the current state is written, or the write has failed. */
  flushStorage: () => Promise<void>;
  /** Flushes, then stops writing. */
  closeStorage: () => Promise<void>;
}

export function createUserStorage(storage: KeyValueStorage, userId: string): PagedStorage {
  return new PagedStorage(storage, `sitwell/users/${userId}/`);
}

/**
 * Creates the store of `userId` from their stored state. It rejects when that state is unreadable:
 * the read happens outside redux-persist, which would start empty and overwrite it.
 */
export async function openPersistedStore(
  services: StoreServices,
  userId: string,
): Promise<PersistedStore> {
  const userStorage = createUserStorage(services.storage, userId);
  const storedState = parseStoredState(await userStorage.readLists());
  let unwrittenState: StoredState | null = null;
  let lastWrite = Promise.resolve();

  async function writeLatestState(): Promise<void> {
    const state = unwrittenState;
    if (!state) return;
    unwrittenState = null;
    let hasFailed = false;
    try {
      await userStorage.writeLists(paginateState(state));
    } catch {
      hasFailed = true;
      unwrittenState ??= state;
    }
    if (hasFailed !== store.getState().session.hasStorageWriteFailed) {
      store.dispatch(storageWriteSettled({ hasFailed }));
    }
  }

  function scheduleWrite(): Promise<void> {
    lastWrite = lastWrite.then(writeLatestState);
    return lastWrite;
  }

  const reducer = persistReducer<RootState>(
    {
      key: userId,
      version: STORAGE_VERSION,
      whitelist: STORED_SLICE_NAMES,
      timeout: 0,
      serialize: false,
      getStoredState: async () => storedState as PersistedState,
      stateReconciler: (inbound, _original, reduced) =>
        deriveLocalPlans({ ...reduced, ...inbound }),
      storage: {
        getItem: async () => storedState,
        removeItem: () => userStorage.removeAll(),
        setItem(_key, state: StoredState) {
          // redux-persist mutates `state` after this call.
          unwrittenState = { ...state };
          return scheduleWrite();
        },
      },
    },
    rootReducer,
  );
  const store = createAppStore(services, userId, reducer as unknown as Reducer<RootState>);
  const persistor = await new Promise<Persistor>((resolve) => {
    const startedPersistor = persistStore(store, null, () => resolve(startedPersistor));
  });

  async function flushStorage(): Promise<void> {
    await persistor.flush();
    await scheduleWrite();
  }

  // redux-persist takes one timer tick per changed slice; a queued change does not wait for them.
  let { lastSequenceNumber } = store.getState().session;
  const unsubscribe = store.subscribe(() => {
    if (lastSequenceNumber === store.getState().session.lastSequenceNumber) return;
    ({ lastSequenceNumber } = store.getState().session);
    queueMicrotask(persistor.flush);
  });

  return {
    store,
    flushStorage,
    closeStorage() {
      unsubscribe();
      persistor.pause();
      return flushStorage();
    },
  };
}
