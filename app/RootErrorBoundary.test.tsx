import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { RootErrorBoundary } from './RootErrorBoundary';

it('renders its children again after a render error and a press on the recovery button', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn().mockImplementation(() => {
    throw new Error('Render failure');
  });
  render(
    <RootErrorBoundary>
      <Content />
    </RootErrorBoundary>,
  );
  Content.mockReturnValue(<Text>Recovered</Text>);

  fireEvent.press(await screen.findByRole('button', { name: 'Back to Sitwell' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
