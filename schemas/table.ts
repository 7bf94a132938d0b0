import { z } from 'zod';

import { MAX_LENGTH, MAX_SEAT_COUNT } from '@/constants/limits';

import { tableShapeSchema } from './records';
import { buildTextSchema } from './text';

export const MAX_NEW_TABLE_COUNT = 100;
export const MAX_FIRST_NUMBER = 9999;
export const MAX_ROTATION = 359;

export const rotationSchema = z.int().min(0).max(MAX_ROTATION);

const tableStyleSchema = z.object({
  shape: tableShapeSchema,
  seatCount: z.int().min(1).max(MAX_SEAT_COUNT),
  isOneSided: z.boolean(),
});

export const addTablesSchema = tableStyleSchema.extend({
  tableCount: z.int().min(1).max(MAX_NEW_TABLE_COUNT),
  firstNumber: z.int().min(0).max(MAX_FIRST_NUMBER),
});

export const tableDetailsSchema = tableStyleSchema.extend({
  label: buildTextSchema(MAX_LENGTH.tableLabel).min(1, 'Enter a name or a number.'),
  rotation: rotationSchema,
  isReserved: z.boolean(),
});

export type AddTablesValues = z.infer<typeof addTablesSchema>;
export type TableDetails = z.infer<typeof tableDetailsSchema>;
