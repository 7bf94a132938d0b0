import type { SampleEvent } from './buildSamplePlan';

/** 14 invented guests at two tables. */
export const DINNER: SampleEvent = {
  tagNames: ['Vegan', 'Nut allergy', 'Child'],
  tables: [
    { label: '1', shape: 'oval', seatCount: 10, x: 0, y: 0 },
    { label: '2', shape: 'square', seatCount: 4, x: 0, y: 290 },
  ],
  floorObjects: [],
  parties: [
    {
      name: 'Lind family',
      table: '1',
      guests:
        'Astrid Lind, Henrik Lind, Maya Lind, Jonas Weber, Ann Lind #Vegan #Nut allergy, Bo Lind',
    },
    { name: 'Holm family', table: '1', guests: 'Karin Holm, Per Holm' },
    { name: 'Grandchildren', table: '2', guests: 'Elsa Lind #Child, Nils Lind #Child' },
    { name: 'Bridge club', guests: 'Ulla Strand, Gunnar Strand' },
    { name: null, rsvpStatus: 'pending', guests: 'Margit Falk, Leif Nyberg' },
  ],
};
