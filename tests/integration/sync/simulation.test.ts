import { isEqual, mapValues } from 'es-toolkit';

import {
  getClaimedSeat,
  getRecordKey,
  getResizedSeatCount,
  getVacatedSeat,
} from '@/lib/changes/inspectOperation';
import { countActions } from '@/lib/changes/pendingChanges';
import { buildSeatMaps } from '@/lib/changes/PlanDraft';
import { getGuestSeat } from '@/lib/seating/queries';
import { readServerPlan } from '@/tests/support/readServerPlan';
import type { RecordOperation } from '@/types/change';
import type { Seat, SeatingPlan } from '@/types/seatingPlan';

import { stopDevices, syncDevices } from './support/devices';
import {
  EDIT_COUNT,
  type LoggedChange,
  runSimulation,
  type Simulation,
} from './support/runSimulation';

const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const SIMULATION_TIMEOUT_MS = 900_000;

let simulation: Simulation;
let serverPlan: SeatingPlan;

function isReported({ device, description }: LoggedChange, operation: RecordOperation): boolean {
  return device.state.notices.some(
    (notice) =>
      notice.type === 'conflict' &&
      notice.description === description &&
      notice.conflicts.some(({ id }) => id === operation.id),
  );
}

function removesSeat(operation: RecordOperation, seat: Seat | null): boolean {
  return (
    operation.id === seat?.tableId && (getResizedSeatCount(operation) ?? Infinity) <= seat.seatIndex
  );
}

/** A move out of a seat that `change` removes does not apply to a guest who was moved before. */
function isObsoleteDisplacement(change: LoggedChange, operation: RecordOperation): boolean {
  const seat = operation.type === 'update' ? getVacatedSeat(operation) : null;
  const movesGuest = (other: RecordOperation): boolean =>
    other.id === operation.id && (other.type === 'delete' || 'tableId' in other.after);
  return (
    change.payload.operations.some((other) => removesSeat(other, seat)) &&
    simulation.changes.some(
      (other) =>
        other.firstSentAt <= change.lastAnsweredAt &&
        other !== change &&
        other.payload.operations.some(
          (earlier) => movesGuest(earlier) || removesSeat(earlier, seat),
        ),
    )
  );
}

/** Returns the operations of the other changes that can have been committed after `change`. */
function getLaterOperations(change: LoggedChange): RecordOperation[] {
  return simulation.changes
    .filter((other) => other !== change && other.lastAnsweredAt >= change.firstSentAt)
    .flatMap(({ payload }) => payload.operations);
}

function overwritesField(
  later: RecordOperation,
  operation: RecordOperation,
  name: string,
): boolean {
  const seat = ['tableId', 'seatIndex'].includes(name) ? getClaimedSeat(operation) : null;
  if (getRecordKey(later) !== getRecordKey(operation)) return removesSeat(later, seat);
  if (later.type === 'delete' || name in later.after) return true;
  return seat !== null && later.collection === 'guests' && later.after.rsvpStatus === 'declined';
}

/** Returns the unreported operations that `isExplained` cannot reconcile with the server's plan. */
function findUnexplainedOperations(
  isExplained: (operation: RecordOperation, laterOperations: RecordOperation[]) => boolean,
): RecordOperation[] {
  return simulation.changes.flatMap((change) => {
    const laterOperations = getLaterOperations(change);
    return change.payload.operations.filter(
      (operation) =>
        !isReported(change, operation) &&
        !isObsoleteDisplacement(change, operation) &&
        !isExplained(operation, laterOperations),
    );
  });
}

beforeAll(async () => {
  simulation = await runSimulation(SEED);
  serverPlan = await readServerPlan(simulation.devices[0].eventId);
}, SIMULATION_TIMEOUT_MS);

afterAll(stopDevices);

describe(`four devices after ${EDIT_COUNT} random edits with SIMULATION_SEED=${SEED}`, () => {
  it('have made every edit, with conflicts among them', () => {
    expect(countActions(simulation.changes)).toBe(EDIT_COUNT);
    expect(simulation.devices.flatMap(({ state }) => state.notices)).not.toEqual([]);
  });

  it('have empty queues', () => {
    expect(simulation.devices.flatMap(({ state }) => state.pendingChanges)).toEqual([]);
  });

  it('hold the server’s plan', async () => {
    const expectedPlan = await syncDevices(...simulation.devices);

    for (const { state, eventId } of simulation.devices) {
      expect(state.confirmedPlans[eventId]).toEqual(expectedPlan);
    }
  });

  it('leave every seated guest alone in a seat that exists', () => {
    const seats = Object.values(serverPlan.guests).flatMap((guest) => getGuestSeat(guest) ?? []);
    const validSeatKeys = seats
      .filter(({ tableId, seatIndex }) => seatIndex < (serverPlan.tables[tableId]?.seatCount ?? 0))
      .map(({ tableId, seatIndex }) => `${tableId}/${seatIndex}`);

    expect(new Set(validSeatKeys).size).toBe(seats.length);
  });

  it('leave each table’s seat map equal to its guests’ seats', () => {
    const seatMapByTableId = buildSeatMaps(serverPlan.guests);

    expect(
      mapValues(serverPlan.tables, (table) => Reflect.get(table, 'guestIdBySeatIndex')),
    ).toEqual(mapValues(serverPlan.tables, ({ id }) => seatMapByTableId.get(id) ?? {}));
  });

  it('resurrect no record except by an undo', () => {
    const resurrectedOperations = findUnexplainedOperations(
      ({ type, collection, id }, laterOperations) =>
        type !== 'delete' ||
        !(id in serverPlan[collection]) ||
        laterOperations.some((later) => later.type === 'create' && later.id === id),
    );

    expect(resurrectedOperations).toEqual([]);
  });

  it('have every written field applied, superseded by a later edit, or reported', () => {
    const lostOperations = findUnexplainedOperations((operation, laterOperations) => {
      if (operation.type === 'delete') return true;
      const record = serverPlan[operation.collection][operation.id] ?? {};
      return Object.entries(operation.after).every(
        ([name, value]) =>
          isEqual(Reflect.get(record, name), value) ||
          laterOperations.some((later) => overwritesField(later, operation, name)),
      );
    });

    expect(lostOperations).toEqual([]);
  });
});
