import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@/constants/signIn';
import { INVITE_LINK_NOTE } from '@/lib/sharing/sharingText';
import type { ReceivedInvite } from '@/types/invite';

import {
  renderButton,
  renderCaption,
  renderCopyableText,
  renderDocument,
  renderHeading,
  renderParagraph,
} from '../markup';
import { describeInviteRole, renderInviteDetails } from '../sharing/inviteMarkup';

export interface EmailContent {
  subject: string;
  text: string;
  html: string;
}

export function buildSignInEmail(code: string): EmailContent {
  const subject = `${code} is your Sitwell sign-in code`;
  const instruction = `Enter it in Sitwell within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. It works once.`;
  const footer =
    'Didn’t ask for a code? You can ignore this email. Never share the code with anyone.';
  return {
    subject,
    text: [`Your Sitwell sign-in code is ${code}`, instruction, footer].join('\n\n'),
    html: renderDocument(
      subject,
      [
        renderHeading('Your sign-in code'),
        renderCopyableText(code, 'code'),
        renderParagraph(instruction),
      ],
      renderCaption(footer),
    ),
  };
}

export function buildInviteEmail(invite: ReceivedInvite, url: string): EmailContent {
  const subject = `${invite.inviterName} invited you to the seating plan for ${invite.eventName}`;
  const footer = 'Weren’t expecting this? You can ignore this email.';
  return {
    subject,
    text: [
      `${subject} in Sitwell.`,
      describeInviteRole(invite.role),
      `View your invite:\n${url}`,
      INVITE_LINK_NOTE,
      footer,
    ].join('\n\n'),
    html: renderDocument(
      subject,
      [
        renderInviteDetails(invite),
        renderButton('View invite', url),
        renderCaption(INVITE_LINK_NOTE),
      ],
      renderCaption(footer),
    ),
  };
}
