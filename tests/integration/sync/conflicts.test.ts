import { deleteGuests, setRsvpStatus, updateGuest } from '@/lib/guests/guestEdits';
import { assignSeat, NO_SEAT } from '@/lib/seating/seatMoves';
import { deleteTable, updateTable } from '@/lib/tables/tableEdits';
import { selectLatestExport } from '@/store/selectors/plans';
import { stepHistory } from '@/store/thunks/planEdits';
import { estimateServerTime } from '@/store/thunks/queueChanges';
import { recordExport } from '@/store/thunks/recordExport';
import { FREE_SEAT, SMALL_PLAN } from '@/tests/support/changes';
import { waitUntil } from '@/tests/support/waitUntil';
import type { Change } from '@/types/change';
import type { SeatingPlan } from '@/types/seatingPlan';

import {
  type EmulatorDevice,
  launchDevice,
  openSharedEvent,
  stopDevices,
  syncDevices,
} from './support/devices';

const HOUR_MS = 3_600_000;

let owner: EmulatorDevice;
let collaborator: EmulatorDevice;

/** Edits offline, then lets every device's estimate of the server's time pass that moment. */
async function editOffline(
  device: EmulatorDevice,
  buildEdit: (seatingPlan: SeatingPlan) => Change,
): Promise<void> {
  device.setIsOnline(false);
  device.submitEdit(buildEdit);
  const editTime = Date.now();
  await waitUntil(() =>
    [owner, collaborator].every(({ store }) => store.dispatch(estimateServerTime()) > editTime),
  );
}

beforeEach(async () => {
  ({ owner, collaborator } = await openSharedEvent({ seatingPlan: SMALL_PLAN }));
});

afterEach(stopDevices);

describe('seats', () => {
  it('unseats and reports the second guest who is sent to one seat', async () => {
    await editOffline(owner, (plan) => assignSeat(plan, 'cy', FREE_SEAT));
    await editOffline(collaborator, (plan) => assignSeat(plan, 'ann', FREE_SEAT));

    const { guests } = await syncDevices(owner, collaborator);

    expect(guests).toMatchObject({ cy: FREE_SEAT, ann: NO_SEAT });
    expect(collaborator.state.notices).toMatchObject([
      { conflicts: [{ reason: 'seatTaken', id: 'ann' }] },
    ]);
  });

  it('resolves a simultaneous race for one seat without failing a change', async () => {
    owner.submitEdit((plan) => assignSeat(plan, 'cy', FREE_SEAT));
    collaborator.submitEdit((plan) => assignSeat(plan, 'di', FREE_SEAT));

    await syncDevices(owner, collaborator);

    expect([...owner.state.notices, ...collaborator.state.notices]).toMatchObject([
      { conflicts: [{ reason: 'seatTaken' }] },
    ]);
  });

  it.each([
    ['deletion', (plan: SeatingPlan) => deleteTable(plan, 'table-2')],
    ['shrink', (plan: SeatingPlan) => updateTable(plan, 'table-2', { seatCount: 2 })],
  ])('unseats a guest who was seated before a table’s %s is replayed', async (_name, buildEdit) => {
    await editOffline(owner, buildEdit);
    await editOffline(collaborator, (plan) => assignSeat(plan, 'cy', FREE_SEAT));

    expect((await syncDevices(collaborator, owner)).guests.cy).toMatchObject(NO_SEAT);
  });

  it('keeps the new seat of a guest who left a table before its deletion', async () => {
    await editOffline(collaborator, (plan) => assignSeat(plan, 'ann', FREE_SEAT));
    await editOffline(owner, (plan) => deleteTable(plan, 'table-1'));

    const { guests } = await syncDevices(collaborator, owner);

    expect(guests).toMatchObject({ ann: FREE_SEAT, bo: NO_SEAT });
  });

  it('frees the seat that a guest took before their decline is replayed', async () => {
    await editOffline(owner, (plan) => setRsvpStatus(plan, ['cy'], 'declined'));
    owner.submitEdit((plan) => assignSeat(plan, 'di', FREE_SEAT));
    await editOffline(collaborator, (plan) => assignSeat(plan, 'cy', FREE_SEAT));

    expect((await syncDevices(collaborator, owner)).guests).toMatchObject({
      cy: NO_SEAT,
      di: FREE_SEAT,
    });
  });
});

