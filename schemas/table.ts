import { z } from 'zod';

import { MAX_LENGTH, MAX_SEAT_COUNT } from '@/constants/limits';

export const MAX_NEW_TABLE_COUNT = 100;
export const MAX_FIRST_NUMBER = 9999;
export const MAX_ROTATION = 359;

export const rotationSchema = z.int().min(0).max(MAX_ROTATION);

const tableStyleSchema = z.object({
  shape: z.enum(['round', 'rectangle', 'square', 'oval']),
  seatCount: z.int().min(1).max(MAX_SEAT_COUNT),
  isOneSided: z.boolean(),
});

export const addTablesSchema = tableStyleSchema.extend({
  tableCount: z.int().min(1).max(MAX_NEW_TABLE_COUNT),
  firstNumber: z.int().min(0).max(MAX_FIRST_NUMBER),
});

export const tableDetailsSchema = tableStyleSchema.extend({
  label: z
    .string()
    .trim()
    .min(1, 'Enter a name or a number.')
    .max(MAX_LENGTH.tableLabel, `Use at most ${MAX_LENGTH.tableLabel} characters.`),
  rotation: rotationSchema,
  isReserved: z.boolean(),
});

export type AddTablesValues = z.infer<typeof addTablesSchema>;
export type TableDetails = z.infer<typeof tableDetailsSchema>;
