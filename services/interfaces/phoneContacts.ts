import type { AddressBookContact } from '@/types/contacts';

/** 'requestable' means that the system prompt can be shown; 'limited' is iOS's partial access. */
export type ContactsAccess = 'requestable' | 'denied' | 'limited' | 'granted';

export interface PhoneContactsService {
  /** Returns the current access without a prompt. */
  getAccess(): Promise<ContactsAccess>;
  requestAccess(): Promise<void>;
  listContacts(): Promise<AddressBookContact[]>;
  /** Lets the user share more contacts while access is 'limited'. */
  extendLimitedAccess(): Promise<void>;
  openSettings(): Promise<void>;
}
