import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { TEST_USER_ID } from '@/tests/support/builders';
import { createMockStorage, type MockStorage } from '@/tests/support/mocks/storage';
import { createMockServices } from '@/tests/support/mockServices';
import { pressButton } from '@/tests/support/userActions';

import { PlatformProviders } from './PlatformProviders';
import { StoreProvider } from './StoreProvider';

function renderProvider(storage: MockStorage): void {
  render(
    <PlatformProviders services={createMockServices({ storage })}>
      <StoreProvider>
        <Text>The app</Text>
      </StoreProvider>
    </PlatformProviders>,
  );
}

describe('StoreProvider with unreadable storage', () => {
  it('opens the app when a retry succeeds', async () => {
    const storage = createMockStorage();
    const getItem = jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('disk I/O error'));
    renderProvider(storage);
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    getItem.mockRestore();

    fireEvent.press(retryButton);

    expect(await screen.findByText('The app')).toBeOnTheScreen();
  });

  it('opens the app after a confirmed reset', async () => {
    const storage = createMockStorage();
    await storage.setItem(`sitwell/users/${TEST_USER_ID}/manifest`, 'not JSON');
    renderProvider(storage);

    await pressButton('Start afresh');
    await pressButton('Download again');

    expect(await screen.findByText('The app')).toBeOnTheScreen();
  });
});
