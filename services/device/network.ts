import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '@/services/interfaces/network';

export function createNetworkService(): NetworkService {
  // Stops NetInfo from polling a Google server. That forces `isInternetReachable` to false, so only
  // `isConnected` is read; the sync loop detects an unreachable server itself.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribeToConnection: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
