import { TAG_COLORS } from '@/constants/theme';
import {
  buildFloorObject,
  buildGuest,
  buildGuestTag,
  buildSeatingPlan,
  buildTable,
  buildTag,
} from '@/tests/support/builders';
import type {
  FloorObject,
  Guest,
  GuestTag,
  RsvpStatus,
  SeatingPlan,
  Table,
} from '@/types/seatingPlan';

interface SampleParty {
  name: string | null;
  /** The label of the party's table; absent for an unseated party. */
  table?: string;
  rsvpStatus?: RsvpStatus;
  /** Comma-separated guests, each as "First Last #Tag #Tag". */
  guests: string;
}

export interface SampleEvent {
  tagNames: string[];
  tables: Partial<Table>[];
  floorObjects: Partial<FloorObject>[];
  parties: SampleParty[];
}

export function buildSamplePlan(sample: SampleEvent): SeatingPlan {
  const tables = sample.tables.map((table) =>
    buildTable({ number: Number(table.label) || null, ...table }),
  );
  const tags = sample.tagNames.map((name, index) =>
    buildTag({ name, colour: TAG_COLORS[index]?.value }),
  );
  const guests: Guest[] = [];
  const guestTags: GuestTag[] = [];

  for (const party of sample.parties) {
    const tableId = tables.find(({ label }) => label === party.table)?.id ?? null;
    for (const entry of party.guests.split(', ')) {
      const [fullName = '', ...tagNames] = entry.split(' #');
      const [firstName, ...lastNames] = fullName.split(' ');
      const guest = buildGuest({
        firstName,
        lastName: lastNames.join(' '),
        party: party.name,
        rsvpStatus: party.rsvpStatus ?? 'attending',
        tableId,
        seatIndex: tableId ? guests.filter((other) => other.tableId === tableId).length : null,
      });
      guests.push(guest);
      guestTags.push(
        ...tags
          .filter(({ name }) => tagNames.includes(name))
          .map(({ id }) => buildGuestTag(guest.id, id)),
      );
    }
  }

  return buildSeatingPlan({
    tables,
    tags,
    guests,
    guestTags,
    floorObjects: sample.floorObjects.map(buildFloorObject),
  });
}
