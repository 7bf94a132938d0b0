import type { RsvpStatus } from '@/types/seatingPlan';

export const RSVP_STATUSES: readonly RsvpStatus[] = ['pending', 'attending', 'declined'];

export const LABEL_BY_RSVP_STATUS: Record<RsvpStatus, string> = {
  pending: 'Pending',
  attending: 'Attending',
  declined: 'Declined',
};
