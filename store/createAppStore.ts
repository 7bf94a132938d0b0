import { configureStore, type Reducer } from '@reduxjs/toolkit';

import { rootReducer, type RootState } from './rootReducer';
import { sessionSlice } from './slices/session';
import type { AppStore, StoreServices } from './types';

/** Creates the store of `userId`, or the signed-out store for null. */
export function createAppStore(
  services: StoreServices,
  userId: string | null,
  reducer: Reducer<RootState> = rootReducer,
): AppStore {
  const session = { ...sessionSlice.getInitialState(), userId, clientId: services.createId() };
  return configureStore({
    reducer,
    preloadedState: rootReducer({ session }, { type: 'session/started' }),
    // Both development checks traverse the whole state on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
