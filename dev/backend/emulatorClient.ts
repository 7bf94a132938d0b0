import { connectAuthEmulator, inMemoryPersistence, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseClient, type FirebaseClient } from '@/services/firebase/client';

import { getPorts, LOOPBACK_HOST, type Ports, PROJECT_ID } from './ports';

interface EmulatorClientOptions {
  host?: string;
  ports?: Ports;
  persistence?: Persistence;
  appName?: string;
}

/** Creates the app's Firebase client, connected to the emulators. */
export function createEmulatorClient({
  host = LOOPBACK_HOST,
  ports = getPorts(),
  persistence = inMemoryPersistence,
  appName,
}: EmulatorClientOptions): FirebaseClient {
  const client = createFirebaseClient(
    { projectId: PROJECT_ID, apiKey: 'emulator' },
    persistence,
    appName,
  );
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  return client;
}
