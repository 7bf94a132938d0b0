import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';
import { ServicesContext } from '@/hooks/useServices';
import { ThemeContext } from '@/hooks/useTheme';
import type { Services } from '@/services/interfaces/services';

interface PlatformProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Provides the services, theme, gestures, safe areas and keyboard state. */
export function PlatformProviders({ services, children }: PlatformProvidersProps): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <ServicesContext value={services}>
      <ThemeContext value={theme}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <DoubleTapGuard>{children}</DoubleTapGuard>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeContext>
    </ServicesContext>
  );
}
