import type { ContactsAccess, PhoneContactsService } from '@/services/interfaces/phoneContacts';

import { simulateContactsOutcome } from './contactsOutcome';
import { readFakeSetting, writeFakeSetting } from './fakeSettings';
import { buildSampleContacts } from './sampleContacts';

const CONTACT_COUNT = 200;
const LIMITED_ACCESS_INCREMENT = 4;

/** Browser dialogs stand in for the system prompt and the Settings app. */
export function createFakePhoneContacts(): PhoneContactsService {
  let sharedCount = LIMITED_ACCESS_INCREMENT;

  const getAccess = (): Promise<ContactsAccess> => readFakeSetting('contactsAccess');

  async function requestAccess(): Promise<void> {
    const isAllowed = window.confirm('Allow Sitwell to access your contacts?');
    await writeFakeSetting('contactsAccess', isAllowed ? 'granted' : 'denied');
  }

  return {
    getAccess,
    requestAccess,
    async listContacts() {
      await simulateContactsOutcome();
      return buildSampleContacts((await getAccess()) === 'limited' ? sharedCount : CONTACT_COUNT);
    },
    async extendLimitedAccess() {
      sharedCount += LIMITED_ACCESS_INCREMENT;
    },
    async openSettings() {
      await requestAccess();
      // AppState reports this event as a return to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    },
  };
}
