import type { PhoneContactsService } from '@/services/interfaces/phoneContacts';

export function createMockPhoneContacts(): PhoneContactsService {
  return {} as PhoneContactsService; // SKELETON
}
