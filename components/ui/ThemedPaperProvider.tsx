import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme, PaperProvider } from 'react-native-paper';

import type { Theme } from '@/constants/theme';
import { SheetCountContext } from '@/hooks/useSheetRegistration';
import { useTheme } from '@/hooks/useTheme';

import { BackgroundLayer } from './BackgroundLayer';

function buildPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      surface: colors.surface,
      onSurface: colors.text,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.error,
    },
  };
}

/** Gives Paper the app's theme and hosts the portal that sheets render into. */
export function ThemedPaperProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useTheme();
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SheetCountContext value={setSheetCount}>
      <PaperProvider theme={paperTheme}>
        <BackgroundLayer isCovered={sheetCount > 0}>{children}</BackgroundLayer>
      </PaperProvider>
    </SheetCountContext>
  );
}
