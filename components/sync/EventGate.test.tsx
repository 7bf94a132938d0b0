import { screen } from '@testing-library/react-native';

import { buildEvent } from '@/tests/support/builders';
import { renderApp } from '@/tests/support/renderApp';
import { pressButton } from '@/tests/support/userActions';

async function openUnstoredEvent() {
  const app = await renderApp({ otherEvents: [buildEvent({ id: 'gala', name: 'Gala' })] });
  app.database.subscribeToPlan.mockReturnValue(jest.fn());
  await pressButton(/^Open Gala/);
  return app;
}

describe('EventGate', () => {
  it('shows a loading state until the plan arrives', async () => {
    await openUnstoredEvent();

    expect(await screen.findByLabelText('Loading the event')).toBeOnTheScreen();
  });

  it('explains that a plan that is not stored needs a connection', async () => {
    const { setIsOnline } = await openUnstoredEvent();

    setIsOnline(false);

    expect(await screen.findByText('This event isn’t on your phone yet')).toBeOnTheScreen();
  });
});
