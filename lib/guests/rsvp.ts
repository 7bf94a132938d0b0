import type { RsvpStatus } from '@/types/seatingPlan';

export const LABEL_BY_RSVP_STATUS: Record<RsvpStatus, string> = {
  pending: 'Pending',
  attending: 'Attending',
  declined: 'Declined',
};

export const RSVP_OPTIONS = (['pending', 'attending', 'declined'] as const).map((value) => ({
  value,
  label: LABEL_BY_RSVP_STATUS[value],
}));
