import AsyncStorage from '@react-native-async-storage/async-storage';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';

import { App } from '@/app/App';
import { readEnvironment } from '@/config/environment';
import { createBaseServices } from '@/services/createBaseServices';
import { createSocialSignInService } from '@/services/device/socialSignIn';
import { createFirebaseClient } from '@/services/firebase/client';
import { createEntitlements } from '@/services/firebase/entitlements';
import { createOnlineContactsService } from '@/services/google/onlineContacts';
import type { Services } from '@/services/interfaces/services';

const environment = readEnvironment();

GoogleSignin.configure({
  webClientId: environment.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  iosClientId: environment.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
});

const client = createFirebaseClient(
  {
    apiKey: environment.EXPO_PUBLIC_FIREBASE_API_KEY,
    appId: environment.EXPO_PUBLIC_FIREBASE_APP_ID,
    projectId: environment.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  },
  getReactNativePersistence(AsyncStorage),
);

const services: Services = {
  ...createBaseServices(client),
  entitlements: createEntitlements(client),
  onlineContacts: createOnlineContactsService(),
  socialSignIn: createSocialSignInService(),
};

registerRootComponent(() => createElement(App, { services }));
