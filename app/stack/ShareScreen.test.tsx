import { act, fireEvent, screen } from '@testing-library/react-native';

import { ServiceError } from '@/lib/errors';
import type { SharingService } from '@/services/interfaces/sharing';
import { TEST_EVENT_ID, TEST_USER_ID, VIEWER_EVENT } from '@/tests/support/builders';
import {
  createMockListSubscriber,
  createMockSharing,
  TEST_INVITE_URL,
} from '@/tests/support/mocks/sharing';
import { renderApp } from '@/tests/support/renderApp';
import { enterText, pressButton } from '@/tests/support/userActions';
import type { Membership, SeatingEvent } from '@/types/event';
import type { Invite } from '@/types/invite';

const MEMBER: Membership = {
  userId: 'jonas',
  role: 'collaborator',
  displayName: 'Jonas Berg',
  email: 'jonas@example.com',
  addedAt: 1000,
};
const INVITE: Invite = {
  id: 'invite',
  email: 'venue@example.com',
  role: 'viewer',
  url: TEST_INVITE_URL,
  status: 'pending',
  expiresAt: Date.now() + 3_600_000,
};
const COLLABORATOR_EVENT = {
  ...VIEWER_EVENT,
  collaboratorIds: [TEST_USER_ID],
};

function renderShare(overrides: Partial<SharingService> = {}, event?: Partial<SeatingEvent>) {
  const sharing = createMockSharing({
    subscribeToMembers: createMockListSubscriber([MEMBER]),
    subscribeToPendingInvites: createMockListSubscriber([INVITE]),
    ...overrides,
  });
  return renderApp({ route: 'Share', event, services: { sharing } });
}

async function submitInvite(email: string): Promise<void> {
  await pressButton('Invite someone');
  await enterText('Email', email);
  fireEvent.press(screen.getByRole('radio', { name: /^Viewer/ }));
  await pressButton('Send invite');
}

function createUnreachableMock(): jest.Mock {
  return jest.fn().mockRejectedValue(new ServiceError('unreachable', 'No connection'));
}

describe('inviting', () => {
  it('sends the normalized address with the chosen role', async () => {
    const { services } = await renderShare();

    await submitInvite(' Ann@Example.com ');

    expect(services.sharing.sendInvite).toHaveBeenCalledWith(
      TEST_EVENT_ID,
      'ann@example.com',
      'viewer',
    );
  });

  it('explains an invalid address', async () => {
    await renderShare();

    await submitInvite('ann');

    expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  });

  it('keeps the address when sending fails', async () => {
    await renderShare({ sendInvite: createUnreachableMock() });

    await submitInvite('ann@example.com');
    await screen.findByText(/couldn’t reach Sitwell/);

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('ann@example.com');
  });

  it('offers the link when only the email fails', async () => {
    await renderShare({ sendInvite: async () => ({ url: TEST_INVITE_URL, isEmailSent: false }) });

    await submitInvite('ann@example.com');
    await screen.findByText('We couldn’t email ann@example.com');

    expect(screen.getByRole('button', { name: 'Copy link' })).toBeOnTheScreen();
  });
});

describe('a pending invite', () => {
  it.each([
    ['Copy link', 'copyText', [TEST_INVITE_URL]],
    ['Share link', 'shareText', [expect.stringContaining(TEST_INVITE_URL)]],
    ['Resend email', 'sendInvite', [TEST_EVENT_ID, INVITE.email, INVITE.role]],
    ['Cancel invite', 'revokeInvite', [TEST_EVENT_ID, INVITE.id]],
  ] as const)('"%s" calls %s', async (label, methodName, expectedArguments) => {
    const { services } = await renderShare();

    await pressButton(/^venue@example.com, Viewer, Expires/);
    await pressButton(label);

    expect({ ...services.links, ...services.sharing }[methodName]).toHaveBeenCalledWith(
      ...expectedArguments,
    );
  });

  it('offers no link after it expires', async () => {
    await renderShare({
      subscribeToPendingInvites: createMockListSubscriber([{ ...INVITE, expiresAt: 0 }]),
    });

    await pressButton('venue@example.com, Viewer, Expired');
    await screen.findByText('Send a new invite');

    expect(screen.queryByText('Copy link')).toBeNull();
  });
});

describe('a member', () => {
  it('gets the chosen role', async () => {
    const { services } = await renderShare();

    await pressButton(/^Jonas Berg/);
    fireEvent.press(screen.getByRole('radio', { name: /^Viewer/ }));
    await screen.findByText('Jonas Berg is now a viewer.');

    expect(services.sharing.changeMemberRole).toHaveBeenCalledWith(
      TEST_EVENT_ID,
      'jonas',
      'viewer',
    );
  });

  it.each([
    ['Remove', [[TEST_EVENT_ID, 'jonas']]],
    ['Cancel', []],
  ])('answering "%s" to the removal makes the calls %j', async (answer, expectedCalls) => {
    const removeMember = jest.fn();
    await renderShare({ removeMember });

    await pressButton(/^Jonas Berg/);
    await pressButton('Remove from event');
    await pressButton(answer);

    expect(removeMember.mock.calls).toEqual(expectedCalls);
  });
});

describe('for a collaborator', () => {
  it('has no control over invites or members', async () => {
    await renderShare({}, COLLABORATOR_EVENT);
    await screen.findByText('Jonas Berg');

    expect(screen.queryByRole('button', { name: /Invite someone|Jonas Berg|venue@/ })).toBeNull();
  });

  it('leaves the event', async () => {
    const { services } = await renderShare({}, COLLABORATOR_EVENT);

    await pressButton('Leave event');
    await pressButton('Leave');

    expect(services.sharing.removeMember).toHaveBeenCalledWith(TEST_EVENT_ID, TEST_USER_ID);
  });

  it('purges a left event without waiting for a snapshot', async () => {
    await renderShare({}, COLLABORATOR_EVENT);

    await pressButton('Leave event');
    await pressButton('Leave');

    expect(await screen.findByText('Create your first event')).toBeOnTheScreen();
  });

  it('explains a removal that follows a failure to leave', async () => {
    const { database } = await renderShare(
      { removeMember: createUnreachableMock() },
      COLLABORATOR_EVENT,
    );
    await pressButton('Leave event');
    await pressButton('Leave');

    act(() => database.updateServerState({ eventsById: {} }));

    expect(await screen.findByText('Spring Dinner is no longer available')).toBeOnTheScreen();
  });

  it('reports a failure to leave', async () => {
    await renderShare({ removeMember: createUnreachableMock() }, COLLABORATOR_EVENT);

    await pressButton('Leave event');
    await pressButton('Leave');

    expect(await screen.findByText(/couldn’t reach Sitwell/)).toBeOnTheScreen();
  });
});

it('explains why inviting is disabled offline', async () => {
  const { setIsOnline } = await renderShare();

  setIsOnline(false);

  expect(screen.getByText('Invites need a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Invite someone' })).toBeDisabled();
});

it('loads the members again after a failure', async () => {
  const subscribeToMembers = jest.mocked(createMockListSubscriber([MEMBER]));
  subscribeToMembers.mockImplementationOnce((_eventId, _onChange, onError) => {
    onError(new Error('Listener failed'));
    return jest.fn();
  });
  await renderShare({ subscribeToMembers });

  await pressButton('Try again');

  expect(await screen.findByText('Jonas Berg')).toBeOnTheScreen();
});
