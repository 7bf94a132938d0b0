import type { OnlineContactsService } from '@/services/interfaces/onlineContacts';

export function createOnlineContactsService(): OnlineContactsService {
  return {} as OnlineContactsService; // SKELETON
}
