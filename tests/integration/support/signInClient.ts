import { randomUUID } from 'node:crypto';

import { deleteApp, getApps } from 'firebase/app';
import { signInWithCustomToken } from 'firebase/auth';

import { getEmulatorAdmin } from '@/dev/backend/emulatorAdmin';
import { createEmulatorClient } from '@/dev/backend/emulatorClient';
import type { FirebaseClient } from '@/services/firebase/client';
import type { UserProfile } from '@/types/account';

export function createSignedOutClient(): FirebaseClient {
  return createEmulatorClient({ appName: randomUUID() });
}

/** Returns a new emulator client that is signed in as `account`. */
export async function signInClient(account: Pick<UserProfile, 'id'>): Promise<FirebaseClient> {
  const client = createSignedOutClient();
  const customToken = await getEmulatorAdmin().auth.createCustomToken(account.id);
  await signInWithCustomToken(client.auth, customToken);
  return client;
}

/** Closes the connections of every client. Pass it to `afterEach` or `afterAll`. */
export async function closeClients(): Promise<void> {
  await Promise.all(getApps().map(deleteApp));
}
