import AsyncStorage from '@react-native-async-storage/async-storage';

import { createId } from './device/createId';
import { createDatePickerService } from './device/datePicker';
import { createDocumentService } from './device/documents';
import { createFilePickerService } from './device/filePicker';
import { createHapticsService } from './device/haptics';
import { createLinkService } from './device/links';
import { createNetworkService } from './device/network';
import { createPhoneContactsService } from './device/phoneContacts';
import { createScreenReaderService } from './device/screenReader';
import { createAuthService } from './firebase/auth';
import type { FirebaseClient } from './firebase/client';
import { createDatabaseService } from './firebase/database';
import { createSharingService } from './firebase/sharing';
import type { Services } from './interfaces/services';

export type BaseServices = Omit<Services, 'entitlements' | 'onlineContacts' | 'socialSignIn'>;

/** Creates the device and Firebase services: all that need no Google, Apple or store account. */
export function createBaseServices(client: FirebaseClient): BaseServices {
  return {
    auth: createAuthService(client),
    createId,
    database: createDatabaseService(client),
    datePicker: createDatePickerService(),
    documents: createDocumentService(),
    filePicker: createFilePickerService(),
    haptics: createHapticsService(),
    links: createLinkService(),
    network: createNetworkService(),
    phoneContacts: createPhoneContactsService(),
    screenReader: createScreenReaderService(),
    sharing: createSharingService(client),
    storage: AsyncStorage,
  };
}
