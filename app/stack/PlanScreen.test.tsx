import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import {
  buildConstraint,
  buildGuest,
  buildSeatingPlan,
  buildTable,
  VIEWER_EVENT,
} from '@/tests/support/builders';
import { buildOneTablePlan, buildThreeTablePlan } from '@/tests/support/planFixtures';
import { performAccessibilityAction } from '@/tests/support/planGestures';
import { renderApp } from '@/tests/support/renderApp';

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

afterEach(() => jest.restoreAllMocks());

it('leads from the first step to the second when a table is added', async () => {
  await renderApp({ route: 'Plan' });
  expect(screen.getByText('Your plan in three steps')).toBeVisible();

  fireEvent.press(getButton('Table'));

  expect(await screen.findByRole('button', { name: 'Import guests' })).toBeVisible();
});

it('offers to add tables when guests outnumber seats', async () => {
  const seatingPlan = buildSeatingPlan({
    tables: [buildTable({ seatCount: 1 })],
    guests: [buildGuest(), buildGuest(), buildGuest()],
  });

  await renderApp({ route: 'Plan', seatingPlan });

  expect(screen.getByText('2 more guests than seats')).toBeVisible();
  expect(getButton('Add tables')).toBeVisible();
});

it('shows a viewer no edit control', async () => {
  await renderApp({ route: 'Plan', seatingPlan: buildOneTablePlan(), event: VIEWER_EVENT });

  expect(screen.getByText('3 of 7 seated View only')).toBeVisible();
  expect(
    screen.queryByRole('button', { name: /^(Undo|Redo|Table|Add many|Auto-seat)$/ }),
  ).toBeNull();
});

it('seats a party with screen-reader actions', async () => {
  await renderApp({ route: 'Plan', seatingPlan: buildThreeTablePlan() });

  fireEvent.press(getButton('4 unseated'));
  performAccessibilityAction('Okafor family, 3 guests');
  performAccessibilityAction(/^Table 3/);

  expect(await screen.findByLabelText('Table 3, 3 of 8 seats filled')).toBeVisible();
});

it('unseats several guests selected with screen-reader actions', async () => {
  await renderApp({ route: 'Plan', seatingPlan: buildOneTablePlan() });

  performAccessibilityAction(/^Seat 1 at Table 1/, 'secondary');
  performAccessibilityAction(/^Seat 2 at Table 1/);
  fireEvent.press(getButton('Unseat'));

  expect(await screen.findByLabelText('Table 1, 1 of 8 seats filled')).toBeVisible();
});

it('marks a table where the selected guest would violate a constraint', async () => {
  const table = buildTable();
  const guests = [buildGuest({ tableId: table.id, seatIndex: 0 }), buildGuest({ firstName: 'Bo' })];
  const constraint = buildConstraint({
    type: 'differentTable',
    guestIds: guests.map(({ id }) => id),
  });
  const seatingPlan = buildSeatingPlan({ tables: [table], guests, constraints: [constraint] });
  await renderApp({ route: 'Plan', seatingPlan });

  fireEvent.press(getButton('1 unseated'));
  performAccessibilityAction('Bo Lind');

  expect(getButton('Table 1, 1 of 8 seats filled, breaks a seating rule')).toBeVisible();
});

it('clears the selection, then closes the drawer, on the Android back button', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const pressBackButton = () =>
    act(async () => (addEventListener.mock.lastCall?.[1] as () => void)());
  await renderApp({ route: 'Plan', seatingPlan: buildOneTablePlan() });
  fireEvent.press(getButton('4 unseated'));
  performAccessibilityAction('Ivan Kole');

  await pressBackButton();
  expect(screen.queryByText('1 selected')).toBeNull();
  expect(screen.getByTestId('guest-drawer')).toBeVisible();

  await pressBackButton();
  expect(screen.queryByTestId('guest-drawer')).toBeNull();
});
