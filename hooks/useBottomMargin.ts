import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/constants/theme';

/** Android's navigation bar fills its inset, whereas the iOS inset includes spacing. */
const NAVIGATION_BAR_GAP = Platform.OS === 'android' ? 8 : 0;

/** Returns the distance between the screen's bottom edge and the lowest control. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom + NAVIGATION_BAR_GAP, GUTTER);
}
