/** Props of the fields that more than one form contains. */
import { MAX_SEAT_COUNT } from '@/constants/limits';
import { MAX_ROTATION } from '@/schemas/table';

export const SEAT_COUNT_STEPPER_PROPS = { min: 1, max: MAX_SEAT_COUNT } as const;

export const ROTATION_STEPPER_PROPS = {
  name: 'rotation',
  label: 'Rotation',
  min: 0,
  max: MAX_ROTATION,
  step: 15,
  unit: '°',
  isCyclic: true,
} as const;

export const ONE_SIDED_SWITCH_PROPS = {
  title: 'Seats on one side only',
  subtitle: 'For a head table',
} as const;
