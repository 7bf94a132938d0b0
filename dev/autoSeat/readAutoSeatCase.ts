import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { MAX_SEAT_COUNT } from '@/constants/limits';
import {
  buildConstraint,
  buildGuest,
  buildSeatingPlan,
  buildTable,
} from '@/tests/support/builders';
import type { SeatingPlan } from '@/types/seatingPlan';

const caseSchema = z.object({
  tables: z.array(
    z.object({
      id: z.string(),
      seatCount: z.int().min(1).max(MAX_SEAT_COUNT),
      isReserved: z.boolean().default(false),
      x: z.number().default(0),
      y: z.number().default(0),
    }),
  ),
  guests: z.array(
    z.object({
      id: z.string(),
      party: z.string().nullable().default(null),
      tableId: z.string().nullable().default(null),
      seatIndex: z.int().nonnegative().nullable().default(null),
    }),
  ),
  constraints: z
    .array(
      z.object({ type: z.enum(['sameTable', 'differentTable']), guestIds: z.array(z.string()) }),
    )
    .default([]),
});

/** Reads a JSON file of tables, guests and constraints. Throws an error that names invalid fields. */
export function readAutoSeatCase(filePath: string): SeatingPlan {
  const result = caseSchema.safeParse(JSON.parse(readFileSync(filePath, 'utf8')));
  if (!result.success) throw new Error(`${filePath} is invalid:\n${z.prettifyError(result.error)}`);
  const { tables, guests, constraints } = result.data;
  return buildSeatingPlan({
    tables: tables.map((table) => buildTable({ ...table, label: table.id })),
    guests: guests.map(buildGuest),
    constraints: constraints.map(buildConstraint),
  });
}
