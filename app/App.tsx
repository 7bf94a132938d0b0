import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { ICON_FONTS } from '@/components/ui/Icon';
import type { Services } from '@/services/interfaces/services';

import { RootNavigator } from './navigation/RootNavigator';
import { NavigationProviders } from './NavigationProviders';
import { PlatformProviders } from './PlatformProviders';
import { RootErrorBoundary } from './RootErrorBoundary';
import { StoreProvider } from './StoreProvider';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...ICON_FONTS,
};

export function App({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  // The splash screen stays until the first view renders. After `fontError`, system fonts apply.
  if (!areFontsLoaded && !fontError) return null;
  return (
    <PlatformProviders services={services}>
      <StatusBar style="auto" />
      <StoreProvider>
        <RootErrorBoundary>
          <NavigationProviders>
            <RootNavigator />
          </NavigationProviders>
        </RootErrorBoundary>
      </StoreProvider>
    </PlatformProviders>
  );
}
