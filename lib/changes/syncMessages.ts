/** The text that users see for refused changes and conflicts. */
import { compact, uniq } from 'es-toolkit';

import { FREE_GUEST_LIMIT, MAX_GUEST_COUNT, MAX_TABLE_COUNT } from '@/constants/limits';
import { formatGuestName } from '@/lib/seating/names';
import { formatList, formatNumber } from '@/lib/text/formatText';
import type { ConflictReason, FailureReason, SyncNotice } from '@/types/pendingChange';
import type { SeatingPlan } from '@/types/seatingPlan';

interface FailureExplanation {
  title: string;
  message: string;
  /** Whether upgrading the user's own account resolves the failure. */
  isUpgradable: boolean;
}

const TEXT_BY_FAILURE_REASON: Record<FailureReason, { title: string; message: string }> = {
  eventLimit: {
    title: 'Upgrade for more events',
    message: 'The free plan includes one event. With Pro you can plan as many as you like.',
  },
  guestLimit: {
    title: 'Upgrade for more guests',
    message: `The free plan includes ${FREE_GUEST_LIMIT} guests. With Pro there’s room for everyone.`,
  },
  guestCeiling: {
    title: 'No room for more guests',
    message: `An event can hold up to ${formatNumber(MAX_GUEST_COUNT)} guests.`,
  },
  tableCeiling: {
    title: 'No room for more tables',
    message: `An event can hold up to ${formatNumber(MAX_TABLE_COUNT)} tables.`,
  },
  readOnly: {
    title: 'You can’t edit this event',
    message: 'You’re a viewer of this event. Ask its owner to make you a collaborator.',
  },
  eventUnavailable: {
    title: 'This event is no longer available',
    message: 'The event was deleted, or it’s no longer shared with you.',
  },
  rejected: { title: 'That couldn’t be saved', message: 'Sitwell couldn’t accept this change.' },
};

const OWNER_NEEDS_PRO: FailureExplanation = {
  title: 'The owner needs Pro',
  message: `This event is on the free plan, which includes ${FREE_GUEST_LIMIT} guests. Ask its owner to upgrade.`,
  isUpgradable: false,
};

export function explainFailure(reason: FailureReason, isOwner: boolean): FailureExplanation {
  if (reason === 'guestLimit' && !isOwner) return OWNER_NEEDS_PRO;
  const isUpgradable = reason === 'guestLimit' || reason === 'eventLimit';
  return { ...TEXT_BY_FAILURE_REASON[reason], isUpgradable };
}

function describeChanges(changes: { description: string }[], outcome: string): string {
  const labels = uniq(changes.map(({ description }) => `“${description}”`));
  return labels.length > 0 ? `${formatList(labels, 2)} ${outcome}.` : '';
}

/** Returns one sentence for each kind of failure or conflict among `notices`, as one message. */
export function describeNotices(
  notices: SyncNotice[],
  getSeatingPlan: (eventId: string) => SeatingPlan,
): string {
  const conflicts = notices.flatMap((notice) =>
    notice.type === 'conflict' ? notice.conflicts.map((conflict) => ({ ...conflict, notice })) : [],
  );

  /** Leaves out a guest who has been deleted since. */
  function describeUnseated(reason: ConflictReason, cause: string): string {
    const guests = conflicts
      .filter((conflict) => conflict.reason === reason)
      .flatMap(({ notice, id }) => getSeatingPlan(notice.eventId ?? '').guests[id] ?? []);
    const names = uniq(guests).map(formatGuestName);
    if (names.length === 0) return '';
    return `${cause}, so ${formatList(names)} ${names.length === 1 ? 'was' : 'were'} unseated.`;
  }

  function describeDropped(reason: ConflictReason, outcome: string): string {
    const matchingConflicts = conflicts.filter((conflict) => conflict.reason === reason);
    return describeChanges(
      matchingConflicts.map(({ notice }) => notice),
      outcome,
    );
  }

  const failures = notices.filter((notice) => notice.type === 'failure');
  return compact([
    describeChanges(failures, 'couldn’t be saved'),
    describeUnseated('seatTaken', 'Seat taken: someone else got there first'),
    describeUnseated('seatRemoved', 'Someone removed that seat'),
    describeDropped('superseded', 'clashed with a newer edit, so the newer one was kept'),
    describeDropped('deleted', 'involved something that has since been deleted'),
  ]).join(' ');
}
