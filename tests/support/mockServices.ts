import type { Services } from '@/services/interfaces/services';

import { createTestId } from './builders';
import { createMockAuth } from './mocks/auth';
import { createMockDatabase } from './mocks/database';
import { createMockDatePicker } from './mocks/datePicker';
import { createMockDocuments } from './mocks/documents';
import { createMockEntitlements } from './mocks/entitlements';
import { createMockFilePicker } from './mocks/filePicker';
import { createMockLinks } from './mocks/links';
import { createMockNetwork } from './mocks/network';
import { createMockOnlineContacts } from './mocks/onlineContacts';
import { createMockPhoneContacts } from './mocks/phoneContacts';
import { createMockSharing } from './mocks/sharing';
import { createMockSocialSignIn } from './mocks/socialSignIn';
import { createMockStorage } from './mocks/storage';

export function createMockServices(overrides: Partial<Services> = {}): Services {
  return {
    auth: createMockAuth(),
    createId: createTestId,
    database: createMockDatabase(),
    datePicker: createMockDatePicker(),
    documents: createMockDocuments(),
    entitlements: createMockEntitlements(),
    filePicker: createMockFilePicker(),
    haptics: { playEffect: jest.fn() },
    links: createMockLinks(),
    network: createMockNetwork(),
    onlineContacts: createMockOnlineContacts(),
    phoneContacts: createMockPhoneContacts(),
    screenReader: { focusView: jest.fn() },
    sharing: createMockSharing(),
    socialSignIn: createMockSocialSignIn(),
    storage: createMockStorage(),
    ...overrides,
  };
}
