import { delay } from 'es-toolkit';

import { writeEvent } from '@/dev/seed/writeEvent';
import { applyChange } from '@/lib/changes/applyChange';
import { isPlanChange } from '@/lib/changes/pendingChanges';
import { clearTable } from '@/lib/seating/seatMoves';
import { selectQueuedChanges } from '@/store/selectors/queue';
import { stepHistory } from '@/store/thunks/planEdits';
import { createAccount } from '@/tests/support/accounts';
import { buildFullPlan } from '@/tests/support/changes';
import { waitUntil } from '@/tests/support/waitUntil';
import type { PendingChange, PlanPayload } from '@/types/pendingChange';

import { type EmulatorDevice, launchDevice } from './devices';
import { buildRandomEdit, createIndexPicker, type PickIndex } from './randomEdits';

/** A change, and the interval in which the server can have committed it. */
export interface LoggedChange extends PendingChange<PlanPayload> {
  device: EmulatorDevice;
  firstSentAt: number;
  lastAnsweredAt: number;
}

export interface Simulation {
  devices: [EmulatorDevice, ...EmulatorDevice[]];
  changes: LoggedChange[];
}

export const EDIT_COUNT = 500;

const HOUR_MS = 3_600_000;
const DRAIN_TIMEOUT_MS = 300_000;
/** An online device pauses at this queue length, so that edits interleave with commits. */
const MAX_ONLINE_QUEUE_LENGTH = 4;

/** Logs each send of `device`, and loses one acknowledgement in 20. */
function interceptSends(
  { database }: EmulatorDevice,
  changeById: Map<string, LoggedChange>,
  pickIndex: PickIndex,
): void {
  const { sendChange } = database;
  database.sendChange = async (userId, change) => {
    const loggedChange = changeById.get(change.id) as LoggedChange;
    loggedChange.firstSentAt ||= Date.now();
    const result = await sendChange(userId, change).finally(() => {
      loggedChange.lastAnsweredAt = Date.now();
    });
    if (pickIndex(20) === 0) throw new Error(`Acknowledgement of ${change.id} lost`);
    return result;
  };
}

async function injectFault(device: EmulatorDevice, pickIndex: PickIndex): Promise<void> {
  const randomPercent = pickIndex(100);
  if (randomPercent < 6) device.setIsOnline(false);
  else if (randomPercent < 22) device.setIsOnline(true);
  else if (randomPercent < 25) await device.restartApp();
}

/** Returns the changes that a random edit, undo or redo queued; none when it had no effect. */
function submitRandomEdit(
  device: EmulatorDevice,
  description: string,
  pickIndex: PickIndex,
): PendingChange<PlanPayload>[] {
  const previousCount = device.state.pendingChanges.length;
  const randomPercent = pickIndex(100);
  if (randomPercent < 16) {
    device.store.dispatch(stepHistory(device.eventId, randomPercent < 10 ? 'undo' : 'redo'));
  } else {
    device.submitEdit((plan) => ({ ...buildRandomEdit(plan, pickIndex), description }));
  }
  return device.state.pendingChanges.slice(previousCount).filter(isPlanChange);
}

/** Has four devices of three users edit one event through faults, then drains their queues. */
export async function runSimulation(seed: number): Promise<Simulation> {
  const [owner, ...collaborators] = await Promise.all([
    createAccount(),
    createAccount(),
    createAccount(),
  ]);
  const fullPlan = buildFullPlan(6, 5);
  const seatingPlan = applyChange(fullPlan, clearTable(fullPlan, 'table-0'));
  const eventId = await writeEvent({ owner, collaborators, seatingPlan });
  const devices = await Promise.all([
    launchDevice(owner, eventId),
    launchDevice(owner, eventId, HOUR_MS),
    launchDevice(collaborators[0], eventId, -HOUR_MS),
    launchDevice(collaborators[1], eventId, 48 * HOUR_MS),
  ]);
  const changeById = new Map<string, LoggedChange>();
  for (const [index, device] of devices.entries()) {
    interceptSends(device, changeById, createIndexPicker(seed + index + 1));
    await device.openEvent();
    await device.sessionManager.flushStorage();
  }

  const pickIndex = createIndexPicker(seed);
  for (let editCount = 0; editCount < EDIT_COUNT;) {
    const device = devices[pickIndex(devices.length)] as EmulatorDevice;
    await injectFault(device, pickIndex);
    const changes = submitRandomEdit(device, `Edit ${editCount}`, pickIndex);
    for (const change of changes) {
      changeById.set(change.id, { ...change, device, firstSentAt: 0, lastAnsweredAt: 0 });
    }
    if (changes.length > 0) editCount += 1;
    await delay(1);
    await waitUntil(
      () =>
        !device.state.session.isOnline ||
        selectQueuedChanges(device.state).length < MAX_ONLINE_QUEUE_LENGTH,
      DRAIN_TIMEOUT_MS,
    );
  }

  await Promise.all(devices.map((device) => device.drainQueue(DRAIN_TIMEOUT_MS)));
  return { devices, changes: [...changeById.values()] };
}
