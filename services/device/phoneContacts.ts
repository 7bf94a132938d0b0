import type { PhoneContactsService } from '@/services/interfaces/phoneContacts';

export function createPhoneContactsService(): PhoneContactsService {
  return {} as PhoneContactsService; // SKELETON
}
