import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Point } from '@/lib/geometry/primitives';

interface ScaledOriginProps {
  origin: Point;
  scale: number;
  children: ReactNode;
}

/** Centres a TableDrawing or FloorObjectDrawing on `origin`, at `scale` points per plan unit. */
export function ScaledOrigin({ origin, scale, children }: ScaledOriginProps): ReactElement {
  return (
    <View style={{ position: 'absolute', left: origin.x, top: origin.y, transform: [{ scale }] }}>
      {children}
    </View>
  );
}
