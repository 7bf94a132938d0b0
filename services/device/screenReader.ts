import { AccessibilityInfo } from 'react-native';

import type { ScreenReaderService } from '@/services/interfaces/screenReader';

export function createScreenReaderService(): ScreenReaderService {
  return { focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus') };
}
