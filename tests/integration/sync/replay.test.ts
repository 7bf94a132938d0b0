import { randomUUID } from 'node:crypto';

import { signOut } from 'firebase/auth';

import { writeEvent } from '@/dev/seed/writeEvent';
import { applyChange } from '@/lib/changes/applyChange';
import { createGuest, setRsvpStatus, updateGuest } from '@/lib/guests/guestEdits';
import { assignSeat, moveGuestsToTable, shiftGuests } from '@/lib/seating/seatMoves';
import { addTables } from '@/lib/tables/tableEdits';
import { selectEvent } from '@/store/selectors/events';
import { selectEventSummary, selectLatestExport } from '@/store/selectors/plans';
import { createEvent, updateEvent } from '@/store/thunks/eventEdits';
import { fetchEventSummary } from '@/store/thunks/fetchEventSummary';
import { queueChanges } from '@/store/thunks/queueChanges';
import { recordExport } from '@/store/thunks/recordExport';
import { createAccount } from '@/tests/support/accounts';
import {
  buildAddGuestsChange,
  buildFullPlan,
  buildRotateTablesChange,
  FREE_SEAT,
  SMALL_PLAN,
} from '@/tests/support/changes';
import { waitUntil } from '@/tests/support/waitUntil';
import type { PendingChange } from '@/types/pendingChange';

import { launchDevice, openSharedEvent, stopDevices, syncDevices } from './support/devices';

const BO_SEAT = { tableId: 'table-1', seatIndex: 1 };
const DETAILS = { name: 'Gala', date: '2027-06-12', venueNote: null };

afterEach(stopDevices);

describe('replay', () => {
  it('shows one plan from the edit until its confirmation', async () => {
    const { owner, collaborator } = await openSharedEvent({ seatingPlan: SMALL_PLAN });
    owner.setIsOnline(false);
    for (const guestId of ['ann', 'bo', 'cy', 'di', 'ann', 'bo', 'cy', 'di']) {
      owner.submitEdit((plan) => assignSeat(plan, guestId, FREE_SEAT));
    }
    const shownPlans = new Set([owner.seatingPlan]);
    owner.store.subscribe(() => shownPlans.add(owner.seatingPlan));

    await syncDevices(owner, collaborator);

    expect(shownPlans.size).toBe(1);
  });

  it('keeps the stored plan and the queue through an offline restart', async () => {
    const { owner } = await openSharedEvent({ seatingPlan: SMALL_PLAN });
    owner.setIsOnline(false);
    owner.submitEdit((plan) => assignSeat(plan, 'cy', FREE_SEAT));
    const expectedPlan = owner.seatingPlan;
    await owner.sessionManager.flushStorage();

    await owner.restartApp();
    // The SDK handles calls in order, so the listeners' empty cached snapshots precede this result.
    await owner.store.dispatch(fetchEventSummary(owner.eventId));

    expect(owner.seatingPlan).toEqual(expectedPlan);
    expect((await syncDevices(owner)).guests.cy).toMatchObject(FREE_SEAT);
  });

  it('does not apply a change again when its acknowledgement was lost', async () => {
    const { owner, collaborator } = await openSharedEvent({ seatingPlan: SMALL_PLAN });
    owner.setIsOnline(false);
    owner.submitEdit((plan) => assignSeat(plan, 'ann', BO_SEAT));
    const swap = owner.state.pendingChanges[0] as PendingChange;
    await owner.database.sendChange(owner.account.id, swap);
    await syncDevices(collaborator);
    collaborator.submitEdit((plan) => assignSeat(plan, 'bo', BO_SEAT));
    await collaborator.drainQueue();

    await owner.database.sendChange(owner.account.id, swap);

    expect((await syncDevices(owner, collaborator)).guests.bo).toMatchObject(BO_SEAT);
  });

  it('reports a conflict whose acknowledgement was lost', async () => {
    const { owner, collaborator } = await openSharedEvent({ seatingPlan: SMALL_PLAN });
    owner.setIsOnline(false);
    owner.submitEdit((plan) => assignSeat(plan, 'cy', FREE_SEAT));
    collaborator.submitEdit((plan) => assignSeat(plan, 'di', FREE_SEAT));
    await collaborator.drainQueue();
    await owner.database.sendChange(
      owner.account.id,
      owner.state.pendingChanges[0] as PendingChange,
    );

    await owner.restartApp();
    await owner.drainQueue();

    expect(owner.state.notices).toMatchObject([{ conflicts: [{ reason: 'seatTaken', id: 'cy' }] }]);
  });

  it('sends new changes from storage that was restored from a backup', async () => {
    const { owner } = await openSharedEvent({ seatingPlan: SMALL_PLAN });
    await owner.sessionManager.flushStorage();
    const backup = owner.storage.clone();
    owner.submitEdit((plan) => updateGuest(plan, 'ann', { notes: 'Before the restore' }));
    await owner.drainQueue();

    await owner.restartApp(backup);
    owner.submitEdit((plan) => updateGuest(plan, 'bo', { notes: 'After the restore' }));

    expect((await syncDevices(owner)).guests).toMatchObject({
      ann: { notes: 'Before the restore' },
      bo: { notes: 'After the restore' },
    });
  });

  it('reverts a change that the rules reject, and sends the next one', async () => {
    const { owner } = await openSharedEvent({ seatingPlan: SMALL_PLAN });

    owner.submitEdit((plan) => updateGuest(plan, 'ann', { firstName: 'A'.repeat(61) }));
    owner.submitEdit((plan) => assignSeat(plan, 'ann', FREE_SEAT));

    expect((await syncDevices(owner)).guests.ann).toMatchObject({ firstName: 'Ann', ...FREE_SEAT });
    expect(owner.state.pendingChanges).toMatchObject([{ failureReason: 'rejected' }]);
  });

  it('keeps a change queued when it is denied for missing credentials', async () => {
    const { owner } = await openSharedEvent({ seatingPlan: SMALL_PLAN });
    await signOut(owner.client.auth);

    owner.submitEdit((plan) => assignSeat(plan, 'cy', FREE_SEAT));
    await waitUntil(() => owner.state.session.isServerUnreachable);

    expect(owner.state.pendingChanges).toMatchObject([{ status: 'queued' }]);
  });

  it('sends an event that was created, edited and filled offline', async () => {
    const owner = await launchDevice(await createAccount({ plan: 'free' }), randomUUID());
    owner.setIsOnline(false);
    owner.store.dispatch(createEvent(owner.eventId, DETAILS));
    await owner.openEvent();
    owner.store.dispatch(updateEvent(owner.eventId, { ...DETAILS, name: 'Harbor Gala' }));
    owner.submitEdit((plan) => addTables(plan, [{}], () => 'table-2'));
    owner.submitEdit((plan) => createGuest(plan, 'eve', { firstName: 'Eve' }));
    owner.submitEdit((plan) => assignSeat(plan, 'eve', FREE_SEAT));
    const shownNames = new Set<string | undefined>();
    owner.store.subscribe(() => shownNames.add(selectEvent(owner.state, owner.eventId)?.name));

    const serverPlan = await syncDevices(owner);

    expect(serverPlan.guests.eve).toMatchObject(FREE_SEAT);
    expect([...shownNames]).toEqual(['Harbor Gala']);
  });

  it('sends a new display name', async () => {
    const device = await launchDevice(await createAccount(), '');

    device.store.dispatch(
      queueChanges('Rename', [{ type: 'renameUser', eventId: null, displayName: 'Jonas' }]),
    );
    await device.drainQueue();

    expect(device.state.account.profile?.displayName).toBe('Jonas');
  });

  it('shares the newest export snapshot with other members', async () => {
    const { eventId, owner, collaborator } = await openSharedEvent({ seatingPlan: SMALL_PLAN });

    collaborator.store.dispatch(recordExport(eventId, 'exported seating'));
    await waitUntil(() => selectLatestExport(owner.state, eventId));

    expect(selectLatestExport(owner.state, eventId)?.content).toBe('exported seating');
  });
});

