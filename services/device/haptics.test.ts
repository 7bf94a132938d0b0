import { impactAsync, selectionAsync } from 'expo-haptics';

import { createHapticsService } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn().mockResolvedValue(undefined),
  selectionAsync: jest.fn().mockResolvedValue(undefined),
}));

describe('createHapticsService', () => {
  it.each([
    ['lift', 'medium'],
    ['drop', 'light'],
  ] as const)('plays %s as a %s impact', (effect, style) => {
    createHapticsService().playEffect(effect);

    expect(impactAsync).toHaveBeenLastCalledWith(style);
  });

  it('plays targetChange as selection feedback', () => {
    createHapticsService().playEffect('targetChange');

    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  it('logs a native failure instead of leaving a rejection unhandled', async () => {
    const error = new Error('No vibrator');
    jest.mocked(selectionAsync).mockRejectedValueOnce(error);
    const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    createHapticsService().playEffect('targetChange');
    await Promise.resolve();

    expect(warn).toHaveBeenCalledWith(expect.stringContaining('targetChange'), error);
  });
});
