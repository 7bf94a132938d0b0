import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop } from 'es-toolkit';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app/App';
import { createBaseServices } from '@/services/createBaseServices';
import type { Services } from '@/services/interfaces/services';

import { createEmulatorClient } from './backend/emulatorClient';
import { getPorts } from './backend/ports';
import { createFakeDatePicker } from './fakes/datePicker';
import { createFakeDocuments } from './fakes/documents';
import { createFakeEntitlements } from './fakes/entitlements';
import { createFakeFilePicker } from './fakes/filePicker';
import { createFakeOnlineContacts } from './fakes/onlineContacts';
import { createFakePhoneContacts } from './fakes/phoneContacts';
import { createFakeSocialSignIn } from './fakes/socialSignIn';

const isBrowser = Platform.OS === 'web';

// The backend runs on the host that served this bundle, on the ports after the bundler's.
const bundlerUrl = new URL(
  isBrowser ? window.location.origin : `http://${Constants.expoConfig?.hostUri}`,
);
const ports = getPorts(Number(bundlerUrl.port));

const client = createEmulatorClient({
  host: bundlerUrl.hostname,
  ports,
  persistence: isBrowser ? browserLocalPersistence : getReactNativePersistence(AsyncStorage),
});

const services: Services = {
  ...createBaseServices(client),
  entitlements: createFakeEntitlements(client, `http://${bundlerUrl.hostname}:${ports.billing}`),
  onlineContacts: createFakeOnlineContacts(),
  socialSignIn: createFakeSocialSignIn(),
  ...(isBrowser && {
    datePicker: createFakeDatePicker(),
    documents: createFakeDocuments(),
    filePicker: createFakeFilePicker(),
    phoneContacts: createFakePhoneContacts(),
    screenReader: { focusView: noop },
  }),
};

registerRootComponent(() => createElement(App, { services }));
