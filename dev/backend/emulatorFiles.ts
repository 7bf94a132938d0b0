import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import firebaseConfig from '@/firebase.json';

import { ROOT_DIRECTORY } from './childProcesses';
import { getFunctionParameters, getFunctionSecrets } from './functionEnvironment';
import { LOOPBACK_HOST, type Ports } from './ports';

export interface BackendAddress {
  /** The interface that servers listen on. */
  bindHost: string;
  /** The host that clients connect to. */
  publicHost: string;
  ports: Ports;
}

function writeEnvironmentFile(filePath: string, variables: Record<string, string>): void {
  const lines = Object.entries(variables).map(
    ([name, value]) => `${name}=${JSON.stringify(value)}\n`,
  );
  writeFileSync(filePath, lines.join(''));
}

/** Writes the manifest, parameters and secrets that the emulator loads from `functionsDirectory`. */
export function writeFunctionsDirectory(functionsDirectory: string, address: BackendAddress): void {
  mkdirSync(functionsDirectory, { recursive: true });
  copyFileSync(
    path.join(ROOT_DIRECTORY, 'functions/package.json'),
    path.join(functionsDirectory, 'package.json'),
  );
  writeEnvironmentFile(path.join(functionsDirectory, '.env.local'), getFunctionParameters(address));
  writeEnvironmentFile(path.join(functionsDirectory, '.secret.local'), getFunctionSecrets(address));
}

/** Writes a copy of firebase.json that runs `functionsDirectory` at `address`. */
export function writeEmulatorConfig(
  configPath: string,
  functionsDirectory: string,
  { bindHost, ports }: BackendAddress,
): void {
  const config = {
    firestore: firebaseConfig.firestore,
    functions: {
      runtime: firebaseConfig.functions.runtime,
      source: path.relative(ROOT_DIRECTORY, functionsDirectory),
    },
    emulators: {
      auth: { host: bindHost, port: ports.auth },
      firestore: { host: bindHost, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host: bindHost, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      // Rules tests use their own project ids.
      singleProjectMode: false,
    },
  };
  writeFileSync(configPath, JSON.stringify(config, null, 2));
}
