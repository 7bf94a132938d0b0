import { NO_SEAT } from '@/lib/seating/seatMoves';
import { sortByKey } from '@/lib/text/compareText';
import type { AccountPlan } from '@/types/account';
import type { RecordOperation } from '@/types/change';

import { getClaimedSeat, getSeatKey, getVacatedSeat, isGuestDeletion } from './inspectOperation';

/** Operations that share a commit: those on one guest and their guestTags, or any other one. */
interface OperationUnit {
  operations: RecordOperation[];
  phase: number;
  targetTableId?: string;
}

/** A commit with this many operations takes no further unit. */
const COMMIT_OPERATION_COUNT = 150;

/** The rules look up each table at which a commit seats a guest, and get 20 lookups a commit. */
const MAX_COMMIT_TARGET_TABLE_COUNT = 10;

/** Tables and tags are added in phase 0 and removed in phase 2, so that phase 1 can refer to them. */
function getPhase(operation: RecordOperation): number {
  if (operation.collection === 'guests' || operation.collection === 'guestTags') return 1;
  if (operation.collection === 'constraints' || operation.type === 'delete') return 2;
  if (operation.collection !== 'tables' || operation.type === 'create') return 0;
  return (operation.after.seatCount ?? 0) < (operation.before.seatCount ?? 0) ? 2 : 0;
}

/** Returns the id of a guestTag's guest, and the id of any other record. */
function getUnitId(operation: RecordOperation): string {
  if (operation.collection !== 'guestTags') return operation.id;
  return (operation.type === 'delete' ? operation.before : operation.after).guestId ?? operation.id;
}

/** Returns the units by phase and then by target table, which minimizes the number of commits. */
function groupIntoUnits(operations: RecordOperation[]): OperationUnit[] {
  const unitById = new Map<string, OperationUnit>();
  for (const operation of operations) {
    const id = getUnitId(operation);
    const unit = unitById.get(id) ?? { operations: [], phase: getPhase(operation) };
    unit.operations.push(operation);
    unit.targetTableId ??= getClaimedSeat(operation)?.tableId;
    unitById.set(id, unit);
  }
  return sortByKey(
    [...unitById.values()],
    ({ phase, targetTableId = '' }) => `${phase}${targetTableId}`,
  );
}

function groupIntoCommits(units: OperationUnit[], ownerPlan: AccountPlan): RecordOperation[][] {
  const commits: RecordOperation[][] = [];
  let commit: RecordOperation[] = [];
  let targetTableIds = new Set<string>();
  let hasGuestDeletion = false;
  for (const { operations, targetTableId } of units) {
    const deletesGuest = operations.some(isGuestDeletion);
    if (targetTableId) targetTableIds.add(targetTableId);
    const isCommitFull =
      commit.length >= COMMIT_OPERATION_COUNT ||
      targetTableIds.size > MAX_COMMIT_TARGET_TABLE_COUNT ||
      // The rules let one id leave a free event's guest quota per commit.
      (ownerPlan === 'free' && deletesGuest && hasGuestDeletion);
    if (isCommitFull) {
      commits.push(commit);
      commit = [];
      targetTableIds = new Set(targetTableId ? [targetTableId] : []);
      hasGuestDeletion = false;
    }
    commit.push(...operations);
    hasGuestDeletion ||= deletesGuest;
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

  return groupIntoCommits(groupIntoUnits(operations), ownerPlan).map((groupedOperations) => {
    const commit = groupedOperations.map(vacateSeatEarly);
    for (const seat of commit.map(getClaimedSeat)) {
      if (seat) claimingCommitBySeatKey.set(getSeatKey(seat), commit);
    }
    return commit;
  });
}
