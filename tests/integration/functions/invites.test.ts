import appConfig from '@/app.json';
import { getEmulatorAdmin } from '@/dev/backend/emulatorAdmin';
import { takeEmail } from '@/dev/backend/inbox';
import { getRateLimitRef, queryInvites } from '@/functions/src/documents';
import { DAY_MS, MINUTE_MS } from '@/functions/src/durations';
import { createAccount, createUniqueEmail } from '@/tests/support/accounts';
import type { InviteLookup } from '@/types/invite';

import {
  callAs,
  createSharedEvent,
  getRejectionCode,
  inviteAddress,
  readDocument,
  type SharedEvent,
  writeFields,
} from './support';
import { closeClients } from '../support/signInClient';

let event: SharedEvent;
/** Invites the stranger as a collaborator. */
let token: string;

async function readInvite() {
  return (await queryInvites('token', token).get()).docs[0]!;
}

async function expireInvite(): Promise<void> {
  await (await readInvite()).ref.update({ expiresAt: Date.now() });
}

async function revokeInvite(caller = event.owner): Promise<null> {
  return callAs(caller, 'revokeInvite', {
    eventId: event.eventId,
    inviteId: (await readInvite()).id,
  });
}

function acceptInvite(caller = event.stranger): Promise<InviteLookup> {
  return callAs(caller, 'acceptInvite', { token });
}

async function loadInvitePage(): Promise<Response> {
  return fetch((await readInvite()).data().url);
}

beforeEach(async () => {
  event = await createSharedEvent();
  token = await inviteAddress(event, event.stranger.email);
});
afterAll(closeClients);

describe('sendInvite', () => {
  it('emails the link', async () => {
    expect((await takeEmail(event.stranger.email)).text).toContain((await readInvite()).data().url);
  });

  it('sets the expiry 14 days ahead', async () => {
    const { expiresAt } = (await readInvite()).data();

    expect(Math.round((expiresAt - Date.now()) / DAY_MS)).toBe(14);
  });

  it('keeps the token when resending', async () => {
    expect(await inviteAddress(event, event.stranger.email)).toBe(token);
  });

  it('leaves an expired link expired when resending', async () => {
    await expireInvite();

    await inviteAddress(event, event.stranger.email);

    expect(await acceptInvite()).toEqual({ state: 'expired' });
  });

  it('revokes the previous link when the role differs', async () => {
    await inviteAddress(event, event.stranger.email, 'viewer');

    expect(await acceptInvite()).toEqual({ state: 'revoked' });
  });

  it("refuses a member's address", async () => {
    expect(await getRejectionCode(inviteAddress(event, event.viewer.email))).toBe('already-member');
  });

  it.each(['collaborator', 'viewer', 'stranger'] as const)('refuses a %s', async (actor) => {
    const request = inviteAddress({ ...event, owner: event[actor] }, createUniqueEmail());

    expect(await getRejectionCode(request)).toBe('forbidden');
  });

  it('refuses the owner role', async () => {
    expect(
      await getRejectionCode(inviteAddress(event, createUniqueEmail(), 'owner' as never)),
    ).toBe('invalid-input');
  });

  it('refuses a sixteenth invite in ten minutes', async () => {
    await getRateLimitRef(event.owner.id).update(
      `windowByDuration.${10 * MINUTE_MS}.requestCount`,
      15,
    );

    expect(await getRejectionCode(inviteAddress(event, createUniqueEmail()))).toBe('rate-limited');
  });
});

describe('revokeInvite', () => {
  it('refuses a collaborator', async () => {
    expect(await getRejectionCode(revokeInvite(event.collaborator))).toBe('forbidden');
  });

  it('reports an invite that was accepted first', async () => {
    await acceptInvite();

    expect(await getRejectionCode(revokeInvite())).toBe('already-member');
  });
});

