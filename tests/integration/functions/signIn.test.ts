import { range } from 'es-toolkit';
import { signInWithCustomToken, signInWithEmailAndPassword, type User } from 'firebase/auth';

import { getEmulatorAdmin } from '@/dev/backend/emulatorAdmin';
import { takeSignInCode } from '@/dev/backend/inbox';
import { getPorts, LOOPBACK_HOST, PROJECT_ID } from '@/dev/backend/ports';
import { getRateLimitRef, getSignInCodeRef } from '@/functions/src/documents';
import { MINUTE_MS } from '@/functions/src/durations';
import { createAccount, createUniqueEmail } from '@/tests/support/accounts';

import { callAs, getRejectionCode, readDocument } from './support';
import { closeClients, createSignedOutClient } from '../support/signInClient';

const { auth } = getEmulatorAdmin();

let email: string;

async function requestCode(): Promise<string> {
  await callAs(null, 'requestSignInCode', { email });
  return takeSignInCode(email);
}

function submitCode(code: string): Promise<string | null> {
  return getRejectionCode(callAs(null, 'verifySignInCode', { email, code }));
}

function submitWrongCode(correctCode: string): Promise<string | null> {
  return submitCode(correctCode === '000000' ? '111111' : '000000');
}

async function signInByCode(): Promise<User> {
  const { customToken } = await callAs(null, 'verifySignInCode', {
    email,
    code: await requestCode(),
  });
  return (await signInWithCustomToken(createSignedOutClient().auth, customToken)).user;
}

beforeEach(() => {
  email = createUniqueEmail();
});
afterAll(closeClients);

describe('requestSignInCode', () => {
  it('stores a hash instead of the code', async () => {
    await requestCode();

    expect((await getSignInCodeRef(email).get()).data()).toEqual({
      codeHash: expect.stringMatching(/^[\da-f]{64}$/),
      failedAttemptCount: 0,
      expiresAt: expect.any(Number),
      purgeAt: expect.anything(),
    });
  });

  it('sets the expiry 10 minutes after the request', async () => {
    const startTime = Date.now();

    await requestCode();

    const issuedAt = (await getSignInCodeRef(email).get()).get('expiresAt') - 10 * MINUTE_MS;
    expect(issuedAt).toBeGreaterThanOrEqual(startTime);
    expect(issuedAt).toBeLessThanOrEqual(Date.now());
  });

  it('refuses a list of addresses', async () => {
    const request = callAs(null, 'requestSignInCode', { email: `${email},${createUniqueEmail()}` });

    expect(await getRejectionCode(request)).toBe('invalid-input');
  });

  it('refuses a sixth request for one address in any letter case', async () => {
    for (let index = 0; index < 5; index += 1) await requestCode();

    const request = callAs(null, 'requestSignInCode', { email: email.toUpperCase() });

    expect(await getRejectionCode(request)).toBe('rate-limited');
  });

  it('counts the request against the last X-Forwarded-For entry', async () => {
    const [suppliedAddress, peerAddress] = ['192.0.2.1', '192.0.2.2'];
    await getRateLimitRef(peerAddress).delete();

    await fetch(
      `http://${LOOPBACK_HOST}:${getPorts().functions}/${PROJECT_ID}/us-central1/requestSignInCode`,
      {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          'X-Forwarded-For': `${suppliedAddress}, ${peerAddress}`,
        },
        body: JSON.stringify({ data: { email } }),
      },
    );

    expect((await getRateLimitRef(peerAddress).get()).exists).toBe(true);
    expect((await getRateLimitRef(suppliedAddress).get()).exists).toBe(false);
  });
});

describe('verifySignInCode', () => {
  it('signs a new user in with a verified address', async () => {
    expect(await signInByCode()).toMatchObject({ email, emailVerified: true });
  });

  it('gives a new user a free profile without a name', async () => {
    const { uid } = await signInByCode();

    expect(await readDocument(`users/${uid}`)).toMatchObject({
      email,
      displayName: '',
      plan: 'free',
    });
  });

  it('signs an existing user in to the same account', async () => {
    const account = await createAccount({ email });

    expect((await signInByCode()).uid).toBe(account.id);
  });

  it('verifies the address of an unverified account', async () => {
    await auth.createUser({ email, password: 'unverified' });

    expect(await signInByCode()).toMatchObject({ email, emailVerified: true });
  });

  it('removes a password that was registered without verifying the address', async () => {
    await auth.createUser({ email, password: 'unverified' });

    await signInByCode();

    await expect(
      signInWithEmailAndPassword(createSignedOutClient().auth, email, 'unverified'),
    ).rejects.toMatchObject({ code: 'auth/wrong-password' });
  });

  it('replaces a partly deleted account with a new one', async () => {
    const account = await createAccount({ email });
    await auth.setCustomUserClaims(account.id, { isDeletionStarted: true });

    expect((await signInByCode()).uid).not.toBe(account.id);
  });

  it('refuses a wrong code', async () => {
    expect(await submitWrongCode(await requestCode())).toBe('code-incorrect');
  });

  it('refuses an expired code', async () => {
    const code = await requestCode();
    await getSignInCodeRef(email).update({ expiresAt: Date.now() });

    expect(await submitCode(code)).toBe('code-expired');
  });

  it('accepts a code once, even from parallel requests', async () => {
    const code = await requestCode();

    const results = await Promise.all([submitCode(code), submitCode(code)]);

    expect(results.sort()).toEqual(['code-expired', null]);
  });

  it.each([
    [4, null],
    [5, 'code-locked'],
  ])(
    'answers the correct code after %i wrong attempts with %s',
    async (attemptCount, expectedCode) => {
      const code = await requestCode();
      for (let index = 0; index < attemptCount; index += 1) await submitWrongCode(code);

      expect(await submitCode(code)).toBe(expectedCode);
    },
  );

  it('checks only five of seven parallel wrong attempts', async () => {
    const code = await requestCode();

    const results = await Promise.all(range(7).map(() => submitWrongCode(code)));

    expect(results.sort()).toEqual([
      ...Array(4).fill('code-incorrect'),
      ...Array(3).fill('code-locked'),
    ]);
  });

  it('accepts a new code after the previous one is locked', async () => {
    await requestCode();
    await getSignInCodeRef(email).update({ failedAttemptCount: 5 });

    expect(await submitCode(await requestCode())).toBeNull();
  });
});