describe('records', () => {
  it('keeps both a rename and a seat move of one guest', async () => {
    await editOffline(owner, (plan) => updateGuest(plan, 'ann', { firstName: 'Anna' }));
    await editOffline(collaborator, (plan) => assignSeat(plan, 'ann', FREE_SEAT));

    const { guests } = await syncDevices(collaborator, owner);

    expect(guests.ann).toMatchObject({ firstName: 'Anna', ...FREE_SEAT });
  });

  it('lets the later edit of a field overwrite the earlier one', async () => {
    await editOffline(owner, (plan) => updateGuest(plan, 'ann', { notes: 'Earlier' }));
    await editOffline(collaborator, (plan) => updateGuest(plan, 'ann', { notes: 'Later' }));

    expect((await syncDevices(owner, collaborator)).guests.ann?.notes).toBe('Later');
  });

  it('drops and reports an earlier edit from a device whose clock is an hour ahead', async () => {
    const skewedDevice = await launchDevice(owner.account, owner.eventId, HOUR_MS);
    await skewedDevice.openEvent();
    await editOffline(skewedDevice, (plan) => updateGuest(plan, 'ann', { notes: 'Earlier' }));
    await editOffline(collaborator, (plan) => updateGuest(plan, 'ann', { notes: 'Later' }));

    expect((await syncDevices(collaborator, skewedDevice)).guests.ann?.notes).toBe('Later');
    expect(skewedDevice.state.notices).toMatchObject([{ conflicts: [{ reason: 'superseded' }] }]);
  });

  it('does not resurrect a deleted guest for a later edit', async () => {
    await editOffline(owner, (plan) => deleteGuests(plan, ['ann']));
    await editOffline(collaborator, (plan) => assignSeat(plan, 'ann', FREE_SEAT));

    expect((await syncDevices(owner, collaborator)).guests.ann).toBeUndefined();
    expect(collaborator.state.notices).toMatchObject([{ conflicts: [{ reason: 'deleted' }] }]);
  });
});

describe('undo', () => {
  it('keeps an edit that the undoing device had not received', async () => {
    owner.submitEdit((plan) => updateGuest(plan, 'ann', { notes: 'Mine' }));
    await syncDevices(owner, collaborator);
    await editOffline(collaborator, (plan) => updateGuest(plan, 'ann', { notes: 'Theirs' }));
    owner.setIsOnline(false);

    owner.store.dispatch(stepHistory(owner.eventId, 'undo'));

    expect((await syncDevices(collaborator, owner)).guests.ann?.notes).toBe('Theirs');
  });

  it('does not overwrite a guest whom another member restored first', async () => {
    await editOffline(owner, (plan) => deleteGuests(plan, ['cy']));
    await editOffline(collaborator, (plan) => deleteGuests(plan, ['cy']));
    await syncDevices(owner, collaborator);
    owner.setIsOnline(false);

    owner.store.dispatch(stepHistory(owner.eventId, 'undo'));
    collaborator.store.dispatch(stepHistory(owner.eventId, 'undo'));
    collaborator.submitEdit((plan) => assignSeat(plan, 'cy', FREE_SEAT));

    expect((await syncDevices(collaborator, owner)).guests.cy).toMatchObject(FREE_SEAT);
  });
});

describe('exports', () => {
  it('keeps a user’s later export when an earlier one arrives from their other device', async () => {
    const { account, eventId } = owner;
    const secondDevice = await launchDevice(account, eventId);
    await secondDevice.openEvent();
    secondDevice.setIsOnline(false);
    secondDevice.store.dispatch(recordExport(eventId, 'Earlier'));
    await editOffline(owner, (plan) => assignSeat(plan, 'cy', FREE_SEAT));
    owner.store.dispatch(recordExport(eventId, 'Later'));

    await syncDevices(owner, secondDevice);

    expect(selectLatestExport(secondDevice.state, eventId)?.content).toBe('Later');
  });
});