describe('acceptInvite', () => {
  it('adds a membership with the name, address and role', async () => {
    const { id, displayName, email } = event.stranger;

    await acceptInvite();

    expect(await readDocument(`${event.eventPath}/members/${id}`)).toMatchObject({
      displayName,
      email,
      role: 'collaborator',
    });
  });

  it('adds a viewer to memberIds only', async () => {
    token = await inviteAddress(event, event.stranger.email, 'viewer');

    await acceptInvite();

    expect(await readDocument(event.eventPath)).toMatchObject({
      memberIds: expect.arrayContaining([event.stranger.id]),
      collaboratorIds: [event.collaborator.id],
    });
  });

  it('accepts a user with another address', async () => {
    expect(await acceptInvite(await createAccount())).toMatchObject({ state: 'member' });
  });

  it('admits only one of two parallel callers', async () => {
    const callers = [event.stranger, await createAccount()];

    const results = await Promise.all(callers.map((caller) => acceptInvite(caller)));

    expect(results.map(({ state }) => state).sort()).toEqual(['member', 'used']);
  });

  it('returns the same result when repeated', async () => {
    const firstResult = await acceptInvite();

    expect(await acceptInvite()).toEqual(firstResult);
  });

  it('promotes a viewer', async () => {
    await acceptInvite(event.viewer);

    expect((await readDocument(event.eventPath))?.collaboratorIds).toContain(event.viewer.id);
  });

  it.each(['owner', 'collaborator'] as const)('does not lower the role %s', async (role) => {
    token = await inviteAddress(event, createUniqueEmail(), 'viewer');

    await acceptInvite(event[role]);

    expect(await readDocument(`${event.eventPath}/members/${event[role].id}`)).toMatchObject({
      role,
    });
  });

  it('leaves the invite usable when the owner tries it', async () => {
    await acceptInvite(event.owner);

    expect((await readInvite()).data().status).toBe('pending');
  });
});

describe.each<[string, string, number, () => Promise<unknown>]>([
  ['an expired invite', 'expired', 410, expireInvite],
  ['a revoked invite', 'revoked', 410, () => revokeInvite()],
  ['a declined invite', 'revoked', 410, () => callAs(event.stranger, 'declineInvite', { token })],
  ['a used invite', 'used', 410, async () => acceptInvite(await createAccount())],
  [
    "a deleted event's invite",
    'notFound',
    404,
    () => writeFields(event.eventPath, { deleted: true }),
  ],
])('%s', (_description, state, httpStatus, invalidateInvite) => {
  beforeEach(invalidateInvite);

  it(`is refused as ${state}`, async () => {
    expect(await acceptInvite()).toEqual({ state });
  });

  it('is not listed', async () => {
    expect(await callAs(event.stranger, 'listReceivedInvites', {})).toEqual([]);
  });

  it(`has a ${httpStatus} page that does not name the event`, async () => {
    const response = await loadInvitePage();

    expect(response.status).toBe(httpStatus);
    expect(await response.text()).not.toContain('Spring Dinner');
  });
});

it('previews only the name, date, inviter and role', async () => {
  expect(await callAs(event.stranger, 'previewInvite', { token })).toEqual({
    state: 'valid',
    invite: {
      token,
      role: 'collaborator',
      expiresAt: expect.any(Number),
      inviterName: 'Maya Lind',
      eventName: 'Spring Dinner',
      eventDate: null,
    },
  });
});

describe('listReceivedInvites', () => {
  it("lists an invite to the caller's address", async () => {
    expect(await callAs(event.stranger, 'listReceivedInvites', {})).toMatchObject([{ token }]);
  });

  it('omits invites to other addresses', async () => {
    expect(await callAs(event.viewer, 'listReceivedInvites', {})).toEqual([]);
  });

  it('lists nothing for an unverified address', async () => {
    await getEmulatorAdmin().auth.updateUser(event.stranger.id, { emailVerified: false });

    expect(await callAs(event.stranger, 'listReceivedInvites', {})).toEqual([]);
  });
});

describe('serveInvitePage', () => {
  it('links to the app', async () => {
    expect(await (await loadInvitePage()).text()).toContain(
      `href="${appConfig.expo.scheme}://invite?token=${token}"`,
    );
  });

  it('does not consume the invite', async () => {
    await loadInvitePage();

    expect(await acceptInvite()).toMatchObject({ state: 'member' });
  });

  it("escapes the event's name", async () => {
    await writeFields(event.eventPath, { name: '<i>Gala</i>' });

    const markup = await (await loadInvitePage()).text();

    expect(markup).toContain('&lt;i&gt;Gala');
    expect(markup).not.toContain('<i>');
  });

  it('keeps the token out of caches and referrers', async () => {
    const { headers } = await loadInvitePage();

    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  });

  it('responds with 404 to a truncated link', async () => {
    expect((await fetch((await readInvite()).data().url.slice(0, -1))).status).toBe(404);
  });
});
