import { omit } from 'es-toolkit';

import type { EventDetails, SeatingEvent } from '@/types/event';
import type { PendingChange } from '@/types/pendingChange';

import { hasFieldConflict } from './inspectOperation';

export type EventsById = Record<string, SeatingEvent>;

/** Returns the fields that the creator of an event writes. */
export function buildEventFields(
  details: EventDetails,
  ownerId: string,
  createdAt: number,
): Omit<SeatingEvent, 'id' | 'ownerPlan'> {
  return {
    ...details,
    ownerId,
    memberIds: [ownerId],
    collaboratorIds: [],
    createdAt,
    updatedAt: createdAt,
  };
}

/** Returns whether an update made at `createdAt` conflicts with a later write to `event`. */
export function isEventUpdateSuperseded(
  event: Pick<SeatingEvent, 'updatedAt'>,
  { before, after }: Record<'before' | 'after', Partial<EventDetails>>,
  createdAt: number,
): boolean {
  return event.updatedAt > createdAt && hasFieldConflict(event, before, after);
}

/** Returns `events` after `change` by `userId`. A change of another kind returns `events`. */
export function applyEventChange(
  events: EventsById,
  { payload, createdAt }: PendingChange,
  userId: string,
): EventsById {
  const id = payload.eventId;
  if (id === null) return events;
  const event = events[id];
  switch (payload.type) {
    case 'createEvent': {
      const fields = buildEventFields(payload.details, userId, createdAt);
      return event ? events : { ...events, [id]: { ...fields, id, ownerPlan: 'free' } };
    }
    case 'updateEvent':
      if (!event || isEventUpdateSuperseded(event, payload, createdAt)) return events;
      return {
        ...events,
        [id]: { ...event, ...payload.after, updatedAt: Math.max(event.updatedAt, createdAt) },
      };
    case 'deleteEvent':
      return omit(events, [id]);
    case 'restoreEvent':
      return event ? events : { ...events, [id]: payload.event };
    default:
      return events;
  }
}
