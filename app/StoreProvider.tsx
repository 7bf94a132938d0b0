import { type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { StorageFailureScreen } from '@/components/sync/StorageFailureScreen';
import { SessionManagerContext } from '@/hooks/useAccountActions';
import { useServices } from '@/hooks/useServices';
import { SessionManager } from '@/store/SessionManager';

/** Provides the signed-in user's store once it is read from storage. */
export function StoreProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [sessionManager] = useState(
    () => new SessionManager({ ...services, getDeviceTime: () => Date.now() }),
  );
  const status = useSyncExternalStore(sessionManager.subscribe, sessionManager.getStatus);

  useEffect(() => {
    const stopSession = sessionManager.start();
    const subscription = AppState.addEventListener('change', (appState) => {
      void sessionManager.flushStorage();
      if (appState === 'active') sessionManager.notifyAppResumed();
    });
    return () => {
      subscription.remove();
      void stopSession();
    };
  }, [sessionManager]);

  if (status.type === 'loading') return null;
  if (status.type === 'storageFailed') {
    return (
      <StorageFailureScreen
        onRetry={() => sessionManager.openSession()}
        onReset={() => sessionManager.resetStorage()}
      />
    );
  }
  return (
    <SessionManagerContext value={sessionManager}>
      <Provider store={status.store}>{children}</Provider>
    </SessionManagerContext>
  );
}
