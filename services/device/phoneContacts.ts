import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { openSettings } from 'expo-linking';

import type { PhoneContactsService } from '@/services/interfaces/phoneContacts';

export function createPhoneContactsService(): PhoneContactsService {
  return {
    async getAccess() {
      const { granted, status, canAskAgain, accessPrivileges } = await getPermissionsAsync();
      if (granted) return accessPrivileges === 'limited' ? 'limited' : 'granted';
      if (status === 'undetermined') return 'requestable';
      return canAskAgain ? 'deniedOnce' : 'denied';
    },

    async requestAccess() {
      await requestPermissionsAsync();
    },

    async listContacts() {
      const contacts = await Contact.getAllDetails([
        ContactField.GIVEN_NAME,
        ContactField.FAMILY_NAME,
        ContactField.FULL_NAME,
      ] as const);
      return contacts.map(({ id, givenName, familyName, fullName }) => ({
        id,
        givenName: givenName ?? '',
        familyName: familyName ?? '',
        displayName: fullName ?? '',
        groups: [],
      }));
    },

    async extendLimitedAccess() {
      await Contact.presentAccessPicker();
    },

    openSettings,
  };
}
