import { act } from '@testing-library/react-native';
import { pull } from 'es-toolkit';
import { BackHandler, Platform } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/**
 * Makes the platform Android, and returns a function that presses its back button. Like
 * BackHandler, it calls the newest listener first and stops at one that returns true.
 */
export function mockBackButton(): () => Promise<void> {
  const listeners: BackListener[] = [];
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.unshift(listener);
    return { remove: () => void pull(listeners, [listener]) };
  });
  const event = { type: 'hardwareBackPress', timeStamp: 0 };
  return () => act(async () => void listeners.some((listener) => listener(event)));
}
