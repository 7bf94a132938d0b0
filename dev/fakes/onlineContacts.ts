import { delay } from 'es-toolkit';

import type { OnlineContactsService } from '@/services/interfaces/onlineContacts';

import { simulateContactsOutcome } from './contactsOutcome';
import { buildSampleContacts } from './sampleContacts';

const LATENCY_MS = 600;
const CONTACT_COUNT = 48;

export function createFakeOnlineContacts(): OnlineContactsService {
  return {
    async fetchAddressBook() {
      await delay(LATENCY_MS);
      await simulateContactsOutcome();
      return {
        accountEmail: 'maya@example.com',
        contacts: buildSampleContacts(CONTACT_COUNT, ['Family', 'Friends', 'Work']),
      };
    },
    disconnectAccount: () => Promise.resolve(),
  };
}
