import type { ReactElement } from 'react';

import { DrawingCaption, ICON_PLACEHOLDER } from '@/components/drawing/DrawingCaption';
import type { DetailLevel } from '@/components/drawing/DrawingFrame';
import { DrawingText } from '@/components/drawing/DrawingText';
import { Icon } from '@/components/ui/Icon';
import type { ThemeColors } from '@/constants/theme';
import { type CaptionFontSizes, fitCaption } from '@/lib/geometry/caption';
import type { Outline } from '@/lib/geometry/primitives';
import { parseTableNumber } from '@/lib/tables/tableNumbers';
import type { Table } from '@/types/seatingPlan';

interface TableCaptionProps {
  table: Pick<Table, 'label' | 'seatCount' | 'isReserved'>;
  outline: Outline;
  seatedCount: number;
  detailLevel: DetailLevel;
  renderScale: number;
  colors: ThemeColors;
}

const NUMBER_FONT_SIZES: Record<DetailLevel, CaptionFontSizes> = {
  overview: { maxTitleSize: 39, minTitleSize: 22, maxSubtitleSize: 29 },
  detail: { maxTitleSize: 24, minTitleSize: 11, maxSubtitleSize: 14 },
};
const NAME_FONT_SIZES: Record<DetailLevel, CaptionFontSizes> = {
  overview: { ...NUMBER_FONT_SIZES.overview, maxTitleSize: 33 },
  detail: { ...NUMBER_FONT_SIZES.detail, maxTitleSize: 18 },
};

/** Below this scale the count is omitted, so that the label can fill the table. */
const MIN_COUNT_RENDER_SCALE = 0.2;
const LABEL_ONLY_FONT_SIZES: CaptionFontSizes = { ...NUMBER_FONT_SIZES.overview, maxTitleSize: 56 };

export const RESERVED_ICON = 'lock';

/** A table's label and filled/total count, upright inside its outline. */
export function TableCaption({
  table: { label, seatCount, isReserved },
  outline,
  seatedCount,
  detailLevel,
  renderScale,
  colors,
}: TableCaptionProps): ReactElement {
  const isCountLegible = renderScale >= MIN_COUNT_RENDER_SCALE;
  const countText = isCountLegible ? `${seatedCount}/${seatCount}` : '';
  const fontSizes = (parseTableNumber(label) === null ? NAME_FONT_SIZES : NUMBER_FONT_SIZES)[
    detailLevel
  ];
  const layout = fitCaption(
    outline,
    { title: label, subtitle: isReserved ? ICON_PLACEHOLDER + countText : countText },
    isCountLegible ? fontSizes : LABEL_ONLY_FONT_SIZES,
  );
  const subtitleSize = layout.subtitleSize * renderScale;
  return (
    <DrawingCaption
      layout={layout}
      renderScale={renderScale}
      title={label}
      weight="bold"
      color={colors.text}
    >
      {isReserved && <Icon name={RESERVED_ICON} size={subtitleSize * 0.85} color="primary" />}
      {isCountLegible && (
        <DrawingText fontSize={subtitleSize} weight="medium" color={colors.textSecondary}>
          {countText}
        </DrawingText>
      )}
    </DrawingCaption>
  );
}
