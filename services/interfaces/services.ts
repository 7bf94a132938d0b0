import type { IdFactory } from '@/types/change';

import type { AuthService } from './auth';
import type { DatabaseService } from './database';
import type { DatePickerService } from './datePicker';
import type { DocumentService } from './documents';
import type { Entitlements } from './entitlements';
import type { FilePickerService } from './filePicker';
import type { HapticsService } from './haptics';
import type { LinkService } from './links';
import type { NetworkService } from './network';
import type { OnlineContactsService } from './onlineContacts';
import type { PhoneContactsService } from './phoneContacts';
import type { ScreenReaderService } from './screenReader';
import type { SharingService } from './sharing';
import type { SocialSignInService } from './socialSignIn';
import type { KeyValueStorage } from './storage';

/** Every dependency on the device or a server. An entry point creates them and passes them in. */
export interface Services {
  auth: AuthService;
  createId: IdFactory;
  database: DatabaseService;
  datePicker: DatePickerService;
  documents: DocumentService;
  entitlements: Entitlements;
  filePicker: FilePickerService;
  haptics: HapticsService;
  links: LinkService;
  network: NetworkService;
  onlineContacts: OnlineContactsService;
  phoneContacts: PhoneContactsService;
  screenReader: ScreenReaderService;
  sharing: SharingService;
  socialSignIn: SocialSignInService;
  storage: KeyValueStorage;
}
