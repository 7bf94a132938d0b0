import type { Tone } from '@/constants/theme';
import type { ExportFormat } from '@/types/export';

interface FormatAppearance {
  tone: Tone;
  description: string;
}

/** In display order. */
export const APPEARANCE_BY_FORMAT: Record<ExportFormat, FormatAppearance> = {
  listByTable: {
    tone: 'primary',
    description:
      'Every table with its guests in seat order. The list your venue sets the room from.',
  },
  listByGuest: {
    tone: 'info',
    description: 'Everyone from A to Z with their table. Handy at the door or on an easel.',
  },
  tableView: {
    tone: 'success',
    description: 'The whole room on one page, then each table with the names at their seats.',
  },
  catering: {
    tone: 'warning',
    description: 'Diets and other tags counted per table, and who sits where. For the kitchen.',
  },
  placeCards: {
    tone: 'error',
    description: 'Folding name cards with cut marks, six to a sheet and sorted by table.',
  },
  csv: {
    tone: 'info',
    description: 'A CSV file of every guest with RSVP, tags, table and notes. Opens in Excel.',
  },
};
