/** Runs the handlers in this process, so that `SMTP_URL` can name a server that refuses all mail. */
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { getEmulatorAdmin } from '@/dev/backend/emulatorAdmin';
import { getFunctionParameters, getFunctionSecrets } from '@/dev/backend/functionEnvironment';
import { getPorts, LOOPBACK_HOST } from '@/dev/backend/ports';
import { sendInvite } from '@/functions/src/sharing/manageInvites';
import { requestSignInCode } from '@/functions/src/signIn/signInCodes';
import { inviteLinkSchema } from '@/schemas/invite';
import { createUniqueEmail } from '@/tests/support/accounts';
import type { SentInvite } from '@/types/invite';

import { callAs, createSharedEvent, getRejectionCode, type SharedEvent } from './support';
import { closeClients } from '../support/signInClient';

type CallableRequest = Parameters<typeof requestSignInCode>[1];

const smtpServer = createServer((socket) => socket.resume().end('554 Service unavailable\r\n'));

beforeAll(async () => {
  getEmulatorAdmin();
  await once(smtpServer.listen(0, LOOPBACK_HOST), 'listening');
  const ports = { ...getPorts(), smtp: (smtpServer.address() as AddressInfo).port };
  const address = { bindHost: LOOPBACK_HOST, publicHost: LOOPBACK_HOST, ports };
  Object.assign(process.env, getFunctionParameters(address), getFunctionSecrets(address));
});

afterAll(() => Promise.all([once(smtpServer.close(), 'close'), closeClients()]));

describe('requestSignInCode', () => {
  it('rejects with mail-failed', async () => {
    const rawRequest = { get: () => LOOPBACK_HOST, socket: {} };

    const result = requestSignInCode({ email: createUniqueEmail() }, {
      rawRequest,
    } as unknown as CallableRequest);

    expect(await getRejectionCode(result)).toBe('mail-failed');
  });
});

describe('sendInvite', () => {
  let event: SharedEvent;
  let sentInvite: SentInvite;

  beforeAll(async () => {
    event = await createSharedEvent();
    sentInvite = await sendInvite(
      { eventId: event.eventId, email: event.stranger.email, role: 'viewer' },
      { userId: event.owner.id, verifiedEmail: event.owner.email },
    );
  });

  it('reports that the email was not sent', () => {
    expect(sentInvite.isEmailSent).toBe(false);
  });

  it('returns a link that can be accepted', async () => {
    const token = inviteLinkSchema.parse(sentInvite.url);

    expect(await callAs(event.stranger, 'acceptInvite', { token })).toMatchObject({
      state: 'member',
      role: 'viewer',
    });
  });
});
