import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '@/services/interfaces/services';

import type { RootState } from './rootReducer';

export interface StoreServices extends Pick<
  Services,
  'createId' | 'database' | 'network' | 'storage'
> {
  auth: Pick<Services['auth'], 'signOut' | 'subscribeToUserId'>;
  /** Returns the device's clock in epoch milliseconds. */
  getDeviceTime: () => number;
}

export type AppDispatch = ThunkDispatch<RootState, StoreServices, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreServices, UnknownAction>;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };
