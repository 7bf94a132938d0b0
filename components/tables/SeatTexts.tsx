import { clamp } from 'es-toolkit';
import { Fragment, type ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import { getBoxStyle } from '@/components/drawing/DrawingFrame';
import { DrawingText } from '@/components/drawing/DrawingText';
import type { ThemeColors } from '@/constants/theme';
import { CAPTION_LINE_HEIGHT } from '@/lib/geometry/caption';
import type { NameLabel } from '@/lib/geometry/nameLabels';
import { type Box, buildCenteredBox } from '@/lib/geometry/primitives';
import { SEAT_SIZE } from '@/lib/geometry/tableLayout';
import { estimateTextWidth } from '@/lib/geometry/textWidth';
import { formatInitials, formatShortGuestName } from '@/lib/seating/names';
import type { Guest } from '@/types/seatingPlan';

import type { DrawnSeat } from './SeatShapes';

interface SeatTextsProps {
  seats: readonly DrawnSeat[];
  nameLabels: readonly NameLabel[];
  renderScale: number;
  colors: ThemeColors;
}

const SEAT_FONT_SIZE = 14;
const SEAT_TEXT_SIZE = { width: SEAT_SIZE.width, height: SEAT_FONT_SIZE * CAPTION_LINE_HEIGHT };
const MAX_NAME_FONT_SIZE = 13;
const MIN_NAME_FONT_SIZE = 11;

/** Shrinks a name that exceeds `maxWidth`, and then omits the last name's initial. */
function fitName(guest: Guest, maxWidth: number): { text: string; fontSize: number } {
  const shortName = formatShortGuestName(guest);
  const text =
    estimateTextWidth(shortName, MIN_NAME_FONT_SIZE) <= maxWidth ? shortName : guest.firstName;
  const fontSize = maxWidth / estimateTextWidth(text, 1);
  return { text, fontSize: clamp(fontSize, MIN_NAME_FONT_SIZE, MAX_NAME_FONT_SIZE) };
}

/** The initials and name of each occupied seat, and the number of each free seat. */
export function SeatTexts({
  seats,
  nameLabels,
  renderScale,
  colors,
}: SeatTextsProps): ReactElement {
  function getLineStyle(box: Box): TextStyle {
    const style = getBoxStyle(box, renderScale);
    return { ...style, maxWidth: style.width, lineHeight: style.height };
  }

  return (
    <>
      {seats.map((seat, seatIndex) => {
        const { guest, isDimmed } = seat;
        const label = nameLabels[seatIndex];
        const name = guest && label && fitName(guest, label.width);
        return (
          <Fragment key={seatIndex}>
            <DrawingText
              fontSize={SEAT_FONT_SIZE * renderScale}
              weight={guest ? 'bold' : 'regular'}
              color={guest && !isDimmed ? colors.onPrimary : colors.textSecondary}
              style={getLineStyle(buildCenteredBox(seat, SEAT_TEXT_SIZE))}
            >
              {guest ? formatInitials(guest) : seatIndex + 1}
            </DrawingText>
            {name && (
              <DrawingText
                canTruncate
                fontSize={name.fontSize * renderScale}
                weight={seat.isHighlighted ? 'semibold' : 'medium'}
                color={isDimmed ? colors.textSecondary : colors.text}
                style={[getLineStyle(label), { textAlign: label.align }]}
              >
                {name.text}
              </DrawingText>
            )}
          </Fragment>
        );
      })}
    </>
  );
}
