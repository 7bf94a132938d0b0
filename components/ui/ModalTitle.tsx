import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { useServices } from '@/hooks/useServices';

import { AppText, type AppTextProps } from './AppText';

/** Exceeds a sheet's opening animation, because screen readers ignore a view that is off screen. */
const FOCUS_DELAY_MS = 400;

/** The heading of a sheet or dialog. It takes the screen reader's focus when it appears. */
export function ModalTitle(props: AppTextProps): ReactElement {
  const { screenReader } = useServices();
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (viewRef.current) screenReader.focusView(viewRef.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [screenReader]);

  return (
    <View ref={viewRef} accessible role="heading">
      <AppText variant="sheetTitle" {...props} />
    </View>
  );
}
