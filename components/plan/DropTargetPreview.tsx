import type { ReactElement } from 'react';

import type { DetailLevel } from '@/components/drawing/DrawingFrame';
import { useTheme } from '@/hooks/useTheme';
import type { DropPreview } from '@/lib/canvas/dropPreview';
import { getSeatCenter } from '@/lib/canvas/scene';

import { SeatMarker } from './SeatMarker';
import { TableHalo } from './TableHalo';

interface DropTargetPreviewProps {
  preview: DropPreview;
  hasWarning: boolean;
  detailLevel: DetailLevel;
}

/** Outlines the table under a drag and marks the seats that the guests would take. */
export function DropTargetPreview({
  preview: { table, assignments, hasOverflow },
  hasWarning,
  detailLevel,
}: DropTargetPreviewProps): ReactElement {
  const { colors } = useTheme();
  const tone = hasWarning || hasOverflow ? 'warning' : 'success';
  return (
    <>
      {detailLevel === 'overview' && (
        <TableHalo
          table={table}
          center={table}
          fillColor={`${colors[tone]}14`}
          strokeColor={colors[tone]}
        />
      )}
      {assignments.map(({ guest, seatIndex }) => (
        <SeatMarker
          key={guest.id}
          guest={guest}
          center={getSeatCenter(table, seatIndex)}
          tone={tone}
          detailLevel={detailLevel}
        />
      ))}
    </>
  );
}
