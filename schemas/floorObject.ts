import { z } from 'zod';

import { MAX_LENGTH } from '@/constants/limits';

import { rotationSchema } from './table';
import { buildTextSchema } from './text';

/** The allowed widths and heights of a floor object, in plan units. */
export const SIDE_LENGTH_RANGE = { min: 40, max: 4000, step: 20 };

const sideLengthSchema = z.number().min(SIDE_LENGTH_RANGE.min).max(SIDE_LENGTH_RANGE.max);

export const floorObjectDetailsSchema = z.object({
  label: buildTextSchema(MAX_LENGTH.floorObjectLabel).min(1, 'Enter a name.'),
  width: sideLengthSchema,
  height: sideLengthSchema,
  rotation: rotationSchema,
});

export const customLabelSchema = floorObjectDetailsSchema.pick({ label: true });

export type FloorObjectDetails = z.infer<typeof floorObjectDetailsSchema>;
