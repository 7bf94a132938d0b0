import { screen } from '@testing-library/react-native';

import { invertChange } from '@/lib/changes/invertChange';
import { unseatGuests } from '@/lib/seating/seatMoves';
import { applyRemoteChange } from '@/tests/support/applyRemoteChange';
import { buildKeepApartPlan } from '@/tests/support/constraintPlan';
import { renderApp } from '@/tests/support/renderApp';
import { pressButton } from '@/tests/support/userActions';

it('does not reopen its sheet when another member resolves and then breaks a constraint', async () => {
  const seatingPlan = buildKeepApartPlan('table-1');
  const resolution = unseatGuests(seatingPlan, ['bo']);
  const app = await renderApp({ route: 'Plan', seatingPlan });
  await pressButton('Show 1 broken rule');

  await applyRemoteChange(app, resolution);
  await applyRemoteChange(app, invertChange(resolution));

  expect(screen.queryByText('Seating to check')).toBeNull();
});
