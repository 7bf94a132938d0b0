import { getEmulatorAdmin } from '@/dev/backend/emulatorAdmin';
import { createAuthService, getSignedInUser } from '@/services/firebase/auth';
import { createEntitlements } from '@/services/firebase/entitlements';
import { createAccount, createUniqueEmail } from '@/tests/support/accounts';

import { closeClients, createSignedOutClient, signInClient } from './support/signInClient';

afterAll(closeClients);

describe('signing in with Apple', () => {
  async function signInWithApple(email: string) {
    const client = createSignedOutClient();
    const auth = createAuthService(client);
    const idToken = JSON.stringify({ sub: email, email, email_verified: true });
    await auth.signInWithProvider({ provider: 'apple', idToken, displayName: 'Noor Haver' });
    await auth.ensureProfile();
    const { uid } = await getSignedInUser(client);
    const profile = await getEmulatorAdmin().firestore.doc(`users/${uid}`).get();
    return { auth, profile: { id: uid, ...profile.data() } };
  }

  it('gives a new profile the name that Apple supplied', async () => {
    const { profile } = await signInWithApple(createUniqueEmail());

    expect(profile).toMatchObject({ displayName: 'Noor Haver', plan: 'free' });
  });

  it('reaches the existing profile of the same address', async () => {
    const account = await createAccount();

    expect((await signInWithApple(account.email)).profile).toEqual(account);
  });

  it('marks the account as linked to Apple', async () => {
    const { auth } = await signInWithApple(createUniqueEmail());

    expect(await auth.isLinkedToApple()).toBe(true);
  });
});

describe('the production entitlements', () => {
  it.each(['free', 'pro'] as const)('read the recorded plan %s', async (plan) => {
    const entitlements = createEntitlements(await signInClient(await createAccount({ plan })));

    expect(await entitlements.getPlan()).toBe(plan);
  });

  it('report a purchase as unavailable', async () => {
    expect(await createEntitlements(createSignedOutClient()).purchase()).toBe('unavailable');
  });
});
