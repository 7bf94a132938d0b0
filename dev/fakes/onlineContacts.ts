import type { OnlineContactsService } from '@/services/interfaces/onlineContacts';

export function createFakeOnlineContacts(): OnlineContactsService {
  return {} as OnlineContactsService; // SKELETON
}
