import { callableInputSchemas, type CallableName } from '@/schemas/callables';
import { createAccount } from '@/tests/support/accounts';

import { callAs, getRejectionCode } from './support';
import { closeClients } from '../support/signInClient';

const PUBLIC_NAMES = ['requestSignInCode', 'verifySignInCode', 'getServerTime'];
const PRIVATE_NAMES = Object.keys(callableInputSchemas).filter(
  (name) => !PUBLIC_NAMES.includes(name),
) as CallableName[];

/** Valid for every callable, since the schemas strip unknown keys. */
const INPUT = {
  eventId: 'event',
  userId: 'user',
  inviteId: 'invite',
  email: 'user@sitwell.example',
  role: 'viewer',
  token: '0'.repeat(32),
  appleAuthorizationCode: null,
} as const;

afterAll(closeClients);

it.each(PRIVATE_NAMES)('%s refuses a signed-out caller', async (name) => {
  expect(await getRejectionCode(callAs(null, name, INPUT))).toBe('unauthenticated');
});

it('refuses an eventId that is a path', async () => {
  const request = callAs(await createAccount(), 'deleteEvent', { eventId: 'event/guests/ann' });

  expect(await getRejectionCode(request)).toBe('invalid-input');
});

it('returns a server time from within the request', async () => {
  const startTime = Date.now();

  const { serverTime } = await callAs(null, 'getServerTime', {});

  expect(serverTime).toBeGreaterThanOrEqual(startTime);
  expect(serverTime).toBeLessThanOrEqual(Date.now());
});
