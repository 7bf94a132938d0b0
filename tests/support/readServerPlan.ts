import { omit } from 'es-toolkit';

import { getEmulatorAdmin } from '@/dev/backend/emulatorAdmin';
import { EMPTY_SEATING_PLAN } from '@/lib/seating/emptySeatingPlan';
import type { SeatingPlan } from '@/types/seatingPlan';

/** Returns the records that the emulator holds for `eventId`. */
export async function readServerPlan(eventId: string): Promise<SeatingPlan> {
  const { firestore } = getEmulatorAdmin();
  const entries = await Promise.all(
    Object.keys(EMPTY_SEATING_PLAN).map(async (collectionName) => {
      const { docs } = await firestore.collection(`events/${eventId}/${collectionName}`).get();
      return [
        collectionName,
        Object.fromEntries(
          docs.map((doc) => [doc.id, { id: doc.id, ...omit(doc.data(), ['committedAt']) }]),
        ),
      ];
    }),
  );
  return Object.fromEntries(entries);
}
