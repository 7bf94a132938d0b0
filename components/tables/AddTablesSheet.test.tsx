import { screen } from '@testing-library/react-native';

import { getSortedTables } from '@/lib/seating/queries';
import { buildParty } from '@/tests/support/autoSeat';
import { buildSeatingPlan } from '@/tests/support/builders';
import { renderApp } from '@/tests/support/renderApp';
import { doublePressButton, enterText, pressControls } from '@/tests/support/userActions';

it('summarizes the tables as the fields change', async () => {
  await renderApp({ route: 'Plan' });

  await pressControls('Add many', '15 tables', 'Increase seats per table');

  expect(screen.getByText('Tables 1–15 · 135 seats')).toBeVisible();
});

it('adds tables with the chosen style and first number', async () => {
  const { getSeatingPlan } = await renderApp({ route: 'Plan' });
  await pressControls('Add many', 'Rectangle', /^Seats on one side/);

  await enterText('Tables', '2');
  await enterText('First table number', '21');
  await pressControls('Add 2 tables');

  expect(getSortedTables(getSeatingPlan())).toMatchObject([
    { label: '21', shape: 'rectangle', isOneSided: true },
    { label: '22', shape: 'rectangle', isOneSided: true },
  ]);
});

it('adds the tables once on a double tap', async () => {
  const { getSeatingPlan } = await renderApp({ route: 'Plan' });
  await pressControls('Add many', '5 tables');

  await doublePressButton('Add 5 tables');

  expect(getSortedTables(getSeatingPlan())).toHaveLength(5);
});

describe('with 60 guests and no tables', () => {
  beforeEach(async () => {
    const seatingPlan = buildSeatingPlan({ guests: buildParty('Choir', 60) });
    await renderApp({ route: 'Plan', seatingPlan });
    await pressControls('Add many');
  });

  it('recalculates the suggested table count when the seats per table change', async () => {
    await enterText('Seats per table', '10');

    expect(screen.getByText('Tables 1–6 · 60 seats')).toBeVisible();
  });

  it('keeps an edited table count and reports its shortfall', async () => {
    await pressControls('5 tables');

    await enterText('Seats per table', '10');

    expect(screen.getByText('Tables 1–5 · 50 seats · 10 more needed')).toBeVisible();
  });
});
