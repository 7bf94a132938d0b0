import type { UserProfile } from '@/types/account';

import { getEmulatorAdmin } from '../backend/emulatorAdmin';

export type AccountSeed = Pick<UserProfile, 'email' | 'displayName' | 'plan'>;

/** Creates an Auth user and its profile document on the emulators. */
export async function writeAccount({
  email,
  displayName,
  plan,
}: AccountSeed): Promise<UserProfile> {
  const { auth, firestore } = getEmulatorAdmin();
  const { uid } = await auth.createUser({ email, emailVerified: true });
  const fields = { email, displayName, plan, createdAt: Date.now() };
  await firestore.doc(`users/${uid}`).set(fields);
  return { id: uid, ...fields };
}
