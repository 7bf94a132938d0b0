import type { SharingService, SubscribeToList } from '@/services/interfaces/sharing';
import type { ReceivedInvite } from '@/types/invite';

export const TEST_INVITE_TOKEN = '0123456789abcdef0123456789abcdef';
export const TEST_INVITE_URL = `https://sitwell.example/invite?token=${TEST_INVITE_TOKEN}`;

export function buildReceivedInvite(overrides: Partial<ReceivedInvite> = {}): ReceivedInvite {
  return {
    token: TEST_INVITE_TOKEN,
    role: 'collaborator',
    expiresAt: Date.now() + 60_000,
    inviterName: 'Noor Haddad',
    eventName: 'Harbor Gala',
    eventDate: null,
    ...overrides,
  };
}

export function createMockListSubscriber<Item>(items: Item[]): SubscribeToList<Item> {
  return jest.fn((_eventId, onChange) => {
    onChange(items);
    return jest.fn();
  });
}

export function createMockSharing(overrides: Partial<SharingService> = {}): SharingService {
  return {
    subscribeToMembers: createMockListSubscriber([]),
    subscribeToPendingInvites: createMockListSubscriber([]),
    sendInvite: jest.fn().mockResolvedValue({ url: TEST_INVITE_URL, isEmailSent: true }),
    revokeInvite: jest.fn().mockResolvedValue(null),
    changeMemberRole: jest.fn().mockResolvedValue(null),
    removeMember: jest.fn().mockResolvedValue(null),
    listReceivedInvites: jest.fn().mockResolvedValue([]),
    previewInvite: jest.fn().mockResolvedValue({ state: 'valid', invite: buildReceivedInvite() }),
    acceptInvite: jest.fn().mockResolvedValue({ state: 'notFound' }),
    declineInvite: jest.fn().mockResolvedValue(null),
    ...overrides,
  };
}
