import { once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

import { getPorts, LOOPBACK_HOST, PROJECT_ID } from './ports';

/** Returns Admin SDK handles for the emulators at `SITWELL_PORT`. They bypass the rules. */
export const getEmulatorAdmin = once((): { auth: Auth; firestore: Firestore } => {
  const ports = getPorts();
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  // Stops the Google auth library from probing for a cloud metadata server.
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app = initializeApp({ projectId: PROJECT_ID });
  return { auth: getAuth(app), firestore: getFirestore(app) };
});
