import { sumBy } from 'es-toolkit';
import {
  collection,
  type Firestore,
  getCountFromServer,
  getDocsFromServer,
  query,
  where,
} from 'firebase/firestore';

import type { EventSummary } from '@/types/eventSummary';
import type { FloorObject, Table } from '@/types/seatingPlan';

import { toRecord, toSeatMap } from './documents';

/** Reads the layout of `eventId` and counts its guests without reading them. */
export async function fetchEventSummary(
  firestore: Firestore,
  eventId: string,
): Promise<EventSummary> {
  const guests = collection(firestore, 'events', eventId, 'guests');
  const [tableSnapshots, floorObjectSnapshots, allGuests, declinedGuests] = await Promise.all([
    getDocsFromServer(collection(firestore, 'events', eventId, 'tables')),
    getDocsFromServer(collection(firestore, 'events', eventId, 'floorObjects')),
    getCountFromServer(guests),
    getCountFromServer(query(guests, where('rsvpStatus', '==', 'declined'))),
  ]);
  const tables = tableSnapshots.docs.map((snapshot) => ({
    ...toRecord<Table>(snapshot),
    occupiedSeatIndexes: Object.keys(toSeatMap(snapshot)).map(Number),
  }));
  return {
    guestCount: allGuests.data().count,
    seatedCount: sumBy(tables, ({ occupiedSeatIndexes }) => occupiedSeatIndexes.length),
    declinedCount: declinedGuests.data().count,
    tables,
    floorObjects: floorObjectSnapshots.docs.map(toRecord<FloorObject>),
  };
}
