import Papa from 'papaparse';

import { LABEL_BY_RSVP_STATUS } from '@/lib/guests/rsvp';
import { formatTagList, FORMULA_PATTERN, SITWELL_CSV_HEADERS } from '@/lib/import/sitwellCsv';
import { getGuestTable, getSortedGuests, getTagNames } from '@/lib/seating/queries';
import type { SeatingPlan } from '@/types/seatingPlan';

type CsvRow = Record<(typeof SITWELL_CSV_HEADERS)[number], string | number | null | undefined>;

/** Excel reads a CSV file without it in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

/** Returns one row per guest, including declined guests, in the format that import reads back. */
export function buildGuestCsv(seatingPlan: SeatingPlan): string {
  const rows = getSortedGuests(seatingPlan).map((guest): CsvRow => ({
    'First name': guest.firstName,
    'Last name': guest.lastName,
    Party: guest.party,
    RSVP: LABEL_BY_RSVP_STATUS[guest.rsvpStatus],
    Tags: formatTagList(getTagNames(seatingPlan, guest)),
    Table: getGuestTable(seatingPlan, guest)?.label,
    Seat: guest.seatIndex === null ? null : guest.seatIndex + 1,
    Notes: guest.notes,
  }));
  const table = { fields: [...SITWELL_CSV_HEADERS], data: rows };
  return BYTE_ORDER_MARK + Papa.unparse(table, { escapeFormulae: FORMULA_PATTERN });
}
