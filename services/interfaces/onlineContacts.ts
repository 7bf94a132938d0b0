import type { AddressBookContact } from '@/types/contacts';

export interface OnlineAddressBook {
  accountEmail: string;
  contacts: AddressBookContact[];
}

export interface OnlineContactsService {
  /**
   * Asks for a Google account and consent where needed, and resolves to null when the user declines.
   * An HTTP failure rejects with a ServiceError, such as 'unreachable' or 'rate-limited'.
   */
  fetchAddressBook(): Promise<OnlineAddressBook | null>;
  /** Makes the next fetch ask for an account. The Sitwell session is not affected. */
  disconnectAccount(): Promise<void>;
}
