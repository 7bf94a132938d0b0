import type { onRequest } from 'firebase-functions/https';

import { APP_INVITE_URL } from '@/constants/invites';
import type { HtmlValue } from '@/lib/html';
import { buildInviteLink } from '@/lib/sharing/inviteLinks';
import { INVITE_LINK_NOTE, TEXT_BY_INVITE_REFUSAL } from '@/lib/sharing/sharingText';
import { inviteTokenSchema } from '@/schemas/callables';
import type { InviteLookup, InviteRefusal, ReceivedInvite } from '@/types/invite';

import { renderInviteDetails } from './inviteMarkup';
import { lookUpInvite } from './receiveInvites';
import {
  renderButton,
  renderCaption,
  renderCopyableText,
  renderDocument,
  renderHeading,
  renderLink,
  renderParagraph,
} from '../markup';
import { APP_STORE_URL, INVITE_PAGE_URL, PLAY_STORE_URL } from '../parameters';

type RequestHandler = Parameters<typeof onRequest>[0];

/** The URL contains the token, so it must not reach caches, search indexes or linked sites. */
const RESPONSE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

function renderStoreLinks(): HtmlValue {
  const stores = [
    { name: 'the App Store', url: APP_STORE_URL.value() },
    { name: 'Google Play', url: PLAY_STORE_URL.value() },
  ];
  const [appStore, playStore] = stores.map(({ name, url }) => (url ? renderLink(name, url) : name));
  return [appStore, ' or ', playStore];
}

function renderValidPage(invite: ReceivedInvite): string {
  return renderDocument(
    `Join ${invite.eventName} on Sitwell`,
    [
      renderInviteDetails(invite),
      renderButton('Open in Sitwell', buildInviteLink(APP_INVITE_URL, invite.token)),
      renderCaption(INVITE_LINK_NOTE),
    ],
    [
      renderParagraph(['New to Sitwell? Get it for your phone from ', renderStoreLinks(), '.']),
      renderCaption(
        'Sign in with the address that was invited and your invite will be waiting. With another address, paste this link on the Events screen:',
      ),
      renderCopyableText(buildInviteLink(INVITE_PAGE_URL.value(), invite.token), 'url'),
    ],
  );
}

function renderRefusalPage(refusal: InviteRefusal): string {
  const { title, message } = TEXT_BY_INVITE_REFUSAL[refusal];
  return renderDocument(title, [renderHeading(title), renderParagraph(message)], null);
}

/** Never consumes the invite, because mail scanners and link previews also load the page. */
export const handleInvitePageRequest: RequestHandler = async (request, response) => {
  const token = inviteTokenSchema.safeParse(request.query.token).data;
  const lookup: InviteLookup = token ? await lookUpInvite(token, null) : { state: 'notFound' };
  response.set(RESPONSE_HEADERS);
  if (lookup.state === 'valid') {
    response.send(renderValidPage(lookup.invite));
  } else {
    // A visitor has no userId, so the state is never 'member'.
    const refusal = lookup.state as InviteRefusal;
    response.status(refusal === 'notFound' ? 404 : 410).send(renderRefusalPage(refusal));
  }
};
