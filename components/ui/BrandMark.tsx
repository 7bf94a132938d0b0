import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';

import { BRAND_COLORS } from '@/constants/brand';

const SEAT_CENTERS = [
  { cx: 16, cy: -9.25 },
  { cx: 16, cy: 9.25 },
  { cx: 0, cy: 18.5 },
  { cx: -16, cy: 9.25 },
  { cx: -16, cy: -9.25 },
];

/** The app icon: a round table with one highlighted seat. */
export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-32 -32 64 64">
      <Rect x={-32} y={-32} width={64} height={64} rx={16} fill={BRAND_COLORS.background} />
      <Circle r={10} fill={BRAND_COLORS.foreground} />
      <Circle cy={-18.5} r={4.8} fill={BRAND_COLORS.accent} />
      {SEAT_CENTERS.map((center, index) => (
        <Circle key={index} {...center} r={4.4} fill={BRAND_COLORS.foreground} />
      ))}
    </Svg>
  );
}
