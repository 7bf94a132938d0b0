import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { getEmulatorAdmin } from '@/dev/backend/emulatorAdmin';
import { PROJECT_ID } from '@/dev/backend/ports';
import { createAccount, createUniqueEmail } from '@/tests/support/accounts';

import { readDocument } from './support';

function runScript(email: string, plan: string): Promise<unknown> {
  // Sets the environment variables that point the script's Admin SDK at the emulators.
  getEmulatorAdmin();
  return promisify(execFile)(
    'npm',
    ['run', '-s', 'set-plan', '--', '--project', PROJECT_ID, '--email', email, '--plan', plan],
    { env: process.env },
  );
}

it('sets the plan of an account', async () => {
  const { id, email } = await createAccount({ plan: 'free' });

  await runScript(email, 'pro');

  expect(await readDocument(`users/${id}`)).toMatchObject({ plan: 'pro' });
});

it('fails for an address without an account', async () => {
  await expect(runScript(createUniqueEmail(), 'pro')).rejects.toThrow('has no account');
});

it('prints the usage for an unknown plan', async () => {
  await expect(runScript(createUniqueEmail(), 'gold')).rejects.toThrow('Usage:');
});
