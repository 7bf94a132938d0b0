import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { ROOT_DIRECTORY, runCommand } from './childProcesses';
import { LOOPBACK_HOST } from './ports';

/** Runs the Expo CLI without its network requests. */
export function runExpo(args: string[], variables: Record<string, string> = {}): Promise<void> {
  return runCommand('expo', args, {
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
      ...process.env,
      ...variables,
    },
  });
}

/** Bundles the dev entry in production mode and serves it on `port`. */
export async function serveProductionPreview(port: number): Promise<void> {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'dev/dist');
  await runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory, 'dev']);
  createServer(sirv(outputDirectory, { single: true })).listen(port, LOOPBACK_HOST);
}
