import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { retry } from 'es-toolkit';
import { context as createBuildContext, stop as stopEsbuild } from 'esbuild';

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
  /** Whether to rebuild the functions when their source changes. */
  shouldWatch: boolean;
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

/** Builds the functions into `functionsDirectory` and, if `shouldWatch`, again on each change. */
async function buildFunctions(functionsDirectory: string, shouldWatch: boolean): Promise<void> {
  const buildContext = await createBuildContext({
    ...BUILD_OPTIONS,
    outdir: path.join(functionsDirectory, 'dist'),
  });
  // A watching esbuild process would outlive this one and keep its output streams open.
  process.on('exit', () => void stopEsbuild());
  await buildContext.rebuild();
  await (shouldWatch ? buildContext.watch() : buildContext.dispose());
}

/** Returns a new directory that is deleted when this process exits. */
function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'sitwell-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Starts the emulators, the inbox and the fake servers, and resolves when they are ready. */
export async function startBackend(options: BackendOptions): Promise<void> {
  const { name, shouldPersistData, shouldWatch, bindHost, ports } = options;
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
  await buildFunctions(functionsDirectory, shouldWatch);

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
        TMPDIR: createTemporaryDirectory(),
      },
    },
  );
  await waitForEmulators(logPath);
}
