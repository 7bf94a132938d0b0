import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { addEventListener, getInitialURL } from 'expo-linking';
import { type EmitterSubscription, Share } from 'react-native';

import { createLinkService } from './links';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), getInitialURL: jest.fn() }));

const LINK = 'sitwell://invite?token=1';

const listener = jest.fn();
const removeSubscription = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(getInitialURL).mockResolvedValue(LINK);
  jest
    .mocked(addEventListener)
    .mockReturnValue({ remove: removeSubscription } as unknown as EmitterSubscription);
});

it('reports the launch URL once across subscriptions', async () => {
  const links = createLinkService();

  links.subscribeToLinks(listener);
  links.subscribeToLinks(listener);
  await getInitialURL();

  expect(listener.mock.calls).toEqual([[LINK]]);
});

it('keeps the launch URL for the next subscriber when the first has unsubscribed', async () => {
  const links = createLinkService();

  links.subscribeToLinks(jest.fn())();
  links.subscribeToLinks(listener);
  await getInitialURL();

  expect(listener).toHaveBeenCalledWith(LINK);
});

it('reports nothing after a launch without a URL', async () => {
  jest.mocked(getInitialURL).mockResolvedValue(null);

  createLinkService().subscribeToLinks(listener);
  await getInitialURL();

  expect(listener).not.toHaveBeenCalled();
});

it('reports a URL that arrives while the app runs', () => {
  createLinkService().subscribeToLinks(listener);

  jest.mocked(addEventListener).mock.lastCall![1]({ url: 'sitwell://later' });

  expect(listener).toHaveBeenCalledWith('sitwell://later');
});

it('removes the native subscription', () => {
  createLinkService().subscribeToLinks(listener)();

  expect(removeSubscription).toHaveBeenCalled();
});

it('reads the clipboard', async () => {
  jest.mocked(getStringAsync).mockResolvedValue(LINK);

  expect(await createLinkService().readClipboardText()).toBe(LINK);
});

it('copies text to the clipboard', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(true);

  await createLinkService().copyText(LINK);

  expect(setStringAsync).toHaveBeenCalledWith(LINK);
});

it('rejects when the clipboard refuses the text', async () => {
  jest.mocked(setStringAsync).mockResolvedValue(false);

  await expect(createLinkService().copyText(LINK)).rejects.toThrow('clipboard');
});

it('shares text as the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await createLinkService().shareText(LINK);

  expect(share).toHaveBeenCalledWith({ message: LINK });
});
