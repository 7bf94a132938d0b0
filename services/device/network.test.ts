import { DeviceEventEmitter, NativeModules } from 'react-native';

import { waitUntil } from '@/tests/support/waitUntil';

import { createNetworkService } from './network';

// NetInfo's JavaScript runs for real, on jest-expo's mock of its native module.
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });

describe('createNetworkService', () => {
  const listener = jest.fn();
  const fetchMock = jest.fn();
  let unsubscribe: () => void;

  beforeEach(async () => {
    listener.mockClear();
    globalThis.fetch = fetchMock;
    unsubscribe = createNetworkService().subscribeToConnection(listener);
    await waitUntil(() => listener.mock.calls.length > 0);
  });

  afterEach(() => unsubscribe());

  it('reports a connected device as online', () => {
    expect(listener).toHaveBeenLastCalledWith(true);
  });

  it('sends no reachability request', () => {
    expect(fetchMock).not.toHaveBeenCalled();
  });

  it.each([
    [{ type: 'none', isConnected: false }, false],
    [{ type: 'unknown', isConnected: null }, true],
  ])('reports %j as isOnline %s', (nativeState, expected) => {
    listener.mockClear();

    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', nativeState);

    expect(listener).toHaveBeenLastCalledWith(expected);
  });
});
