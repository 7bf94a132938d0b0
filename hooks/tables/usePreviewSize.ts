import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { GUTTER, MAX_CONTENT_WIDTH } from '@/constants/theme';
import type { Size } from '@/lib/geometry/primitives';

/** Previews on shorter screens keep the height that they have on this one. */
const MIN_SCREEN_HEIGHT = 660;

/** Returns the size of a preview that spans a Sheet's content, at `heightFraction` of the screen. */
export function usePreviewSize(heightFraction: number): Size {
  const frame = useSafeAreaFrame();
  return {
    width: Math.min(frame.width, MAX_CONTENT_WIDTH) - 2 * GUTTER,
    height: Math.round(Math.max(frame.height, MIN_SCREEN_HEIGHT) * heightFraction),
  };
}
