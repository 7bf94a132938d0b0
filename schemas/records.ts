/** The shapes of the server's documents. `firestore.rules` checks their lengths. */
import { z } from 'zod';

import { MAX_SEAT_COUNT } from '@/constants/limits';

import { tagSchema } from './tag';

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
  seatCount: z.int().min(1).max(MAX_SEAT_COUNT),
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
  seatIndex: z.int().min(0).nullable(),
  isCheckedIn: z.boolean(),
});

export function buildDictionarySchema<Schema extends z.ZodType>(
  valueSchema: Schema,
): z.ZodRecord<z.ZodString, Schema> {
  return z.record(z.string(), valueSchema);
}

const tagRecordSchema = baseRecordSchema.extend({
  name: z.string(),
  colour: tagSchema.shape.colour,
});

const guestTagRecordSchema = baseRecordSchema.extend({ guestId: z.string(), tagId: z.string() });

const constraintRecordSchema = baseRecordSchema.extend({
  type: z.enum(['sameTable', 'differentTable']),
  guestIds: z.array(z.string()),
});

export const seatingPlanSchema = z.object({
  tables: buildDictionarySchema(tableRecordSchema),
  guests: buildDictionarySchema(guestRecordSchema),
  tags: buildDictionarySchema(tagRecordSchema),
  guestTags: buildDictionarySchema(guestTagRecordSchema),
  constraints: buildDictionarySchema(constraintRecordSchema),
  floorObjects: buildDictionarySchema(floorObjectRecordSchema),
});

function buildUpdatesSchema<Item extends { id: string }>(
  recordSchema: z.ZodType<Item>,
): z.ZodType<Record<string, Item | null> | undefined> {
  return buildDictionarySchema(recordSchema.nullable())
    .refine((updates) => Object.entries(updates).every(([id, record]) => (record?.id ?? id) === id))
    .optional();
}

export const recordUpdatesSchema = z.object({
  tables: buildUpdatesSchema(tableRecordSchema),
  guests: buildUpdatesSchema(guestRecordSchema),
  tags: buildUpdatesSchema(tagRecordSchema),
  guestTags: buildUpdatesSchema(guestTagRecordSchema),
  constraints: buildUpdatesSchema(constraintRecordSchema),
  floorObjects: buildUpdatesSchema(floorObjectRecordSchema),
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
