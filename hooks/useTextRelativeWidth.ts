import { useWindowDimensions } from 'react-native';

/** Returns the window width that fits as much text at a font scale of 1 as this window does. */
export function useTextRelativeWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
