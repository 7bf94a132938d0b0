import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const runningProcesses = new Set<ChildProcess>();
let isStopping = false;

function spawnTracked(command: string, args: string[], options: SpawnOptions): ChildProcess {
  if (isStopping) throw new Error(`"${command}" was not started, because the script is stopping`);
  const child = spawn(command, args, { cwd: ROOT_DIRECTORY, ...options });
  runningProcesses.add(child);
  child.on('exit', () => runningProcesses.delete(child));
  child.on('error', (error) => {
    runningProcesses.delete(child);
    console.error(`Cannot start "${command}" (${error.message}). See the README's prerequisites.`);
    void stopAllAndExit(1);
  });
  return child;
}

/** Interrupts every running child, waits for each to exit, then exits with `exitCode`. */
async function stopAllAndExit(exitCode: number): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  await Promise.all(
    [...runningProcesses].map((child) => {
      child.kill('SIGINT');
      return once(child, 'exit');
    }),
  );
  process.exit(exitCode);
}

/** Runs `command` on this terminal, and rejects unless it exits with code 0. */
export async function runCommand(
  command: string,
  args: string[],
  options: SpawnOptions = {},
): Promise<void> {
  const [exitCode] = await once(
    spawnTracked(command, args, { stdio: 'inherit', ...options }),
    'exit',
  );
  if (exitCode !== 0)
    throw new Error(`"${command} ${args.join(' ')}" exited with code ${exitCode}`);
}

/**
 * Starts a server that logs to `logPath`. It has its own process group, so Ctrl-C reaches it only
 * once: a second SIGINT makes the Firebase CLI skip its data export.
 */
export function startServerProcess(
  command: string,
  args: string[],
  logPath: string,
  options: SpawnOptions = {},
): void {
  const logDescriptor = openSync(logPath, 'w');
  const child = spawnTracked(command, args, {
    detached: true,
    stdio: ['ignore', logDescriptor, logDescriptor],
    ...options,
  });
  child.on('exit', (exitCode) => {
    if (isStopping) return;
    console.error(`"${command}" exited with code ${exitCode}. See ${logPath}.`);
    void stopAllAndExit(1);
  });
}

/** Runs `main`, and stops all child processes when it settles or a signal arrives. */
export function runScript(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void stopAllAndExit(130));
  }
  main().then(
    () => stopAllAndExit(0),
    (error: Error) => {
      if (!isStopping) console.error(error.message);
      return stopAllAndExit(1);
    },
  );
}
