/** The shapes of the server's documents. `firestore.rules` checks their lengths and ranges. */
import { z } from 'zod';

export const accountPlanSchema = z.enum(['free', 'pro']);
export const rsvpStatusSchema = z.enum(['pending', 'attending', 'declined']);
export const tableShapeSchema = z.enum(['round', 'rectangle', 'square', 'oval']);

const nullableStringSchema = z.string().nullable();

const baseRecordSchema = z.object({ id: z.string(), updatedAt: z.number(), updatedBy: z.string() });

const positionedRecordSchema = baseRecordSchema.extend({
  label: z.string(),
  x: z.number(),
  y: z.number(),
  rotation: z.number(),
});

export const tableRecordSchema = positionedRecordSchema.extend({
  number: z.number().nullable(),
  shape: tableShapeSchema,
  seatCount: z.number(),
  isOneSided: z.boolean(),
  isReserved: z.boolean(),
});

export const floorObjectRecordSchema = positionedRecordSchema.extend({
  kind: z.enum(['danceFloor', 'stage', 'bar', 'buffet', 'entrance', 'label']),
  width: z.number(),
  height: z.number(),
});

const guestRecordSchema = baseRecordSchema.extend({
  firstName: z.string(),
  lastName: nullableStringSchema,
  party: nullableStringSchema,
  notes: nullableStringSchema,
  rsvpStatus: rsvpStatusSchema,
  source: z.enum(['manual', 'phone', 'online', 'file']),
  sourceRef: nullableStringSchema,
  tableId: nullableStringSchema,
  seatIndex: z.number().nullable(),
  isCheckedIn: z.boolean(),
});

export function buildDictionarySchema<Schema extends z.ZodType>(
  valueSchema: Schema,
): z.ZodRecord<z.ZodString, Schema> {
  return z.record(z.string(), valueSchema);
}

export const seatingPlanSchema = z.object({
  tables: buildDictionarySchema(tableRecordSchema),
  guests: buildDictionarySchema(guestRecordSchema),
  tags: buildDictionarySchema(baseRecordSchema.extend({ name: z.string(), colour: z.string() })),
  guestTags: buildDictionarySchema(
    baseRecordSchema.extend({ guestId: z.string(), tagId: z.string() }),
  ),
  constraints: buildDictionarySchema(
    baseRecordSchema.extend({
      type: z.enum(['sameTable', 'differentTable']),
      guestIds: z.array(z.string()),
    }),
  ),
  floorObjects: buildDictionarySchema(floorObjectRecordSchema),
});

export const eventRecordSchema = z.object({
  id: z.string(),
  name: z.string(),
  date: nullableStringSchema,
  venueNote: nullableStringSchema,
  ownerId: z.string(),
  ownerPlan: accountPlanSchema,
  memberIds: z.array(z.string()),
  collaboratorIds: z.array(z.string()),
  createdAt: z.number(),
  updatedAt: z.number(),
});

export const profileRecordSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  plan: accountPlanSchema,
  createdAt: z.number(),
});

export const collectionNameSchema = seatingPlanSchema.keyof();

export const conflictsSchema = z.array(
  z.object({
    reason: z.enum(['seatTaken', 'seatRemoved', 'superseded', 'deleted']),
    collection: collectionNameSchema.or(z.literal('events')),
    id: z.string(),
  }),
);
