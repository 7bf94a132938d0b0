import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import {
  type AutoSeatSummary,
  buildAutoSeatChange,
  summarizeAutoSeat,
} from '@/lib/autoSeat/autoSeatResult';
import { runSolver } from '@/lib/autoSeat/runSolver';
import type { SeatByGuestId } from '@/lib/autoSeat/solveAutoSeat';
import { applyChange } from '@/lib/changes/applyChange';
import { getSeatingCounts } from '@/lib/seating/queries';
import { formatCount } from '@/lib/text/formatText';
import type { SeatingPlan } from '@/types/seatingPlan';

import { useEvent } from './useEvent';
import { usePlanEditor } from './usePlanEditor';
import { useSeatingPlan } from './useSeatingPlan';
import { useToast } from './useToast';

export interface AutoSeat {
  /** True from the start of solving until the result is applied or cancelled. */
  isActive: boolean;
  /** The current plan with the proposed seats; null until the first result. */
  previewPlan: SeatingPlan | null;
  summary: AutoSeatSummary | null;
  /** The fraction of guests with a table so far; null unless the solver is running. */
  progress: number | null;
  /** Solves with a new seed. */
  startAutoSeat: () => void;
  applyAutoSeat: () => void;
  cancelAutoSeat: () => void;
}

export function useAutoSeat(eventId: string): AutoSeat {
  const seatingPlan = useSeatingPlan(eventId);
  const { canEdit } = useEvent(eventId);
  const { getSeatingPlan, submitChange } = usePlanEditor(eventId);
  const showToast = useToast();
  const [seatByGuestId, setSeatByGuestId] = useState<SeatByGuestId | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  const seedRef = useRef(0);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  // Derived from the live plan, so a collaborator's edit during the preview is not overwritten.
  const preview = useMemo(() => {
    if (!seatByGuestId || !canEdit) return null;
    const change = buildAutoSeatChange(seatingPlan, seatByGuestId);
    const plan = applyChange(seatingPlan, change);
    return { change, plan, summary: summarizeAutoSeat(seatingPlan, plan) };
  }, [canEdit, seatByGuestId, seatingPlan]);

  const startAutoSeat = useCallback(async () => {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    seedRef.current += 1;
    const plan = getSeatingPlan();
    setProgress(0);
    const result = await runSolver(plan, seedRef.current, {
      signal: abortControllerRef.current.signal,
      onProgress: (remainingCount) =>
        setProgress(1 - remainingCount / getSeatingCounts(plan).unseatedCount),
    });
    if (!result) return;
    setSeatByGuestId(result);
    setProgress(null);
  }, [getSeatingPlan]);

  const cancelAutoSeat = useCallback(() => {
    abortControllerRef.current?.abort();
    setSeatByGuestId(null);
    setProgress(null);
  }, []);

  function applyAutoSeat(): void {
    if (!preview || !submitChange(preview.change)) return;
    cancelAutoSeat();
    showToast(`${formatCount(preview.summary.seatedCount, 'guest')} seated`);
  }

  return {
    isActive: progress !== null || preview !== null,
    previewPlan: preview?.plan ?? null,
    summary: preview?.summary ?? null,
    progress,
    startAutoSeat,
    applyAutoSeat,
    cancelAutoSeat,
  };
}
