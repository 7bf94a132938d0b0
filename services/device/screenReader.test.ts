import { AccessibilityInfo, type HostInstance } from 'react-native';

import { createScreenReaderService } from './screenReader';

it('sends a focus event to the view', () => {
  const view = {} as HostInstance;

  createScreenReaderService().focusView(view);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(view, 'focus');
});
