import { GoogleSignin, type User } from '@react-native-google-signin/google-signin';

import { getErrorCode } from '@/lib/errors';
import type {
  OnlineAddressBook,
  OnlineContactsService,
} from '@/services/interfaces/onlineContacts';

import { fetchGoogleContacts } from './peopleApi';

const PEOPLE_API_URL = 'https://people.googleapis.com/v1';
const CONTACTS_SCOPE = 'https://www.googleapis.com/auth/contacts.readonly';

/** Android rejects `addScopes` with this message, and no distinct code, when the user cancels. */
const ANDROID_CANCELLATION_MESSAGE = 'Failed to add scopes';

/** Returns the Google user, who can differ from the Firebase user, or null on cancellation. */
async function getGoogleUser(): Promise<User | null> {
  await GoogleSignin.hasPlayServices();
  // A silent sign-in rejects once its grant is revoked; the interactive one reports real failures.
  const silentResponse = await GoogleSignin.signInSilently().catch(() => null);
  return silentResponse?.data ?? (await GoogleSignin.signIn()).data;
}

async function requestContactsScope(): Promise<boolean> {
  try {
    const response = await GoogleSignin.addScopes({ scopes: [CONTACTS_SCOPE] });
    return response?.data?.scopes.includes(CONTACTS_SCOPE) ?? false;
  } catch (error) {
    if (String(error).includes(ANDROID_CANCELLATION_MESSAGE)) return false;
    throw error;
  }
}

export function createOnlineContactsService(baseUrl = PEOPLE_API_URL): OnlineContactsService {
  /** Retries once with a new token when the cached one has expired or lacks the scope. */
  async function fetchWithToken(
    accountEmail: string,
    canRetry: boolean,
  ): Promise<OnlineAddressBook | null> {
    const { accessToken } = await GoogleSignin.getTokens();
    try {
      return { accountEmail, contacts: await fetchGoogleContacts({ baseUrl, accessToken }) };
    } catch (error) {
      const code = getErrorCode(error);
      if (!canRetry || (code !== 'unauthenticated' && code !== 'forbidden')) throw error;
      await GoogleSignin.clearCachedAccessToken(accessToken);
      if (code === 'forbidden' && !(await requestContactsScope())) return null;
      return fetchWithToken(accountEmail, false);
    }
  }

  return {
    async fetchAddressBook() {
      const googleUser = await getGoogleUser();
      if (!googleUser) return null;
      const hasScope = googleUser.scopes.includes(CONTACTS_SCOPE) || (await requestContactsScope());
      return hasScope ? fetchWithToken(googleUser.user.email, true) : null;
    },

    async disconnectAccount() {
      await GoogleSignin.signOut();
    },
  };
}
