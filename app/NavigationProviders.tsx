import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import { ConfirmationProvider } from '@/components/ui/ConfirmationProvider';
import { ThemedPaperProvider } from '@/components/ui/ThemedPaperProvider';
import { ToastProvider } from '@/components/ui/ToastProvider';
import type { Theme } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface NavigationProvidersProps {
  children: ReactNode;
  initialState?: InitialState;
}

function buildNavigationTheme({ isDark, colors, gradient }: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: gradient[0],
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.error,
    },
  };
}

/** Provides navigation and the layers above screens: sheets, dialogs and toasts. */
export function NavigationProviders({
  children,
  initialState,
}: NavigationProvidersProps): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme} initialState={initialState}>
      <ToastProvider>
        <ConfirmationProvider>
          <ThemedPaperProvider>{children}</ThemedPaperProvider>
        </ConfirmationProvider>
      </ToastProvider>
    </NavigationContainer>
  );
}
