import { existsSync, mkdirSync, mkdtempSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { retry } from 'es-toolkit';
import { context as createBuildContext } from 'esbuild';

import { BUILD_OPTIONS } from '@/functions/buildOptions';

import { startAppleServer } from './appleServer';
import { startBillingServer } from './billingServer';
import { ROOT_DIRECTORY, startServerProcess } from './childProcesses';
import { type BackendAddress, writeEmulatorConfig, writeFunctionsDirectory } from './emulatorFiles';
import { LOOPBACK_HOST, PROJECT_ID } from './ports';

interface BackendOptions extends BackendAddress {
  /** Names the directory under .local/ for logs and data. */
  name: string;
  shouldPersistData: boolean;
}

const STARTUP_TIMEOUT_SECONDS = 180;

async function waitForEmulators(logPath: string): Promise<void> {
  await retry(
    async () => {
      if (readFileSync(logPath, 'utf8').includes('All emulators ready')) return;
      throw new Error(
        `The emulators did not start in ${STARTUP_TIMEOUT_SECONDS} s. See ${logPath}.`,
      );
    },
    { retries: STARTUP_TIMEOUT_SECONDS * 2, delay: 500 },
  );
}

/** Builds the functions into `functionsDirectory`, and again whenever their source changes. */
async function watchFunctions(functionsDirectory: string): Promise<void> {
  const buildContext = await createBuildContext({
    ...BUILD_OPTIONS,
    outdir: path.join(functionsDirectory, 'dist'),
  });
  await buildContext.rebuild();
  await buildContext.watch();
}

/** Starts the emulators, the inbox and the fake servers, and resolves when they are ready. */
export async function startBackend(options: BackendOptions): Promise<void> {
  const { name, shouldPersistData, bindHost, ports } = options;
  const directory = path.join(ROOT_DIRECTORY, '.local', name);
  // Inside functions/, so that its dependencies resolve. The emulator does not watch dot directories.
  const functionsDirectory = path.join(ROOT_DIRECTORY, 'functions/emulator.local', name);
  const dataDirectory = path.join(directory, 'data');
  const logPath = path.join(directory, 'emulators.log');
  // The Firebase CLI requires firestore.rules to be inside the configuration's directory.
  const configPath = path.join(ROOT_DIRECTORY, `firebase.${name}.local.json`);

  mkdirSync(directory, { recursive: true });
  writeFunctionsDirectory(functionsDirectory, options);
  writeEmulatorConfig(configPath, functionsDirectory, options);
  await watchFunctions(functionsDirectory);

  startBillingServer(bindHost, ports.billing);
  startAppleServer(ports.apple);
  startServerProcess(
    'maildev',
    [
      `--ip=${LOOPBACK_HOST}`,
      `--smtp=${ports.smtp}`,
      `--web-ip=${bindHost}`,
      `--web=${ports.inbox}`,
    ],
    path.join(directory, 'inbox.log'),
  );
  startServerProcess(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${configPath}`,
      ...(shouldPersistData ? [`--export-on-exit=${dataDirectory}`] : []),
      ...(existsSync(dataDirectory) ? [`--import=${dataDirectory}`] : []),
    ],
    logPath,
    {
      cwd: directory,
      env: {
        ...process.env,
        METADATA_SERVER_DETECTION: 'none',
        FUNCTIONS_DISCOVERY_TIMEOUT: String(STARTUP_TIMEOUT_SECONDS),
        // The CLI finds its hub through a file in TMPDIR, which two backends must not share.
        TMPDIR: mkdtempSync(path.join(tmpdir(), 'sitwell-')),
      },
    },
  );
  await waitForEmulators(logPath);
}
