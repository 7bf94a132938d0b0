import { randomUUID } from 'node:crypto';

import { type AppleRequest, EXPIRED_AUTHORIZATION_CODE } from '@/dev/backend/appleServer';
import { getEmulatorAdmin } from '@/dev/backend/emulatorAdmin';
import { getPorts, LOOPBACK_HOST } from '@/dev/backend/ports';
import { getRateLimitRef, getSignInCodeRef, queryInvites } from '@/functions/src/documents';
import { callFunction } from '@/services/firebase/callFunction';
import { createUniqueEmail } from '@/tests/support/accounts';
import type { UserProfile } from '@/types/account';

import {
  callAs,
  createSharedEvent,
  getRejectionCode,
  inviteAddress,
  listSubcollectionIds,
  readDocument,
  type SharedEvent,
  waitForFields,
  writeFields,
} from './support';
import { closeClients, signInClient } from '../support/signInClient';

const { auth, firestore } = getEmulatorAdmin();

let event: SharedEvent;

function deleteAccount(
  account: UserProfile,
  appleAuthorizationCode: string | null = null,
): Promise<null> {
  return callAs(account, 'deleteAccount', { appleAuthorizationCode });
}

/** Leaves the owner as a deletion does when it fails while purging their event. */
async function interruptOwnerDeletion(): Promise<void> {
  await auth.setCustomUserClaims(event.owner.id, { isDeletionStarted: true });
  await firestore.doc(`users/${event.owner.id}`).delete();
  await writeFields(event.eventPath, { deleted: true, deletedAt: Date.now() });
  await firestore.recursiveDelete(firestore.collection(`${event.eventPath}/members`));
}

