import { act, screen } from '@testing-library/react-native';

import { buildEvent, TEST_EVENT_ID } from '@/tests/support/builders';
import { createMockDatePicker } from '@/tests/support/mocks/datePicker';
import { renderApp, type RenderAppOptions } from '@/tests/support/renderApp';
import { doublePressButton, enterText, pressButton } from '@/tests/support/userActions';

describe('a new event', () => {
  async function renderForm(name: string, options: RenderAppOptions = {}) {
    const { database } = await renderApp({
      route: 'EventEdit',
      params: {},
      event: null,
      ...options,
    });
    await enterText('Event name', name);
    return () => Object.values(database.getServerState().eventsById);
  }

  it('requires a name', async () => {
    await renderForm(' ');

    await pressButton('Create event');

    expect(screen.getByRole('alert')).toHaveTextContent('Give your event a name.');
  });

  it('is saved with the picked calendar day', async () => {
    const getEvents = await renderForm(' Gala ', {
      services: { datePicker: createMockDatePicker('2030-06-12') },
    });

    await pressButton(/^Date/);
    await pressButton('Create event');

    expect(getEvents()).toMatchObject([{ name: 'Gala', date: '2030-06-12', venueNote: null }]);
  });

  it('is created once on a double tap', async () => {
    const getEvents = await renderForm('Gala');

    await doublePressButton('Create event');

    expect(getEvents()).toHaveLength(1);
  });

  it('keeps the input when the free limit refuses it', async () => {
    await renderForm('Gala', { event: {}, profile: { plan: 'free' } });

    await pressButton('Create event');
    await pressButton('Not now');

    expect(screen.getByLabelText('Event name')).toHaveDisplayValue('Gala');
  });

  it('asks before discarding the input', async () => {
    await renderForm('Gala');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('an existing event', () => {
  const options: RenderAppOptions = { route: 'EventEdit', event: { date: '2030-06-12' } };

  it('keeps its date when the picker is dismissed', async () => {
    await renderApp(options);

    await pressButton(/^Date/);

    expect(screen.getByLabelText('Date, Wednesday, June 12, 2030')).toBeOnTheScreen();
  });

  it('keeps another device’s concurrent edit to another field', async () => {
    const { database } = await renderApp(options);
    await pressButton('Remove date');
    const renamedEvent = buildEvent({ ...options.event, name: 'Gala' });
    await act(async () =>
      database.updateServerState({ eventsById: { [TEST_EVENT_ID]: renamedEvent } }),
    );

    await pressButton('Save');

    expect(database.getServerState().eventsById[TEST_EVENT_ID]).toMatchObject({
      name: 'Gala',
      date: null,
    });
  });

  it('closes without a discard question when another device deletes it', async () => {
    const { database } = await renderApp(options);
    await pressButton('Remove date');

    await act(async () => database.updateServerState({ eventsById: {} }));

    expect(await screen.findByText('Spring Dinner is no longer available')).toBeOnTheScreen();
  });

  it('can have its date removed', async () => {
    const { database } = await renderApp(options);

    await pressButton('Remove date');
    await pressButton('Save');

    expect(database.getServerState().eventsById[TEST_EVENT_ID]?.date).toBeNull();
  });
});
