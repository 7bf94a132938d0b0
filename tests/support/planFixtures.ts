import { buildSamplePlan, type SampleEvent } from '@/dev/seed/buildSamplePlan';
import type { SeatingPlan } from '@/types/seatingPlan';

const TAG_NAMES = ['Vegan'];

const LIND_FAMILY = {
  name: 'Lind family',
  table: '1',
  guests: 'Ann Lind #Vegan, Bo Lind, Celia Lind',
};

const UNSEATED_PARTIES: SampleEvent['parties'] = [
  { name: 'Okafor family', guests: 'Ada Okafor #Vegan, Sam Okafor, Tobi Okafor' },
  { name: null, guests: 'Ivan Kole' },
];

/** Opens zoomed in. Seats 1 to 3 of Table 1 are filled, and four guests are unseated. */
export function buildOneTablePlan(): SeatingPlan {
  return buildSamplePlan({
    tagNames: TAG_NAMES,
    tables: [{ id: 'table-1', label: '1' }],
    floorObjects: [],
    parties: [LIND_FAMILY, ...UNSEATED_PARTIES],
  });
}

/** Opens zoomed out. Adds Table 2 with two free seats, the empty Table 3 and a dance floor. */
export function buildThreeTablePlan(): SeatingPlan {
  return buildSamplePlan({
    tagNames: TAG_NAMES,
    tables: [
      { id: 'table-1', label: '1' },
      { id: 'table-2', label: '2', seatCount: 4, x: 700, y: 0 },
      { id: 'table-3', label: '3', x: 0, y: 700 },
    ],
    floorObjects: [{ id: 'dance-floor', x: 660, y: 700, width: 240, height: 240 }],
    parties: [
      LIND_FAMILY,
      { name: 'Rao family', table: '2', guests: 'Dev Rao, Mira Rao' },
      ...UNSEATED_PARTIES,
    ],
  });
}
