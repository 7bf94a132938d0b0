import { APP_INVITE_URL } from '@/constants/invites';
import { buildInviteLink } from '@/lib/sharing/inviteLinks';
import { TEST_INVITE_TOKEN, TEST_INVITE_URL } from '@/tests/support/mocks/sharing';

import { inviteLinkSchema } from './invite';

it.each([
  ['the emailed link', TEST_INVITE_URL],
  ['the app link', buildInviteLink(APP_INVITE_URL, TEST_INVITE_TOKEN)],
  ['a message', `Join us: ${TEST_INVITE_URL}. See you!`],
  ['a redirect URL', `https://mail.example/?url=${encodeURIComponent(TEST_INVITE_URL)}&id=1`],
  ['a bare token', ` ${TEST_INVITE_TOKEN.toUpperCase()}\n`],
])('parses the token from %s', (_description, text) => {
  expect(inviteLinkSchema.parse(text)).toBe(TEST_INVITE_TOKEN);
});

it.each(['', 'https://sitwell.example/', TEST_INVITE_URL.slice(0, -1), `${TEST_INVITE_URL}0`])(
  'rejects %j',
  (text) => {
    expect(inviteLinkSchema.safeParse(text).success).toBe(false);
  },
);
