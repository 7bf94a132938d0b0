import { openSettings } from 'expo-linking';

import { createPhoneContactsService } from './phoneContacts';

jest.mock('expo-contacts', () => ({
  ...jest.requireActual('../../node_modules/expo-contacts/src/types/Contact.props'),
  Contact: { getAllDetails: jest.fn(), presentAccessPicker: jest.fn() },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

const { Contact, getPermissionsAsync, requestPermissionsAsync } = jest.requireMock('expo-contacts');
const service = createPhoneContactsService();

it.each([
  ['requestable', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['deniedOnce', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false, accessPrivileges: 'none' }],
  ['limited', { status: 'granted', granted: true, canAskAgain: true, accessPrivileges: 'limited' }],
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
])('reports %s for the permission %j', async (expectedAccess, permission) => {
  getPermissionsAsync.mockResolvedValue(permission);

  await expect(service.getAccess()).resolves.toBe(expectedAccess);
});

it('shows the system prompt on request', async () => {
  await service.requestAccess();

  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('requests name fields only', async () => {
  Contact.getAllDetails.mockResolvedValue([]);

  await service.listContacts();

  expect(Contact.getAllDetails).toHaveBeenCalledWith(['givenName', 'familyName', 'fullName']);
});

it('converts absent name parts to empty strings', async () => {
  Contact.getAllDetails.mockResolvedValue([{ id: '7', givenName: 'Nonna', familyName: null }]);

  await expect(service.listContacts()).resolves.toEqual([
    { id: '7', givenName: 'Nonna', familyName: '', displayName: '', groups: [] },
  ]);
});

it('presents the access picker to extend limited access', async () => {
  await service.extendLimitedAccess();

  expect(Contact.presentAccessPicker).toHaveBeenCalledTimes(1);
});

it('opens the system settings of the app', async () => {
  await service.openSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
