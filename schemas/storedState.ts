import { z } from 'zod';

import {
  buildDictionarySchema,
  collectionNameSchema,
  conflictsSchema,
  eventRecordSchema,
  floorObjectRecordSchema,
  profileRecordSchema,
  seatingPlanSchema,
  tableRecordSchema,
} from './records';

export const storageManifestSchema = z.object({
  nextChunkId: z.number(),
  /** For each list, the chunk ids of each page. */
  chunkIdsByList: buildDictionarySchema(z.array(z.array(z.number()))),
});

// Field values are left to the server's rules, which fail one change and not the whole queue.
const fieldsSchema = z.object({});
const recordReferenceSchema = z.object({ collection: collectionNameSchema, id: z.string() });

const operationSchema = z.discriminatedUnion('type', [
  recordReferenceSchema.extend({ type: z.literal('create'), after: fieldsSchema }),
  recordReferenceSchema.extend({
    type: z.literal('update'),
    before: fieldsSchema,
    after: fieldsSchema,
  }),
  recordReferenceSchema.extend({ type: z.literal('delete'), before: fieldsSchema }),
]);

const eventPayloadSchema = z.object({ eventId: z.string() });

const payloadSchema = z.discriminatedUnion('type', [
  eventPayloadSchema.extend({
    type: z.literal('editPlan'),
    operations: z.array(operationSchema),
    isRevert: z.boolean(),
  }),
  eventPayloadSchema.extend({ type: z.literal('recordExport'), content: z.string() }),
  eventPayloadSchema.extend({
    type: z.literal('createEvent'),
    details: eventRecordSchema.pick({ name: true, date: true, venueNote: true }),
  }),
  eventPayloadSchema.extend({
    type: z.literal('updateEvent'),
    before: fieldsSchema,
    after: fieldsSchema,
  }),
  eventPayloadSchema.extend({ type: z.literal('deleteEvent') }),
  eventPayloadSchema.extend({ type: z.literal('restoreEvent'), event: eventRecordSchema }),
  z.object({ type: z.literal('renameUser'), eventId: z.null(), displayName: z.string() }),
]);

const pendingChangeSchema = z.object({
  id: z.string(),
  actionId: z.string(),
  clientId: z.string(),
  sequenceNumber: z.number(),
  description: z.string(),
  payload: payloadSchema,
  createdAt: z.number(),
  status: z.enum(['queued', 'sent', 'failed']),
  failureReason: z
    .enum([
      'eventLimit',
      'guestLimit',
      'guestCeiling',
      'tableCeiling',
      'readOnly',
      'eventUnavailable',
      'rejected',
    ])
    .nullable(),
});

const eventSummarySchema = z.object({
  guestCount: z.number(),
  seatedCount: z.number(),
  declinedCount: z.number(),
  tables: z.array(tableRecordSchema.extend({ occupiedSeatIndexes: z.array(z.number()) })),
  floorObjects: z.array(floorObjectRecordSchema),
});

const exportSnapshotsSchema = buildDictionarySchema(
  z.object({ exportedAt: z.number(), content: z.string() }),
);

const noticeSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('conflict'),
    eventId: z.string().nullable(),
    description: z.string(),
    conflicts: conflictsSchema,
  }),
  z.object({ type: z.literal('failure'), description: z.string() }),
  z.object({ type: z.literal('eventRemoved'), eventName: z.string() }),
]);

/** The schema of each persisted slice of the store. */
export const storedSliceSchemas = {
  account: z.object({
    profile: profileRecordSchema.nullable(),
    clockOffsetMs: z.number().nullable(),
  }),
  confirmedPlans: buildDictionarySchema(seatingPlanSchema),
  events: z.object({
    isLoaded: z.boolean(),
    confirmedById: buildDictionarySchema(eventRecordSchema),
    summaryById: buildDictionarySchema(eventSummarySchema),
  }),
  exportSnapshots: z.object({
    confirmedByEventId: exportSnapshotsSchema,
    deviceOnlyByEventId: exportSnapshotsSchema,
  }),
  lastCommitTimes: buildDictionarySchema(z.number()),
  notices: z.array(noticeSchema),
  pendingChanges: z.array(pendingChangeSchema),
  preferences: z.object({
    currentEventId: z.string().nullable(),
    byEventId: buildDictionarySchema(
      z.object({ isLayoutLocked: z.boolean(), isDayOfMode: z.boolean() }),
    ),
    exportOptions: z
      .object({
        format: z.enum([
          'listByTable',
          'listByGuest',
          'tableView',
          'catering',
          'placeCards',
          'csv',
        ]),
        includesTags: z.boolean(),
        paperSize: z.enum(['a4', 'letter']),
      })
      .partial(),
  }),
};
