import { range } from 'es-toolkit';

import {
  type ExportedPlan,
  parseExportedPlan,
  serializeExportedPlan,
} from '@/lib/dayOf/exportedPlan';
import type { ExportSource } from '@/lib/export/exportSource';
import type { GuestName } from '@/lib/seating/names';
import type { SeatingPlan, Table } from '@/types/seatingPlan';

import { buildGuest, buildGuestTag, buildSeatingPlan, buildTable, buildTag } from './builders';

export const UNUSUAL_NAMES: GuestName[] = [
  { firstName: '<b>Ann</b>', lastName: '&amp; "Bo" <script>' },
  {
    firstName: 'Maria Magdalena Josephine Wilhelmina Alexandra Victoria Rose',
    lastName: 'Wolfeschlegelsteinhausenbergerdorffwelchevoralternwarengewis',
  },
  { firstName: '美玲', lastName: '王' },
  { firstName: 'Дмитрий', lastName: 'Щербаков' },
  { firstName: 'Σοφία', lastName: 'Παπαδοπούλου' },
  { firstName: 'ليلى', lastName: 'حداد' },
  { firstName: 'प्रिया', lastName: 'शर्मा' },
  { firstName: 'Zoë 🎉', lastName: null },
];

/** Eight guests: six at tables 2 and 10, one unseated and one declined. Table 3 is empty. */
export function buildSmallPlan(): SeatingPlan {
  return buildSeatingPlan({
    tables: [
      buildTable({ id: 'table-10', label: '10', number: 10, x: 0, y: 380 }),
      buildTable({ id: 'table-2', label: '2', number: 2, x: 0, y: 0 }),
      buildTable({ id: 'table-3', label: '3', number: 3, x: 380, y: 0 }),
    ],
    guests: [
      buildGuest({ id: 'ann', tableId: 'table-2', seatIndex: 2, notes: 'Owes us money' }),
      buildGuest({ id: 'bo', firstName: 'Bo', tableId: 'table-2', seatIndex: 1 }),
      buildGuest({
        id: 'celia',
        firstName: 'Celia',
        lastName: 'Marsh',
        tableId: 'table-2',
        seatIndex: 0,
      }),
      buildGuest({
        id: 'dev',
        firstName: 'Dev',
        lastName: 'Rao',
        tableId: 'table-10',
        seatIndex: 0,
      }),
      buildGuest({
        id: 'elio',
        firstName: 'Elio',
        lastName: 'Santi',
        tableId: 'table-10',
        seatIndex: 1,
      }),
      buildGuest({
        id: 'ingrid',
        firstName: 'Ingrid',
        lastName: 'Åberg',
        tableId: 'table-10',
        seatIndex: 4,
      }),
      buildGuest({ id: 'kit', firstName: 'Kit', lastName: 'Moss' }),
      buildGuest({ id: 'morag', firstName: 'Morag', lastName: 'Fraser', rsvpStatus: 'declined' }),
    ],
    tags: [buildTag({ id: 'vegan' }), buildTag({ id: 'nuts', name: 'Nut allergy' })],
    guestTags: [
      buildGuestTag('ann', 'vegan'),
      buildGuestTag('ann', 'nuts'),
      buildGuestTag('dev', 'vegan'),
    ],
  });
}

/** Returns full tables on a grid. Guests cycle through `names`, and one in `tagInterval` is tagged. */
export function buildGridPlan(
  tableOverrides: Partial<Table>[],
  names: GuestName[],
  tagInterval = 4,
): SeatingPlan {
  const columnCount = Math.ceil(Math.sqrt(tableOverrides.length));
  const tables = tableOverrides.map((overrides, index) =>
    buildTable({
      label: String(index + 1),
      x: (index % columnCount) * 380,
      y: Math.floor(index / columnCount) * 380,
      ...overrides,
    }),
  );
  const guests = tables
    .flatMap((table) =>
      range(table.seatCount).map((seatIndex) => ({ tableId: table.id, seatIndex })),
    )
    .map((seat, index) => buildGuest({ ...names[index % names.length], ...seat }));
  const tag = buildTag();
  const guestTags = guests
    .filter((_, index) => index % tagInterval === 0)
    .map(({ id }) => buildGuestTag(id, tag.id));
  return buildSeatingPlan({ tables, guests, tags: [tag], guestTags });
}

export function buildExportSource(overrides: Partial<ExportSource> = {}): ExportSource {
  return {
    event: { name: 'Maya & Jonas', date: '2027-06-12', venueNote: 'The Orangery' },
    seatingPlan: buildSmallPlan(),
    format: 'listByTable',
    includesTags: true,
    paperSize: 'a4',
    exportedAt: new Date(2027, 5, 11, 16, 5).getTime(),
    update: null,
    ...overrides,
  };
}

/** Returns `seatingPlan` as another member reads it from an export snapshot. */
export function buildExportedPlan(seatingPlan: SeatingPlan): ExportedPlan {
  const exportedPlan = parseExportedPlan(serializeExportedPlan(seatingPlan));
  if (!exportedPlan) throw new Error('parseExportedPlan rejected the serialized seatingPlan');
  return exportedPlan;
}
