import { partition } from 'es-toolkit';

import { buildSortKey, sortByKey } from '@/lib/text/compareText';
import type { SeatingEvent } from '@/types/event';

interface EventGroups {
  /** The nearest upcoming event or, when none has a date, the first undated one. */
  featuredEvent: SeatingEvent | undefined;
  /** Nearest first, then the undated events by name. */
  otherEvents: SeatingEvent[];
  /** Most recent first. */
  pastEvents: SeatingEvent[];
}

/** Sorts after every `yyyy-MM-dd` string. */
const UNDATED_SORT_KEY = 'undated';

/** Splits `events` around the calendar day `today`, which counts as upcoming. */
export function groupEvents(events: readonly SeatingEvent[], today: string): EventGroups {
  const sortedEvents = sortByKey(
    events,
    ({ date, name, id }) => `${date ?? UNDATED_SORT_KEY}\t${buildSortKey(name)}\t${id}`,
  );
  const [pastEvents, [featuredEvent, ...otherEvents]] = partition(
    sortedEvents,
    ({ date }) => date !== null && date < today,
  );
  return { featuredEvent, otherEvents, pastEvents: pastEvents.reverse() };
}
