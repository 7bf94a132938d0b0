import { createAppStore } from './createAppStore';
import {
  createUserStorage,
  openPersistedStore,
  type PersistedStore,
} from './persistence/openPersistedStore';
import { appResumed, connectionChanged, storageWriteSettled } from './slices/session';
import { startSync } from './sync/startSync';
import type { AppStore, StoreServices } from './types';

type SessionStatus =
  { type: 'loading' } | { type: 'storageFailed' } | { type: 'ready'; store: AppStore };

/** The signed-in user. Firebase Auth can take a minute to report them on an offline start. */
const USER_ID_KEY = 'sitwell/userId';

/** Owns the current user's store: opens it from storage, syncs it, and swaps it with the user. */
export class SessionManager {
  private readonly services: StoreServices;
  private readonly listeners = new Set<() => void>();
  private status: SessionStatus = { type: 'loading' };
  private isOnline = true;
  /** Undefined until Firebase Auth reports. */
  private authUserId: string | null | undefined;
  private userId: string | null = null;
  private persistedStore: PersistedStore | null = null;
  private stopSync: (() => void) | null = null;
  private lastTask = Promise.resolve();

  constructor(services: StoreServices) {
    this.services = services;
  }

  getStatus = (): SessionStatus => this.status;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Opens the stored session and follows sign-ins. Returns a function that stops everything. */
  start(): () => Promise<void> {
    const unsubscribeFromNetwork = this.services.network.subscribeToConnection((isOnline) => {
      if (isOnline === this.isOnline) return;
      this.isOnline = isOnline;
      if (this.status.type === 'ready') this.status.store.dispatch(connectionChanged(isOnline));
    });
    void this.openSession();
    const unsubscribeFromAuth = this.services.auth.subscribeToUserId((userId) => {
      this.authUserId = userId;
      if (userId !== this.userId) this.pauseSync();
      void this.openSession();
    });
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromAuth();
      this.pauseSync();
      return this.runExclusively(async () => {
        await this.closeStore();
        this.status = { type: 'loading' };
      });
    };
  }

  /** Opens the signed-in user's store unless it is open. It also retries after a storage failure. */
  openSession(): Promise<void> {
    return this.runExclusively(async () => {
      const userId =
        this.authUserId === undefined
          ? await this.services.storage.getItem(USER_ID_KEY)
          : this.authUserId;
      if (this.status.type !== 'ready' || userId !== this.userId) await this.switchUser(userId);
      // Sync waits for Firebase Auth, since the server refuses changes sent without credentials.
      if (this.persistedStore && userId !== null && userId === this.authUserId) {
        this.stopSync ??= startSync(this.persistedStore, this.services, userId);
      }
    });
  }

  notifyAppResumed(): void {
    this.persistedStore?.store.dispatch(appResumed());
  }

  async flushStorage(): Promise<void> {
    await this.persistedStore?.flushStorage();
  }

  /** Removes the user's stored data, including unsent changes, and starts from the server's. */
  async resetStorage(): Promise<void> {
    const { userId } = this;
    await this.runExclusively(() => this.removeUserData(userId));
    await this.openSession();
  }

  /** Signs out and removes the stored data of `userId`. Any other sign-out keeps that data. */
  async signOutAndWipe(userId: string | null): Promise<void> {
    await this.services.auth.signOut();
    this.authUserId = null;
    await this.openSession();
    await this.runExclusively(() => this.removeUserData(userId));
  }

  private runExclusively(task: () => Promise<void>): Promise<void> {
    this.lastTask = this.lastTask.then(task).catch(() => this.setStatus({ type: 'storageFailed' }));
    return this.lastTask;
  }

  private setStatus(status: SessionStatus): void {
    this.status = status;
    this.listeners.forEach((listener) => listener());
  }

  private pauseSync(): void {
    this.stopSync?.();
    this.stopSync = null;
  }

  private async closeStore(): Promise<void> {
    this.pauseSync();
    await this.persistedStore?.closeStorage();
    this.persistedStore = null;
  }

  private async removeUserData(userId: string | null): Promise<void> {
    if (userId !== null) await createUserStorage(this.services.storage, userId).removeAll();
  }

  private async switchUser(userId: string | null): Promise<void> {
    const { storage } = this.services;
    await this.closeStore();
    this.userId = userId;
    this.persistedStore = userId === null ? null : await openPersistedStore(this.services, userId);
    const store = this.persistedStore?.store ?? createAppStore(this.services, null);
    store.dispatch(connectionChanged(this.isOnline));
    await (
      userId === null ? storage.multiRemove([USER_ID_KEY]) : storage.setItem(USER_ID_KEY, userId)
    ).catch(() => store.dispatch(storageWriteSettled({ hasFailed: true })));
    this.setStatus({ type: 'ready', store });
  }
}
