import { createUniqueEmail } from '@/tests/support/accounts';
import type { InviteRole } from '@/types/invite';

import {
  callAs,
  createSharedEvent,
  getRejectionCode,
  inviteAddress,
  readDocument,
  type SharedEvent,
} from './support';
import { closeClients } from '../support/signInClient';

type Actor = 'owner' | 'collaborator' | 'viewer' | 'stranger';

let event: SharedEvent;

function changeRole(caller: Actor, target: Actor, role: InviteRole): Promise<null> {
  return callAs(event[caller], 'changeMemberRole', {
    eventId: event.eventId,
    userId: event[target].id,
    role,
  });
}

function removeMember(caller: Actor, target: Actor): Promise<null> {
  return callAs(event[caller], 'removeMember', {
    eventId: event.eventId,
    userId: event[target].id,
  });
}

beforeEach(async () => {
  event = await createSharedEvent();
});
afterAll(closeClients);

describe('changeMemberRole', () => {
  it('updates the member document', async () => {
    await changeRole('owner', 'viewer', 'collaborator');

    expect(await readDocument(`${event.eventPath}/members/${event.viewer.id}`)).toMatchObject({
      role: 'collaborator',
    });
  });

  it('removes a demoted member from collaboratorIds', async () => {
    await changeRole('owner', 'collaborator', 'viewer');

    expect(await readDocument(event.eventPath)).toMatchObject({ collaboratorIds: [] });
  });

  it.each<[Actor, Actor, string]>([
    ['viewer', 'viewer', 'forbidden'],
    ['collaborator', 'viewer', 'forbidden'],
    ['owner', 'owner', 'forbidden'],
    ['owner', 'stranger', 'not-found'],
  ])('refuses the %s changing the %s with %s', async (caller, target, expectedCode) => {
    expect(await getRejectionCode(changeRole(caller, target, 'collaborator'))).toBe(expectedCode);
  });
});

describe('removeMember', () => {
  it.each(['owner', 'collaborator'] as const)(
    'lets the %s remove the collaborator',
    async (caller) => {
      await removeMember(caller, 'collaborator');

      expect(await readDocument(event.eventPath)).toMatchObject({
        memberIds: [event.owner.id, event.viewer.id],
        collaboratorIds: [],
      });
      expect(
        await readDocument(`${event.eventPath}/members/${event.collaborator.id}`),
      ).toBeUndefined();
    },
  );

  it('succeeds when repeated', async () => {
    await removeMember('viewer', 'viewer');

    await expect(removeMember('viewer', 'viewer')).resolves.toBeNull();
  });

  it.each<[Actor, Actor]>([
    ['collaborator', 'viewer'],
    ['collaborator', 'owner'],
    ['stranger', 'viewer'],
    ['owner', 'owner'],
  ])('refuses the %s removing the %s', async (caller, target) => {
    expect(await getRejectionCode(removeMember(caller, target))).toBe('forbidden');
  });
});

it.each([
  ['removal', () => removeMember('owner', 'stranger')],
  ['demotion', () => changeRole('owner', 'stranger', 'viewer')],
])("revokes a member's unused invite on %s", async (_description, reduceAccess) => {
  const unusedToken = await inviteAddress(event, event.stranger.email);
  await callAs(event.stranger, 'acceptInvite', {
    token: await inviteAddress(event, createUniqueEmail()),
  });

  await reduceAccess();

  expect(await callAs(event.stranger, 'acceptInvite', { token: unusedToken })).not.toMatchObject({
    role: 'collaborator',
  });
});
