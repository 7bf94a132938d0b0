import { act, screen } from '@testing-library/react-native';

import type { PurchaseOutcome } from '@/services/interfaces/entitlements';
import { buildUserProfile } from '@/tests/support/builders';
import { renderApp } from '@/tests/support/renderApp';
import { pressButton } from '@/tests/support/userActions';

async function renderScreen() {
  const { database, services } = await renderApp({ route: 'Upgrade', profile: { plan: 'free' } });
  return { database, entitlements: jest.mocked(services.entitlements) };
}

it.each<[PurchaseOutcome, string]>([
  ['accepted', 'Your upgrade is on its way'],
  ['cancelled', 'Purchase cancelled'],
  ['unavailable', 'Store billing isn’t available'],
])('reports the purchase outcome %s', async (outcome, expectedTitle) => {
  const { entitlements } = await renderScreen();
  entitlements.purchase.mockResolvedValue(outcome);

  await pressButton('Upgrade to Pro');

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('reports a failed purchase', async () => {
  const { entitlements } = await renderScreen();
  entitlements.purchase.mockRejectedValue(new Error('test'));

  await pressButton('Upgrade to Pro');

  expect(screen.getByText('The purchase didn’t go through')).toBeOnTheScreen();
});

it('starts no purchase when the server already records Pro', async () => {
  const { entitlements } = await renderScreen();
  entitlements.getPlan.mockResolvedValue('pro');

  await pressButton('Upgrade to Pro');

  expect(entitlements.purchase).not.toHaveBeenCalled();
});

it('reports when there is nothing to restore', async () => {
  await renderScreen();

  await pressButton('Restore purchase');

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

it('shows success once the server records Pro', async () => {
  const { database } = await renderScreen();

  await act(async () => database.updateServerState({ profile: buildUserProfile({ plan: 'pro' }) }));

  expect(screen.getByText('You’re on Pro')).toBeOnTheScreen();
});
