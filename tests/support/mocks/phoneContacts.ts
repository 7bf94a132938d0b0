import { buildSampleContacts } from '@/dev/fakes/sampleContacts';
import type { ContactsAccess, PhoneContactsService } from '@/services/interfaces/phoneContacts';

export function createMockPhoneContacts(
  access: ContactsAccess = 'granted',
): jest.Mocked<PhoneContactsService> {
  return {
    getAccess: jest.fn().mockResolvedValue(access),
    requestAccess: jest.fn().mockResolvedValue(undefined),
    listContacts: jest.fn().mockResolvedValue(buildSampleContacts(5)),
    extendLimitedAccess: jest.fn().mockResolvedValue(undefined),
    openSettings: jest.fn().mockResolvedValue(undefined),
  };
}
