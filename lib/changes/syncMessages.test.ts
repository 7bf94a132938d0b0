import { SMALL_PLAN } from '@/tests/support/changes';
import type { ConflictReason, SyncNotice } from '@/types/pendingChange';

import { describeNotices, explainFailure } from './syncMessages';

function describeGuestConflicts(reason: ConflictReason, guestIds: string[]): string {
  const notices = guestIds.map((id): SyncNotice => ({
    type: 'conflict',
    eventId: 'event-1',
    description: `Edit ${id}`,
    conflicts: [{ reason, collection: 'guests', id }],
  }));
  return describeNotices(notices, () => SMALL_PLAN);
}

describe('describeNotices', () => {
  it('names every guest whose seat was taken in one sentence', () => {
    expect(describeGuestConflicts('seatTaken', ['cy', 'di', 'cy'])).toBe(
      'Seat taken: someone else got there first, so Cy Lind and Di Lind were unseated.',
    );
  });

  it('abbreviates a long list of superseded changes', () => {
    expect(describeGuestConflicts('superseded', ['ann', 'bo', 'cy', 'di'])).toMatch(
      /^“Edit ann”, “Edit bo” and 2 more clashed/,
    );
  });
});

describe('explainFailure', () => {
  it.each([
    [true, { title: 'Upgrade for more guests', isUpgradable: true }],
    [false, { title: 'The owner needs Pro', isUpgradable: false }],
  ])('explains the guest limit when isOwner is %s', (isOwner, expected) => {
    expect(explainFailure('guestLimit', isOwner)).toMatchObject(expected);
  });
});
