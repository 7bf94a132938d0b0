import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/interfaces/services';

interface PlatformProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Provides the services, gestures, safe areas and keyboard state. */
export function PlatformProviders({ services, children }: PlatformProvidersProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <DoubleTapGuard>{children}</DoubleTapGuard>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
