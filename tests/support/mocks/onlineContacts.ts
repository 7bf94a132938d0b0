import type { OnlineContactsService } from '@/services/interfaces/onlineContacts';

export function createMockOnlineContacts(): OnlineContactsService {
  return {} as OnlineContactsService; // SKELETON
}
