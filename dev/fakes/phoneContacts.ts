import type { PhoneContactsService } from '@/services/interfaces/phoneContacts';

export function createFakePhoneContacts(): PhoneContactsService {
  return {} as PhoneContactsService; // SKELETON
}
