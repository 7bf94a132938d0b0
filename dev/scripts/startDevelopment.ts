import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { runScript } from '../backend/childProcesses';
import { getPorts, LOOPBACK_HOST } from '../backend/ports';
import { runExpo } from '../backend/preview';
import { startBackend } from '../backend/startBackend';
import { seedEmptyBackend, TEST_LOGINS } from '../seed/seedEmptyBackend';

function getLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((info) => info?.family === 'IPv4' && !info.internal)?.address;
  if (!address) throw new Error('--lan needs a network interface with an IPv4 address');
  return address;
}

runScript(async () => {
  const { lan: isLanEnabled } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const publicHost = isLanEnabled ? getLanAddress() : LOOPBACK_HOST;
  const bindHost = isLanEnabled ? '0.0.0.0' : LOOPBACK_HOST;
  const ports = getPorts();

  console.log('Starting the Firebase emulators and the inbox...');
  await startBackend({
    name: 'dev',
    shouldPersistData: true,
    shouldWatch: true,
    bindHost,
    publicHost,
    ports,
  });
  await seedEmptyBackend();

  console.log(`\nPreview  http://${publicHost}:${ports.preview}`);
  console.log(`Inbox    http://${publicHost}:${ports.inbox} (sign-in codes and invites)\n`);
  for (const { email, description } of Object.values(TEST_LOGINS)) {
    console.log(`${email.padEnd(24)} ${description}`);
  }
  console.log('\nCtrl-C saves the emulator data and stops everything.\n');

  await runExpo([
    'start',
    'dev',
    '--port',
    String(ports.preview),
    isLanEnabled ? '--lan' : '--localhost',
  ]);
});
