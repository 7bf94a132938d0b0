import type { NetworkService } from '@/services/interfaces/network';

interface MockNetwork extends NetworkService {
  setIsOnline: (isOnline: boolean) => void;
}

export function createMockNetwork(isInitiallyOnline = true): MockNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = isInitiallyOnline;
  return {
    subscribeToConnection(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setIsOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}
