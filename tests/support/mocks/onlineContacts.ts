import { buildSampleContacts } from '@/dev/fakes/sampleContacts';
import type { OnlineContactsService } from '@/services/interfaces/onlineContacts';

export function createMockOnlineContacts(): jest.Mocked<OnlineContactsService> {
  return {
    fetchAddressBook: jest.fn().mockResolvedValue({
      accountEmail: 'maya@example.com',
      contacts: buildSampleContacts(4, ['Family']),
    }),
    disconnectAccount: jest.fn().mockResolvedValue(undefined),
  };
}
