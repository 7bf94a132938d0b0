import { useMemo } from 'react';

import { selectSeatingPlan } from '@/store/selectors/plans';
import { submitChange } from '@/store/thunks/planEdits';
import type { Change, IdFactory } from '@/types/change';
import type { SeatingPlan } from '@/types/seatingPlan';

import { useRefusalPrompt } from './useRefusalPrompt';
import { useServices } from './useServices';
import { useAppStore } from './useStore';

export interface PlanEditor {
  /** Applies and queues `change`. When a role or limit prevents it, says so and returns false. */
  submitChange: (change: Change) => boolean;
  /** Returns the plan as it is now, without subscribing to it. */
  getSeatingPlan: () => SeatingPlan;
  createId: IdFactory;
}

/** Returns a stable editor for the plan of `eventId`. */
export function usePlanEditor(eventId: string): PlanEditor {
  const store = useAppStore();
  const { createId } = useServices();
  const showRefusal = useRefusalPrompt();
  return useMemo(
    () => ({
      submitChange(change) {
        const reason = store.dispatch(submitChange(eventId, change));
        if (reason) void showRefusal(reason, eventId);
        return reason === null;
      },
      getSeatingPlan: () => selectSeatingPlan(store.getState(), eventId),
      createId,
    }),
    [createId, eventId, showRefusal, store],
  );
}
