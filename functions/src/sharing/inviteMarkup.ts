import type { HtmlValue } from '@/lib/html';
import { PERMISSIONS_BY_ROLE } from '@/lib/sharing/sharingText';
import type { InviteRole, ReceivedInvite } from '@/types/invite';

import { renderHeading, renderParagraph } from '../markup';

/** `Date.parse` reads `yyyy-MM-dd` as midnight UTC, so formatting in UTC keeps the calendar day. */
const calendarDayFormat = new Intl.DateTimeFormat('en-US', { dateStyle: 'full', timeZone: 'UTC' });

export function describeInviteRole(role: InviteRole): string {
  return `As a ${role}, you can ${PERMISSIONS_BY_ROLE[role]}.`;
}

export function renderInviteDetails({
  inviterName,
  eventName,
  eventDate,
  role,
}: ReceivedInvite): HtmlValue {
  return [
    renderParagraph(`${inviterName} shared a seating plan`),
    renderHeading(eventName),
    eventDate && renderParagraph(calendarDayFormat.format(Date.parse(eventDate))),
    renderParagraph(describeInviteRole(role)),
  ];
}
