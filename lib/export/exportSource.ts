import { format } from 'date-fns';

import type { PlanDifference } from '@/lib/dayOf/planDifferences';
import {
  getSeatedGuests,
  getSortedGuests,
  getSortedTables,
  getTagNames,
  needsSeat,
} from '@/lib/seating/queries';
import type { EventDetails } from '@/types/event';
import type { ExportFormat, PaperSize, PdfFormat } from '@/types/export';
import type { Guest, SeatingPlan } from '@/types/seatingPlan';

/** Everything that a PDF is built from. */
export interface ExportSource {
  event: EventDetails;
  seatingPlan: SeatingPlan;
  format: PdfFormat;
  includesTags: boolean;
  paperSize: PaperSize;
  exportedAt: number;
  /** Adds the list of changes to the first page. */
  update: { differences: PlanDifference[]; previousExportedAt: number } | null;
}

export const TITLE_BY_FORMAT: Record<ExportFormat, string> = {
  listByTable: 'List by table',
  listByGuest: 'List by guest',
  tableView: 'Table view',
  catering: 'Catering summary',
  placeCards: 'Place cards',
  csv: 'Spreadsheet',
};

/** Returns "Jun 12, 2027, 4:05 PM" in the device's time zone. */
export function formatExportTime(timestamp: number): string {
  return format(timestamp, 'PPp');
}

export function getPrintedTagNames(
  { seatingPlan, includesTags }: ExportSource,
  guest: Guest,
): string[] {
  return includesTags ? getTagNames(seatingPlan, guest) : [];
}

/** Returns "Nut allergy, Vegan", or an empty string when the export excludes tags. */
export function formatGuestTags(source: ExportSource, guest: Guest): string {
  return getPrintedTagNames(source, guest).join(', ');
}

/** Returns seated guests by table and seat, then the guests who need a seat, by name. */
export function getGuestsInSeatOrder(seatingPlan: SeatingPlan): Guest[] {
  return [
    ...getSortedTables(seatingPlan).flatMap((table) => getSeatedGuests(seatingPlan, table)),
    ...getSortedGuests(seatingPlan).filter(needsSeat),
  ];
}

/** Returns whether `exportFormat` includes tags whatever the value of `includesTags`. */
export function requiresTags(exportFormat: ExportFormat): boolean {
  return exportFormat === 'catering' || exportFormat === 'csv';
}
