/** Usage: runWithBackend.ts SUITE... [-- [NAME...] [RUNNER_OPTION...]] */
import { takeWhile } from 'es-toolkit';

import { runCommand, runScript } from '../backend/childProcesses';
import { startTemporaryBackend } from '../backend/startTemporaryBackend';

interface Suite {
  command: string;
  args: string[];
  needsPreview?: boolean;
}

const SUITE_BY_NAME: Record<string, Suite> = {
  rules: { command: 'jest', args: ['--selectProjects=rules', '--maxWorkers=2'] },
  // The emulator can fail a commit when another test's listener closes.
  integration: { command: 'jest', args: ['--selectProjects=integration', '--runInBand'] },
  e2e: { command: 'playwright', args: ['test', '--project=e2e'], needsPreview: true },
  screenshots: {
    command: 'playwright',
    args: ['test', '--project=screenshots'],
    needsPreview: true,
  },
};

function getSuite(name: string): Suite {
  const suite = SUITE_BY_NAME[name];
  if (!suite)
    throw new Error(`Unknown suite "${name}"; expected one of ${Object.keys(SUITE_BY_NAME)}`);
  return suite;
}

/** Runners match patterns against absolute paths, so a NAME must not match a parent directory. */
function buildRunnerArgs(args: string[]): string[] {
  const names = takeWhile(args, (argument) => /^\w[\w.-]*$/.test(argument));
  return [...names.map((name) => `tests/.*/${name}`), ...args.slice(names.length)];
}

runScript(async () => {
  const args = process.argv.slice(2);
  const separatorIndex = args.includes('--') ? args.indexOf('--') : args.length;
  const suites = args.slice(0, separatorIndex).map(getSuite);
  const runnerArgs = buildRunnerArgs(args.slice(separatorIndex + 1));

  await startTemporaryBackend(suites.some((suite) => suite.needsPreview));
  for (const suite of suites) await runCommand(suite.command, [...suite.args, ...runnerArgs]);
});
