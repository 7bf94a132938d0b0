import { screen } from '@testing-library/react-native';

import { deleteTable, updateTable } from '@/lib/tables/tableEdits';
import { applyRemoteChange } from '@/tests/support/applyRemoteChange';
import { buildGuest, buildSeatingPlan, buildTable, VIEWER_EVENT } from '@/tests/support/builders';
import {
  findNonWorkletGestureCalls,
  performAccessibilityAction,
} from '@/tests/support/planGestures';
import { renderApp, type RenderAppOptions, type RenderedApp } from '@/tests/support/renderApp';
import { buildSeatedGuests, getSeatedNames } from '@/tests/support/seatedGuests';
import { enterText, pressControls } from '@/tests/support/userActions';

const table = buildTable({ seatCount: 4 });
const otherTable = buildTable({ label: '2', number: 2, seatCount: 1, y: 300 });
const seatingPlan = buildSeatingPlan({
  tables: [table, otherTable],
  guests: [
    ...buildSeatedGuests(table, ['Ann', null, null, 'Bo']),
    ...buildSeatedGuests(otherTable, ['Cy']),
    buildGuest({ firstName: 'Zoe' }),
  ],
});

async function renderSheet(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const app = await renderApp({ route: 'Plan', seatingPlan, ...options });
  performAccessibilityAction(/^Table 1,/);
  return app;
}

it('saves every field', async () => {
  const { getSeatingPlan } = await renderSheet();

  await enterText('Name or number', ' Head table ');
  await enterText('Rotation', '37');
  await pressControls('Increase seats', 'Rectangle', /^Seats on one side/, /^Reserved/, 'Save');

  expect(getSeatingPlan().tables[table.id]).toMatchObject({
    label: 'Head table',
    number: null,
    shape: 'rectangle',
    seatCount: 5,
    rotation: 37,
    isOneSided: true,
    isReserved: true,
  });
});

it('rejects an empty label', async () => {
  const { getSeatingPlan } = await renderSheet();

  await enterText('Name or number', ' ');
  await pressControls('Save');

  expect(screen.getByText('Enter a name or a number.')).toBeVisible();
  expect(getSeatingPlan().tables[table.id]?.label).toBe('1');
});

it('shrinks without a question when every guest has a seat', async () => {
  const { getSeatingPlan } = await renderSheet();

  await pressControls('Decrease seats', 'Save');

  expect(getSeatedNames(getSeatingPlan(), table.id)).toEqual(['Ann', 'Bo', null]);
});

it('changes nothing when the overflow question is cancelled', async () => {
  const { getSeatingPlan } = await renderSheet();

  await enterText('Seats', '1');
  await pressControls('Save', 'Cancel');

  expect(getSeatedNames(getSeatingPlan(), table.id)).toEqual(['Ann', null, null, 'Bo']);
});

it('asks before discarding an unsaved shift', async () => {
  await renderSheet();

  await pressControls('Shift guests clockwise', 'Close');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

it('unseats the selected guest', async () => {
  const { getSeatingPlan } = await renderSheet();

  await pressControls('Seat 1, Ann Lind', 'Unseat', 'Save');

  expect(getSeatedNames(getSeatingPlan(), table.id)).toEqual([null, null, null, 'Bo']);
});

it('keeps the draft while a guest is chosen for an added seat', async () => {
  const { getSeatingPlan } = await renderSheet();

  await pressControls('Increase seats', 'Seat 5, free', /^Zoe Lind, /, 'Save');

  expect(getSeatedNames(getSeatingPlan(), table.id)).toEqual(['Ann', null, null, 'Bo', 'Zoe']);
});

it('duplicates the table with its unsaved fields', async () => {
  const { getSeatingPlan } = await renderSheet();

  await pressControls('Oval', /^Duplicate/);

  expect(Object.values(getSeatingPlan().tables)).toContainEqual(
    expect.objectContaining({ label: '3', shape: 'oval', seatCount: 4 }),
  );
});

it('clears the table', async () => {
  const { getSeatingPlan } = await renderSheet();

  await pressControls(/^Clear table/);

  expect(getSeatedNames(getSeatingPlan(), table.id)).toEqual([null, null, null, null]);
});

it('names the overflow before a swap with a smaller table', async () => {
  await renderSheet();

  await pressControls(/^Swap guests/, /^Table 2,/);

  expect(screen.getByText(/Bo Lind will go back to unseated/)).toBeVisible();
});

it('swaps guests with a smaller table', async () => {
  const { getSeatingPlan } = await renderSheet();

  await pressControls(/^Swap guests/, /^Table 2,/, 'Unseat and swap');

  expect(getSeatedNames(getSeatingPlan(), table.id)).toEqual(['Cy', null, null, null]);
  expect(getSeatedNames(getSeatingPlan(), otherTable.id)).toEqual(['Ann']);
});

it('has no unsaved changes after a cancelled swap saved the draft', async () => {
  await renderSheet();

  await pressControls('Oval', /^Swap guests,/, /^Table 2,/, 'Cancel', 'Close');

  expect(screen.queryByLabelText('Save')).toBeNull();
});

it('calls only worklets from its drag gestures', async () => {
  await renderSheet();

  expect(findNonWorkletGestureCalls()).toEqual([]);
});

it('merges a remote edit to another field', async () => {
  const app = await renderSheet();
  await enterText('Name or number', 'Family');

  await applyRemoteChange(app, updateTable(seatingPlan, table.id, { seatCount: 6 }));
  await pressControls('Save');

  expect(app.getSeatingPlan().tables[table.id]).toMatchObject({ label: 'Family', seatCount: 6 });
});

it('closes the guest picker when a remote edit removes its seat', async () => {
  const app = await renderSheet();
  await pressControls('Seat 3, free');

  await applyRemoteChange(app, updateTable(seatingPlan, table.id, { seatCount: 2 }));

  expect(screen.queryByText('Who sits here?')).toBeNull();
});

it('reports a remote deletion', async () => {
  const app = await renderSheet();

  await applyRemoteChange(app, deleteTable(seatingPlan, table.id));

  expect(screen.getByText('No longer on the plan')).toBeVisible();
});

it('shows a viewer the close-up without edit controls', async () => {
  await renderSheet({ event: VIEWER_EVENT });

  await pressControls('Seat 1, Ann Lind');

  expect(screen.getByText('Ann Lind')).toBeVisible();
  expect(screen.queryByLabelText(/^(Save|Delete table|Unseat|Seats|Seat 2, free)$/)).toBeNull();
});
