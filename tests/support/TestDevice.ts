import { randomUUID } from 'node:crypto';

import { noop } from 'es-toolkit';

import type { DatabaseService } from '@/services/interfaces/database';
import type { RootState } from '@/store/rootReducer';
import { selectIsPlanStored, selectSeatingPlan } from '@/store/selectors/plans';
import { SessionManager } from '@/store/SessionManager';
import { currentEventChanged } from '@/store/slices/preferences';
import { submitChange } from '@/store/thunks/planEdits';
import type { AppStore, StoreServices } from '@/store/types';
import type { Change } from '@/types/change';
import type { FailureReason } from '@/types/pendingChange';
import type { SeatingPlan } from '@/types/seatingPlan';

import { createMockNetwork } from './mocks/network';
import { createMockStorage } from './mocks/storage';
import { waitUntil } from './waitUntil';

/** A phone without screens: the real store, persistence and sync, working on one event. */
export class TestDevice<Database extends DatabaseService = DatabaseService> {
  readonly database: Database;
  readonly network = createMockNetwork();
  storage = createMockStorage();
  auth: StoreServices['auth'];
  eventId: string;
  /** Device time minus real time. */
  clockSkewMs = 0;
  sessionManager!: SessionManager;
  stopApp = async (): Promise<void> => {};

  constructor(database: Database, userId: string, eventId: string) {
    this.database = database;
    this.eventId = eventId;
    this.auth = {
      signOut: async () => {},
      subscribeToUserId(listener) {
        listener(userId);
        return noop;
      },
    };
  }

  get store(): AppStore {
    const status = this.sessionManager.getStatus();
    if (status.type !== 'ready') throw new Error(`Session status is ${status.type}`);
    return status.store;
  }

  get state(): RootState {
    return this.store.getState();
  }

  get seatingPlan(): SeatingPlan {
    return selectSeatingPlan(this.state, this.eventId);
  }

  async launchApp(): Promise<void> {
    const { auth, database, network, storage } = this;
    const getDeviceTime = (): number => Date.now() + this.clockSkewMs;
    const services = { auth, createId: randomUUID, database, getDeviceTime, network, storage };
    this.sessionManager = new SessionManager(services);
    this.stopApp = this.sessionManager.start();
    await this.sessionManager.openSession();
  }

  /** Kills the app, which loses whatever it has not written yet, and launches it again. */
  async restartApp(storage = this.storage.clone()): Promise<void> {
    this.storage = storage;
    await this.stopApp();
    await this.launchApp();
  }

  async openEvent(): Promise<void> {
    this.store.dispatch(currentEventChanged(this.eventId));
    await waitUntil(() => selectIsPlanStored(this.state, this.eventId));
  }

  setIsOnline(isOnline: boolean): void {
    this.network.setIsOnline(isOnline);
  }

  submitEdit(buildEdit: (seatingPlan: SeatingPlan) => Change): FailureReason | null {
    return this.store.dispatch(submitChange(this.eventId, buildEdit(this.seatingPlan)));
  }

  /** Goes online, and resolves once every change is confirmed or has failed. */
  async drainQueue(timeoutMs?: number): Promise<void> {
    this.setIsOnline(true);
    await waitUntil(
      () => this.state.pendingChanges.every(({ status }) => status === 'failed'),
      timeoutMs,
    );
  }
}
