import { buildReceivedInvite, TEST_INVITE_URL } from '@/tests/support/mocks/sharing';

import { buildInviteEmail, buildSignInEmail } from './emails';

it.each(['subject', 'text', 'html'] as const)('puts the sign-in code in the %s', (part) => {
  expect(buildSignInEmail('004217')[part]).toContain('004217');
});

it.each(['text', 'html'] as const)('puts the invite link in the %s', (part) => {
  expect(buildInviteEmail(buildReceivedInvite(), TEST_INVITE_URL)[part]).toContain(TEST_INVITE_URL);
});

it.each(['inviterName', 'eventName'])('escapes markup in %s', (fieldName) => {
  const { html } = buildInviteEmail(
    buildReceivedInvite({ [fieldName]: '<img src=x>' }),
    TEST_INVITE_URL,
  );

  expect(html).toContain('&lt;img src=x&gt;');
  expect(html).not.toContain('<img');
});

it("shows the event's calendar day", () => {
  const { html } = buildInviteEmail(
    buildReceivedInvite({ eventDate: '2027-06-12' }),
    TEST_INVITE_URL,
  );

  expect(html).toContain('Saturday, June 12, 2027');
});
