import { sortBy } from 'es-toolkit';

import { NO_SEAT } from '@/lib/seating/seatMoves';
import type { AccountPlan } from '@/types/account';
import type { RecordOperation } from '@/types/change';

import { getClaimedSeat, getSeatKey, getVacatedSeat } from './inspectOperation';

const MAX_COMMIT_OPERATION_COUNT = 150;

/** The rules look up each table at which a commit seats a guest, and get 20 lookups a commit. */
const MAX_COMMIT_TARGET_TABLE_COUNT = 10;

/** Seats are added in phase 0 and removed in phase 2, so that phase 1 can move guests. */
function getPhase(operation: RecordOperation): number {
  if (operation.collection !== 'tables') return 1;
  if (operation.type !== 'update') return operation.type === 'create' ? 0 : 2;
  return (operation.after.seatCount ?? 0) < (operation.before.seatCount ?? 0) ? 2 : 0;
}

function groupIntoCommits(
  operations: RecordOperation[],
  ownerPlan: AccountPlan,
): RecordOperation[][] {
  const commits: RecordOperation[][] = [];
  let commit: RecordOperation[] = [];
  let targetTableIds = new Set<string>();
  let hasGuestDeletion = false;
  for (const operation of operations) {
    const tableId = getClaimedSeat(operation)?.tableId;
    const isGuestDeletion = operation.collection === 'guests' && operation.type === 'delete';
    if (tableId) targetTableIds.add(tableId);
    const isCommitFull =
      commit.length === MAX_COMMIT_OPERATION_COUNT ||
      targetTableIds.size > MAX_COMMIT_TARGET_TABLE_COUNT ||
      // The rules let one id leave a free event's guest quota per commit.
      (ownerPlan === 'free' && isGuestDeletion && hasGuestDeletion);
    if (isCommitFull) {
      commits.push(commit);
      commit = [];
      targetTableIds = new Set(tableId ? [tableId] : []);
      hasGuestDeletion = false;
    }
    commit.push(operation);
    hasGuestDeletion ||= isGuestDeletion;
  }
  return commit.length > 0 ? [...commits, commit] : commits;
}

/**
 * Returns `operations` as commits that the rules accept in order. When a commit claims a seat
 * whose occupant leaves in a later commit, it unseats that occupant itself.
 */
export function splitOperations(
  operations: RecordOperation[],
  ownerPlan: AccountPlan,
): RecordOperation[][] {
  const claimingCommitBySeatKey = new Map<string, RecordOperation[]>();

  function vacateSeatEarly(operation: RecordOperation): RecordOperation {
    const seat = getVacatedSeat(operation);
    const claimingCommit = seat && claimingCommitBySeatKey.get(getSeatKey(seat));
    if (!claimingCommit || operation.type === 'create') return operation;
    const { id } = operation;
    claimingCommit.push({ type: 'update', collection: 'guests', id, before: seat, after: NO_SEAT });
    return { ...operation, before: { ...operation.before, ...NO_SEAT } } as RecordOperation;
  }

  return groupIntoCommits(sortBy(operations, [getPhase]), ownerPlan).map((groupedOperations) => {
    const commit = groupedOperations.map(vacateSeatEarly);
    for (const seat of commit.map(getClaimedSeat)) {
      if (seat) claimingCommitBySeatKey.set(getSeatKey(seat), commit);
    }
    return commit;
  });
}
