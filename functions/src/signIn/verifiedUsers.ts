import { getAuth, type UserRecord } from 'firebase-admin/auth';

import { eraseAccount, isDeletionStarted } from '../accounts/accountDeletion';
import { ignoreMissingUser } from '../accounts/ignoreMissingUser';

/** Returns the Auth user for `email`, whose ownership the caller has just proved. */
export async function getOrCreateVerifiedUser(email: string): Promise<UserRecord> {
  const auth = getAuth();
  let user = await auth.getUserByEmail(email).catch(ignoreMissingUser);
  if (user && isDeletionStarted(user)) {
    await eraseAccount(user);
    user = null;
  }
  if (!user) return auth.createUser({ email, emailVerified: true });
  if (user.emailVerified) return user;

  // Whoever registered the address without verifying it must not keep access to the account.
  const providersToUnlink = user.providerData.map(({ providerId }) => providerId);
  await auth.updateUser(user.uid, { providersToUnlink });
  await auth.revokeRefreshTokens(user.uid);
  // A separate update, because unlinking the password provider also clears `email`.
  return auth.updateUser(user.uid, { email, emailVerified: true });
}
