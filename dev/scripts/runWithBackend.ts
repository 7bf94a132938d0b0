/** Usage: runWithBackend.ts SUITE... [-- [NAME...] [RUNNER_OPTION...]] */
import { takeWhile } from 'es-toolkit';

import { runCommand, runScript } from '../backend/childProcesses';
import { getPorts, LOOPBACK_HOST } from '../backend/ports';
import { serveProductionPreview } from '../backend/preview';
import { startBackend } from '../backend/startBackend';

interface Suite {
  command: string;
  args: string[];
  needsPreview?: boolean;
}

/** Keeps a temporary backend clear of the ports of `npm run dev`. */
const PORT_OFFSET = 20;

const SUITE_BY_NAME: Record<string, Suite> = {
  rules: { command: 'jest', args: ['--selectProjects=rules', '--maxWorkers=2'] },
  integration: { command: 'jest', args: ['--selectProjects=integration', '--maxWorkers=2'] },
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

  process.env.SITWELL_PORT = String(getPorts().preview + PORT_OFFSET);
  const ports = getPorts();
  await Promise.all([
    startBackend({
      name: 'test',
      shouldPersistData: false,
      bindHost: LOOPBACK_HOST,
      publicHost: LOOPBACK_HOST,
      ports,
    }),
    suites.some((suite) => suite.needsPreview) && serveProductionPreview(ports.preview),
  ]);
  for (const suite of suites) await runCommand(suite.command, [...suite.args, ...runnerArgs]);
});
