import { screen } from '@testing-library/react-native';

import { VIEWER_EVENT } from '@/tests/support/builders';
import { buildKeepApartPlan } from '@/tests/support/constraintPlan';
import { renderApp } from '@/tests/support/renderApp';
import { pressButton } from '@/tests/support/userActions';

describe('ConstraintsScreen', () => {
  const seatingPlan = buildKeepApartPlan('table-1');

  it('marks a broken constraint', async () => {
    await renderApp({ route: 'Constraints', seatingPlan });

    expect(screen.getByText('Keep apart · Broken on the plan')).toBeOnTheScreen();
  });

  it('removes a constraint', async () => {
    const { getSeatingPlan } = await renderApp({ route: 'Constraints', seatingPlan });

    await pressButton('Remove rule for Ann Lind and Bo Berg');

    await screen.findByText('No seating rules yet');
    expect(getSeatingPlan().constraints).toEqual({});
  });

  it('adds a constraint on two picked guests', async () => {
    const { getSeatingPlan } = await renderApp({
      route: 'Constraints',
      seatingPlan: { ...seatingPlan, constraints: {} },
    });

    await pressButton('Sit together');
    await pressButton(/^Ann Lind/);
    await pressButton(/^Bo Berg/);

    await screen.findByText('Ann Lind and Bo Berg');
    expect(Object.values(getSeatingPlan().constraints)).toMatchObject([
      { type: 'sameTable', guestIds: ['ann', 'bo'] },
    ]);
  });

  it('shows a viewer no edit control', async () => {
    await renderApp({ route: 'Constraints', seatingPlan, event: VIEWER_EVENT });

    expect(
      screen.queryByRole('button', { name: /Remove rule|Sit together|Keep apart/ }),
    ).toBeNull();
  });
});
