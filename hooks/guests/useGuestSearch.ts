import { useMemo, useState } from 'react';

import { searchGuests } from '@/lib/guests/searchGuests';
import type { Guest, SeatingPlan } from '@/types/seatingPlan';

export interface GuestSearch {
  query: string;
  setQuery: (query: string) => void;
  matches: readonly Guest[];
}

export function useGuestSearch(seatingPlan: SeatingPlan): GuestSearch {
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchGuests(seatingPlan, query), [query, seatingPlan]);
  return { query, setQuery, matches };
}
