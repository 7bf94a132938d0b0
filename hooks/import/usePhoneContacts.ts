import { useEffect, useReducer, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/useServices';
import type { ContactsAccess, PhoneContactsService } from '@/services/interfaces/phoneContacts';
import type { AddressBookContact } from '@/types/contacts';

interface AddressBookState {
  status: ContactsAccess | 'loading' | 'failed';
  contacts: AddressBookContact[];
}

async function readAddressBook(phoneContacts: PhoneContactsService): Promise<AddressBookState> {
  try {
    const status = await phoneContacts.getAccess();
    const canRead = status === 'granted' || status === 'limited';
    return { status, contacts: canRead ? await phoneContacts.listContacts() : [] };
  } catch (error) {
    console.warn('Reading the address book failed', error);
    return { status: 'failed', contacts: [] };
  }
}

/** Reads the address book, and again on each return to the app, since access can have changed. */
export function usePhoneContacts(): AddressBookState & { reloadContacts: () => void } {
  const { phoneContacts } = useServices();
  const [state, setState] = useState<AddressBookState>({ status: 'loading', contacts: [] });
  const [loadCount, reloadContacts] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    let isLatestLoad = true;
    readAddressBook(phoneContacts).then((nextState) => {
      if (isLatestLoad) setState(nextState);
    });
    return () => {
      isLatestLoad = false;
    };
  }, [loadCount, phoneContacts]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') reloadContacts();
    });
    return () => subscription.remove();
  }, []);

  return { ...state, reloadContacts };
}
