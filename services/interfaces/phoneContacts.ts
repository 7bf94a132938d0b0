import type { AddressBookContact } from '@/types/contacts';

/** Android can prompt again after 'deniedOnce'. 'limited' is iOS's access to chosen contacts. */
export type ContactsAccess = 'requestable' | 'deniedOnce' | 'denied' | 'limited' | 'granted';

export interface PhoneContactsService {
  /** Returns the current access without a prompt. */
  getAccess(): Promise<ContactsAccess>;
  requestAccess(): Promise<void>;
  listContacts(): Promise<AddressBookContact[]>;
  /** Lets the user share more contacts while access is 'limited'. */
  extendLimitedAccess(): Promise<void>;
  openSettings(): Promise<void>;
}
