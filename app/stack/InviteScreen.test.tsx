import { act, screen } from '@testing-library/react-native';

import { ServiceError } from '@/lib/errors';
import type { Services } from '@/services/interfaces/services';
import type { SharingService } from '@/services/interfaces/sharing';
import { TEST_EVENT_ID } from '@/tests/support/builders';
import { createMockLinks } from '@/tests/support/mocks/links';
import {
  buildReceivedInvite,
  createMockSharing,
  TEST_INVITE_TOKEN,
  TEST_INVITE_URL,
} from '@/tests/support/mocks/sharing';
import { renderApp } from '@/tests/support/renderApp';
import { enterText, pressButton } from '@/tests/support/userActions';
import type { InviteLookup } from '@/types/invite';

const MEMBER_LOOKUP: InviteLookup = {
  state: 'member',
  eventId: TEST_EVENT_ID,
  eventName: 'Spring Dinner',
  role: 'viewer',
};
const INVITATION_TEXT = 'Noor Haddad invited you to the seating plan for';

function renderInvite(overrides: Partial<SharingService> = {}) {
  return renderApp({
    route: 'Invite',
    params: { token: TEST_INVITE_TOKEN },
    services: { sharing: createMockSharing(overrides) },
  });
}

function deliverLink({ links }: Services): Promise<void> {
  return act(async () => jest.mocked(links.subscribeToLinks).mock.lastCall![0](TEST_INVITE_URL));
}

it('does not accept until the user does', async () => {
  const { services } = await renderInvite();
  await screen.findByText(INVITATION_TEXT);

  expect(services.sharing.acceptInvite).not.toHaveBeenCalled();
});

it.each<[InviteLookup, string]>([
  [{ state: 'expired' }, 'This invite has expired'],
  [{ state: 'revoked' }, 'This invite was cancelled'],
  [{ state: 'used' }, 'This invite has been used'],
  [{ state: 'notFound' }, 'We can’t find this invite'],
  [MEMBER_LOOKUP, 'You’re already on this event'],
])('explains the lookup %j', async (lookup, expectedTitle) => {
  await renderInvite({ previewInvite: async () => lookup });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('opens the Plan after accepting', async () => {
  await renderInvite({ acceptInvite: async () => MEMBER_LOOKUP });

  await pressButton('Accept invite');

  expect(await screen.findByTestId('plan-canvas')).toBeOnTheScreen();
});

it('explains an invite that was revoked while it was open', async () => {
  await renderInvite({ acceptInvite: async () => ({ state: 'revoked' }) });

  await pressButton('Accept invite');

  expect(await screen.findByText('This invite was cancelled')).toBeOnTheScreen();
});

it('declines after a confirmation', async () => {
  const { services } = await renderInvite();

  await pressButton('Decline');
  await pressButton('Decline invite');

  expect(services.sharing.declineInvite).toHaveBeenCalledWith(TEST_INVITE_TOKEN);
});

describe('after a failed lookup', () => {
  function renderFailedInvite() {
    const previewInvite = jest.mocked(createMockSharing().previewInvite);
    previewInvite.mockRejectedValueOnce(new ServiceError('unreachable', 'No connection'));
    return renderInvite({ previewInvite });
  }

  it('retries on request', async () => {
    await renderFailedInvite();

    await pressButton('Try again');

    expect(await screen.findByText(INVITATION_TEXT)).toBeOnTheScreen();
  });

  it('retries on reconnection', async () => {
    const { setIsOnline } = await renderFailedInvite();
    setIsOnline(false);
    await screen.findByText('Invites need a connection');

    setIsOnline(true);

    expect(await screen.findByText(INVITATION_TEXT)).toBeOnTheScreen();
  });
});

describe('from Events', () => {
  it("opens an invite to the user's address", async () => {
    const sharing = createMockSharing({ listReceivedInvites: async () => [buildReceivedInvite()] });
    await renderApp({ route: 'Events', event: null, services: { sharing } });

    await pressButton(/^Harbor Gala, Noor Haddad invited you/);

    expect(await screen.findByText(INVITATION_TEXT)).toBeOnTheScreen();
  });

  it('opens the link on the clipboard', async () => {
    const links = createMockLinks({ readClipboardText: async () => TEST_INVITE_URL });
    const { services } = await renderApp({ route: 'Events', services: { links } });

    await pressButton('Paste an invite link');
    await pressButton('Paste');
    await screen.findByText(INVITATION_TEXT);

    expect(services.sharing.previewInvite).toHaveBeenCalledWith(TEST_INVITE_TOKEN);
  });

  it('explains text that is not an invite link', async () => {
    await renderApp({ route: 'Events' });

    await pressButton('Paste an invite link');
    await enterText('Invite link', 'https://example.com');
    await pressButton('View invite');

    expect(await screen.findByText(/^That isn’t a Sitwell invite link/)).toBeOnTheScreen();
  });
});

describe('from a link', () => {
  it('opens at once when signed in', async () => {
    const { services } = await renderApp({ route: 'Settings' });

    await deliverLink(services);

    expect(await screen.findByText(INVITATION_TEXT)).toBeOnTheScreen();
  });

  it('opens once, on the first signed-in launch, when it arrived signed out', async () => {
    const { services } = await renderApp({ profile: null });
    const { sharing, storage } = services;
    await deliverLink(services);

    for (let launchIndex = 0; launchIndex < 2; launchIndex += 1) {
      screen.unmount();
      await renderApp({ services: { sharing, storage } });
    }

    expect(jest.mocked(sharing.previewInvite).mock.calls).toEqual([[TEST_INVITE_TOKEN]]);
  });
});
