import { fireEvent, screen } from '@testing-library/react-native';
import { mapValues } from 'es-toolkit';

import { applyChange } from '@/lib/changes/applyChange';
import { serializeExportedPlan } from '@/lib/dayOf/exportedPlan';
import { assignSeat } from '@/lib/seating/seatMoves';
import { buildGuest, buildSeatingPlan, buildTable, VIEWER_EVENT } from '@/tests/support/builders';
import { buildSmallPlan } from '@/tests/support/exportFixtures';
import { createMockDocuments } from '@/tests/support/mocks/documents';
import { renderApp, type RenderAppOptions } from '@/tests/support/renderApp';
import { pressButton, pressControl, pressControls } from '@/tests/support/userActions';

const plan = buildSmallPlan();
const MOVED_AFTER_EXPORT = {
  seatingPlan: applyChange(plan, assignSeat(plan, 'ann', { tableId: 'table-3', seatIndex: 0 })),
  latestExport: { exportedAt: 5000, content: serializeExportedPlan(plan) },
};

async function renderDayOfMode(options: RenderAppOptions = {}) {
  const documents = createMockDocuments();
  const app = await renderApp({
    route: 'Plan',
    seatingPlan: plan,
    services: { documents },
    ...options,
  });
  await pressButton('More');
  await pressControl('switch', /^Day-of mode/);
  return { ...app, documents };
}

async function searchForGuest(query: string): Promise<void> {
  await pressButton('Find a guest’s table');
  fireEvent.changeText(await screen.findByLabelText('Guest’s name'), query);
}

describe('DayOfSearch', () => {
  it('answers a search with the table and seat', async () => {
    await renderDayOfMode();

    await searchForGuest('aberg');

    expect(
      screen.getByRole('button', { name: 'Ingrid Åberg, Table 10, Seat 5' }),
    ).toBeOnTheScreen();
  });

  it('checks a guest in from the results', async () => {
    const { getSeatingPlan } = await renderDayOfMode();

    await searchForGuest('ann');
    await pressControl('checkbox', 'Check in Ann Lind');

    await screen.findByText('1 of 7 arrived');
    expect(getSeatingPlan().guests.ann?.isCheckedIn).toBe(true);
  });

  it('checks a whole party in', async () => {
    const guests = mapValues(plan.guests, (guest) => ({ ...guest, party: guest.lastName }));
    await renderDayOfMode({ seatingPlan: { ...plan, guests } });

    await searchForGuest('lind');
    await pressButton('Check in all 2');

    expect(await screen.findByText('2 of 7 arrived')).toBeOnTheScreen();
  });

  it('hides arrived guests when filtered', async () => {
    await renderDayOfMode();

    await searchForGuest('');
    await pressControl('checkbox', 'Check in Ann Lind');
    await pressControl('switch', 'Only those still to arrive');

    expect(screen.queryByText('Ann Lind')).toBeNull();
  });

  it('keeps the filter after a guest’s card is closed', async () => {
    await renderDayOfMode();
    await searchForGuest('');
    await pressControl('switch', 'Only those still to arrive');

    await pressButton(/^Ann Lind/);
    await pressButton('Close');

    expect(screen.getByRole('switch', { name: 'Only those still to arrive' })).toBeChecked();
  });

  it('refuses a walk-in without a first name', async () => {
    await renderDayOfMode();

    await searchForGuest('');
    await pressButton('Walk-in');
    await pressButton('Add and choose a table');

    expect(await screen.findByText('Enter a first name.')).toBeOnTheScreen();
  });

  it('seats a walk-in at a new table when every table is full', async () => {
    const table = buildTable({ seatCount: 1 });
    const guests = [buildGuest({ tableId: table.id, seatIndex: 0 })];
    await renderDayOfMode({ seatingPlan: buildSeatingPlan({ tables: [table], guests }) });
    await searchForGuest('Wren');
    await pressButton('Add a walk-in');
    await pressButton('Add and choose a table');

    await pressControls('Add tables', 'Add 1 table', /^Table 2,/);

    expect(await screen.findByText('Wren seated at Table 2')).toBeOnTheScreen();
  });

  it('shows a viewer no check-in or walk-in control', async () => {
    await renderDayOfMode({ event: VIEWER_EVENT });

    await searchForGuest('ann');

    expect(screen.getByText('Ann Lind')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Check in|walk-in/i)).toBeNull();
  });
});

describe('DayOfActions', () => {
  it('says that nothing has been sent before the first export', async () => {
    await renderDayOfMode();

    await pressButton('Nothing sent yet');

    expect(await screen.findByText('Nothing has been sent yet')).toBeOnTheScreen();
  });

  it('lists the changes since the last export', async () => {
    await renderDayOfMode(MOVED_AFTER_EXPORT);

    await pressButton('1 change');

    expect(await screen.findByText('Ann Lind: Table 2 → Table 3')).toBeOnTheScreen();
  });

  it('keeps the changes when an update fails', async () => {
    const { documents } = await renderDayOfMode(MOVED_AFTER_EXPORT);
    documents.sharePdf.mockRejectedValue(new Error('Disk full'));

    await pressButton('Send update');

    await screen.findByText(/The export didn’t work/);
    expect(screen.getByRole('button', { name: '1 change' })).toBeOnTheScreen();
  });

  it.each([
    ['Catering summary', 'Spring Dinner - Catering summary (update)'],
    ['Spreadsheet', 'Spring Dinner - List by table (update)'],
  ])('sends an update after choosing %s as %s', async (formatName, expectedBaseName) => {
    const { documents } = await renderDayOfMode(MOVED_AFTER_EXPORT);
    await pressButton('1 change');
    await pressButton(/^Change format/);
    await pressControl('radio', formatName);
    await pressButton('Back');
    await pressButton('Close');

    await pressButton('Send update');

    await screen.findByRole('button', { name: 'No changes' });
    expect(documents.sharePdf.mock.lastCall?.[0]).toBe(expectedBaseName);
  });
});
