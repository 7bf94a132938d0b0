import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { type Box, buildCenteredBox, getBoxCenter, rotatePoint } from '@/lib/geometry/primitives';
import { formatViewBox } from '@/lib/geometry/svgPaths';

export type DetailLevel = 'overview' | 'detail';

interface DrawingFrameProps {
  /** Contains `shapes` before `rotation` is applied. */
  unrotatedBounds: Box;
  rotation: number;
  /** The zoom at which the content is rasterized. It does not change the displayed size. */
  renderScale: number;
  /** Svg elements in plan units, relative to the centre, with `rotation` already applied. */
  shapes: ReactNode;
  /** Upright views, laid out with `getBoxStyle` at `renderScale`. */
  children?: ReactNode;
}

interface BoxStyle {
  position: 'absolute';
  left: number;
  top: number;
  width: number;
  height: number;
}

/**
 * Limits an Svg's width plus height. Android allocates a bitmap of the layout size; at 3× density
 * this keeps it within 13 MB and below the 4,096 px texture limit.
 */
export const MAX_SVG_HALF_PERIMETER = 1200;

/** Returns the absolute position of `box` with its coordinates multiplied by `scale`. */
export function getBoxStyle({ x, y, width, height }: Box, scale = 1): BoxStyle {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  };
}

/**
 * Draws in plan units around the centre of its parent. The Svg view is aligned with the rotated
 * object, so its bitmap does not grow with rotation. Text is native, which shapes every script.
 */
export function DrawingFrame({
  unrotatedBounds,
  rotation,
  renderScale,
  shapes,
  children,
}: DrawingFrameProps): ReactElement {
  const { width, height } = unrotatedBounds;
  const svgScale = Math.min(renderScale, MAX_SVG_HALF_PERIMETER / (width + height));
  // Svg truncates its width and height to integers, so the viewBox is derived from integer sizes.
  const svgSize = { width: Math.floor(width * svgScale), height: Math.floor(height * svgScale) };
  const center = getBoxCenter(unrotatedBounds);
  const viewBox = buildCenteredBox(center, {
    width: svgSize.width / svgScale,
    height: svgSize.height / svgScale,
  });
  const svgCenter = rotatePoint({ x: center.x * renderScale, y: center.y * renderScale }, rotation);
  // Without a transform, the Svg's wrapper is layout-only and gets no native view.
  const hasSvgTransform = rotation !== 0 || svgScale !== renderScale;
  return (
    <View aria-hidden style={[styles.origin, { transform: [{ scale: 1 / renderScale }] }]}>
      <View
        style={[
          getBoxStyle(buildCenteredBox(svgCenter, svgSize)),
          hasSvgTransform && {
            transform: [{ rotate: `${rotation}deg` }, { scale: renderScale / svgScale }],
          },
        ]}
      >
        <Svg {...svgSize} viewBox={formatViewBox(viewBox)} style={styles.svg}>
          {rotation === 0 ? shapes : <G transform={`rotate(${-rotation})`}>{shapes}</G>}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'none' },
  // The shapes are within the viewBox, so a clip would only slow painting.
  svg: { overflow: 'visible' },
});
