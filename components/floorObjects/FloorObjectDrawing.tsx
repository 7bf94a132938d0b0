import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { DrawingCaption, ICON_PLACEHOLDER } from '@/components/drawing/DrawingCaption';
import { type DetailLevel, DrawingFrame } from '@/components/drawing/DrawingFrame';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/hooks/useTheme';
import {
  type CaptionFontSizes,
  type CaptionLayout,
  type CaptionText,
  fitCaption,
} from '@/lib/geometry/caption';
import { getFloorObjectOutline } from '@/lib/geometry/planBounds';
import { buildCenteredBox, expandBox, ORIGIN, type Outline } from '@/lib/geometry/primitives';
import { buildFloorObjectPath } from '@/lib/geometry/svgPaths';
import type { FloorObjectDetails } from '@/schemas/floorObject';
import type { FloorObject } from '@/types/seatingPlan';

import { APPEARANCE_BY_KIND } from './floorObjectAppearance';

interface FloorObjectDrawingProps {
  floorObject: FloorObjectDetails & Pick<FloorObject, 'kind'>;
  detailLevel: DetailLevel;
  /** The zoom at which the drawing is sharpest. It does not change the displayed size. */
  renderScale: number;
}

const FONT_SIZES: Record<DetailLevel, CaptionFontSizes> = {
  overview: { maxTitleSize: 28, minTitleSize: 20, maxSubtitleSize: 28 },
  detail: { maxTitleSize: 18, minTitleSize: 13, maxSubtitleSize: 18 },
};
const OVERFLOW_OUTLINE: Outline = { width: 300, height: 120, isEllipse: false, rotation: 0 };
const STROKE_WIDTH = 2;
const STROKE_MARGIN = 8;

/** A label that does not fit inside a narrow object extends beyond its edges. */
function fitLabel(outline: Outline, text: CaptionText, fontSizes: CaptionFontSizes): CaptionLayout {
  const layout = fitCaption(outline, text, fontSizes);
  return layout.titleSize > fontSizes.minTitleSize
    ? layout
    : fitCaption(OVERFLOW_OUTLINE, text, fontSizes);
}

/** One floor object in plan units, centred on its parent's centre. It receives no touches. */
export const FloorObjectDrawing = memo(function FloorObjectDrawing({
  floorObject,
  detailLevel,
  renderScale,
}: FloorObjectDrawingProps): ReactElement {
  const { colors } = useTheme();
  const { icon, tone } = APPEARANCE_BY_KIND[floorObject.kind];
  const isCustomLabel = floorObject.kind === 'label';
  const layout = fitLabel(
    getFloorObjectOutline(floorObject),
    { title: floorObject.label, subtitle: isCustomLabel ? '' : ICON_PLACEHOLDER },
    FONT_SIZES[detailLevel],
  );
  return (
    <DrawingFrame
      unrotatedBounds={expandBox(buildCenteredBox(ORIGIN, floorObject), STROKE_MARGIN)}
      rotation={floorObject.rotation}
      renderScale={renderScale}
      shapes={
        <Path
          d={buildFloorObjectPath(floorObject)}
          fill={isCustomLabel ? 'none' : colors[`${tone}Container`]}
          fillOpacity={0.75}
          stroke={isCustomLabel ? colors.textSecondary : colors[tone]}
          strokeOpacity={0.28}
          strokeWidth={STROKE_WIDTH}
          strokeDasharray={[10, 8]}
        />
      }
    >
      <DrawingCaption
        layout={layout}
        renderScale={renderScale}
        title={floorObject.label}
        weight="medium"
        color={colors.textSecondary}
      >
        {!isCustomLabel && (
          <Icon name={icon} size={layout.subtitleSize * renderScale} color={tone} />
        )}
      </DrawingCaption>
    </DrawingFrame>
  );
});