async function expectOwnerErased(): Promise<void> {
  for (const path of [event.eventPath, `users/${event.owner.id}`]) {
    expect(await readDocument(path)).toBeUndefined();
    expect(await listSubcollectionIds(path)).toEqual([]);
  }
  await expect(auth.getUser(event.owner.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
}

beforeEach(async () => {
  event = await createSharedEvent();
});
afterAll(closeClients);

describe('ensureUserProfile', () => {
  it("creates a free profile with the provider's name", async () => {
    const { uid, email } = await auth.createUser({
      email: createUniqueEmail(),
      displayName: ' Ann Lind ',
    });

    await callAs({ id: uid }, 'ensureUserProfile', {});

    expect(await readDocument(`users/${uid}`)).toMatchObject({
      email,
      displayName: 'Ann Lind',
      plan: 'free',
    });
  });

  it('keeps an existing profile', async () => {
    await callAs(event.owner, 'ensureUserProfile', {});

    expect({ id: event.owner.id, ...(await readDocument(`users/${event.owner.id}`)) }).toEqual(
      event.owner,
    );
  });

  it('does not recreate the profile of a deleted account', async () => {
    const client = await signInClient(event.owner);
    await deleteAccount(event.owner);

    expect(await getRejectionCode(callFunction(client, 'ensureUserProfile', {}))).toBe(
      'unauthenticated',
    );
    await expectOwnerErased();
  });

  it('completes an interrupted deletion', async () => {
    await interruptOwnerDeletion();

    expect(await getRejectionCode(callAs(event.owner, 'ensureUserProfile', {}))).toBe(
      'unauthenticated',
    );
    await expectOwnerErased();
  });
});

describe('updating a profile', () => {
  it('copies the name to memberships', async () => {
    await writeFields(`users/${event.viewer.id}`, { displayName: 'Vera Lind' });

    await waitForFields(`${event.eventPath}/members/${event.viewer.id}`, {
      displayName: 'Vera Lind',
    });
  });

  it('copies the plan to owned events', async () => {
    await writeFields(`users/${event.owner.id}`, { plan: 'free' });

    await waitForFields(event.eventPath, { ownerPlan: 'free' });
  });

  it('does not copy the plan to shared events', async () => {
    await writeFields(`users/${event.viewer.id}`, { displayName: 'Vera Lind', plan: 'free' });
    await waitForFields(`${event.eventPath}/members/${event.viewer.id}`, {
      displayName: 'Vera Lind',
    });

    expect(await readDocument(event.eventPath)).toMatchObject({ ownerPlan: 'pro' });
  });
});

describe('deleteAccount', () => {
  it("erases the owner's events, documents and Auth user", async () => {
    await deleteAccount(event.owner);

    await expectOwnerErased();
  });

  it('completes after a partial failure', async () => {
    await interruptOwnerDeletion();

    await deleteAccount(event.owner);

    await expectOwnerErased();
  });

  it('succeeds when repeated after completion', async () => {
    const client = await signInClient(event.owner);
    await deleteAccount(event.owner);

    await expect(
      callFunction(client, 'deleteAccount', { appleAuthorizationCode: null }),
    ).resolves.toBeNull();
  });

  it("removes the user from another owner's event", async () => {
    const { id } = event.collaborator;
    await writeFields(`${event.eventPath}/exportSnapshots/${id}`, {
      exportedAt: 1000,
      content: '{}',
    });

    await deleteAccount(event.collaborator);

    expect(await readDocument(event.eventPath)).toMatchObject({
      deleted: false,
      memberIds: [event.owner.id, event.viewer.id],
      collaboratorIds: [],
    });
    expect(await readDocument(`${event.eventPath}/members/${id}`)).toBeUndefined();
    expect(await readDocument(`${event.eventPath}/exportSnapshots/${id}`)).toBeUndefined();
  });

  it("deletes invites to the user's address", async () => {
    const token = await inviteAddress(event, event.stranger.email);

    await deleteAccount(event.stranger);

    expect((await queryInvites('token', token).get()).empty).toBe(true);
  });

  it('deletes invites that the user accepted under another address', async () => {
    const token = await inviteAddress(event, createUniqueEmail());
    await callAs(event.stranger, 'acceptInvite', { token });

    await deleteAccount(event.stranger);

    expect((await queryInvites('token', token).get()).empty).toBe(true);
  });

  it("deletes the address's sign-in code and rate limit", async () => {
    const { email } = event.stranger;
    await callAs(null, 'requestSignInCode', { email });

    await deleteAccount(event.stranger);

    expect((await getSignInCodeRef(email).get()).exists).toBe(false);
    expect((await getRateLimitRef(email).get()).exists).toBe(false);
  });
});

describe('deleteAccount with an Apple authorization code', () => {
  async function listAppleRequests(): Promise<AppleRequest[]> {
    return (await fetch(`http://${LOOPBACK_HOST}:${getPorts().apple}`)).json();
  }

  it('revokes the refresh token that the code was exchanged for', async () => {
    const code = randomUUID();

    await deleteAccount(event.owner, code);

    expect(await listAppleRequests()).toContainEqual({
      path: '/auth/revoke',
      form: {
        client_id: 'app.sitwell',
        client_secret: expect.any(String),
        token: `refresh-${code}`,
        token_type_hint: 'refresh_token',
      },
    });
  });

  it('sends a client secret with the header and claims that Apple requires', async () => {
    const code = randomUUID();

    await deleteAccount(event.owner, code);

    const request = (await listAppleRequests()).find(({ form }) => form.code === code);
    const parts = request!.form.client_secret!.split('.', 2);
    expect(parts.map((part) => JSON.parse(Buffer.from(part, 'base64url').toString()))).toEqual([
      { alg: 'ES256', kid: 'DEVKEY0000' },
      {
        iss: 'DEVTEAM000',
        sub: 'app.sitwell',
        aud: 'https://appleid.apple.com',
        iat: expect.any(Number),
        exp: expect.any(Number),
      },
    ]);
  });

  it('deletes nothing when Apple refuses the code', async () => {
    expect(await getRejectionCode(deleteAccount(event.owner, EXPIRED_AUTHORIZATION_CODE))).toBe(
      'apple-revocation-failed',
    );
    expect(await readDocument(`users/${event.owner.id}`)).toBeDefined();
  });
});