describe('large changes', () => {
  it('resumes an import after a restart', async () => {
    const { owner } = await openSharedEvent({});
    owner.submitEdit(() => buildAddGuestsChange(400));
    await waitUntil(() => owner.state.pendingChanges.length < 3);

    await owner.restartApp();

    expect(Object.keys((await syncDevices(owner)).guests)).toHaveLength(400);
  });

  it('rotates the guests of 25 full tables without a seat conflict', async () => {
    const { owner } = await openSharedEvent({ seatingPlan: buildFullPlan(25, 2) });

    owner.submitEdit(buildRotateTablesChange);
    const expectedPlan = owner.seatingPlan;

    expect(await syncDevices(owner)).toEqual(expectedPlan);
    expect(owner.state.notices).toEqual([]);
  });

  it('moves 30 guests from 30 tables, then rotates them, in one commit each', async () => {
    const { owner } = await openSharedEvent({ seatingPlan: buildFullPlan(30, 1) });
    owner.submitEdit((plan) => addTables(plan, [{ seatCount: 30 }], () => 'head'));
    owner.submitEdit((plan) => moveGuestsToTable(plan, Object.keys(plan.guests), 'head').change);
    owner.submitEdit((plan) => shiftGuests(plan, 'head', 1));
    const expectedPlan = owner.seatingPlan;

    expect(owner.state.pendingChanges).toHaveLength(3);
    expect(await syncDevices(owner)).toEqual(expectedPlan);
  });
});

describe('event summaries', () => {
  it('fetches the same summary that the stored plan yields', async () => {
    const account = await createAccount();
    const seatingPlan = applyChange(SMALL_PLAN, setRsvpStatus(SMALL_PLAN, ['di'], 'declined'));
    const eventId = await writeEvent({ owner: account, seatingPlan });
    const device = await launchDevice(account, eventId);

    await device.store.dispatch(fetchEventSummary(eventId));
    const fetchedSummary = selectEventSummary(device.state, eventId);
    await device.openEvent();

    expect(fetchedSummary).toMatchObject({ guestCount: 4, seatedCount: 2, declinedCount: 1 });
    expect(selectEventSummary(device.state, eventId)).toEqual(fetchedSummary);
  });
});
