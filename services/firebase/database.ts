import { disableNetwork, enableNetwork } from 'firebase/firestore';

import type { DatabaseService } from '@/services/interfaces/database';

import { callFunction } from './callFunction';
import type { FirebaseClient } from './client';
import { fetchEventSummary } from './firestore/fetchEventSummary';
import { sendChange } from './firestore/sendChange';
import { subscribeToAccount } from './firestore/subscribeToAccount';
import { subscribeToPlan } from './firestore/subscribeToPlan';

const SERVER_TIME_TIMEOUT_MS = 15_000;

export function createDatabaseService(client: FirebaseClient): DatabaseService {
  const { firestore } = client;
  return {
    subscribeToAccount: (subscription) => subscribeToAccount(firestore, subscription),
    subscribeToPlan: (eventId, subscription) => subscribeToPlan(firestore, eventId, subscription),
    sendChange: (userId, change) => sendChange(client, userId, change),
    fetchEventSummary: (eventId) => fetchEventSummary(firestore, eventId),
    async fetchServerTime() {
      return (await callFunction(client, 'getServerTime', {}, SERVER_TIME_TIMEOUT_MS)).serverTime;
    },
    async reconnect() {
      await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
    },
  };
}
