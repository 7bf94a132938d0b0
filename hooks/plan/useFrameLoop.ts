import { useCallback, useEffect } from 'react';
import { type FrameInfo, useFrameCallback } from 'react-native-reanimated';

/** Limits the step after dropped frames. */
const MAX_FRAME_DURATION_MS = 50;

/** Calls the memoized worklet `onFrame` on the UI thread in every frame while `isActive`. */
export function useFrameLoop(isActive: boolean, onFrame: (elapsedMs: number) => void): void {
  const handleFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      onFrame(Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_DURATION_MS));
    },
    [onFrame],
  );
  const { setActive } = useFrameCallback(handleFrame, false);
  useEffect(() => {
    setActive(isActive);
  }, [isActive, setActive]);
}
