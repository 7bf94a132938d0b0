import { useMemo } from 'react';

import type { HistoryDirection } from '@/store/slices/history';
import { stepHistory } from '@/store/thunks/planEdits';
import type { Change } from '@/types/change';

import { useRefusalPrompt } from './useRefusalPrompt';
import { useAppDispatch, useAppSelector } from './useStore';
import { useToast } from './useToast';

interface UndoHistory {
  canUndo: boolean;
  canRedo: boolean;
  undoDescription: string | null;
  redoDescription: string | null;
  /** Undoes `change` if it is still in the history; without one, undoes the newest change. */
  undoChange: (change?: Change) => void;
  redoChange: () => void;
}

function useNextDescription(eventId: string, direction: HistoryDirection): string | null {
  return useAppSelector((state) => state.history[eventId]?.[direction].at(-1)?.description ?? null);
}

/** Returns the undo state of `eventId`, and stable functions that step it and toast the result. */
export function useUndoHistory(eventId: string): UndoHistory {
  const dispatch = useAppDispatch();
  const showRefusal = useRefusalPrompt();
  const showToast = useToast();
  const undoDescription = useNextDescription(eventId, 'undo');
  const redoDescription = useNextDescription(eventId, 'redo');

  const steps = useMemo(() => {
    function dispatchStep(direction: HistoryDirection, change?: Change): void {
      const result = dispatch(stepHistory(eventId, direction, change));
      if (!result) return;
      if (result.status === 'refused') return void showRefusal(result.reason, eventId);
      const label = direction === 'undo' ? 'Undone' : 'Redone';
      const messageByStatus = {
        complete: `${label}: ${result.description}`,
        partial: `${label} in part: ${result.description}. Newer edits were kept.`,
        superseded: `Can’t ${direction} “${result.description}”: it has been changed since.`,
      };
      showToast(messageByStatus[result.status]);
    }

    return {
      undoChange: (change?: Change) => dispatchStep('undo', change),
      redoChange: () => dispatchStep('redo'),
    };
  }, [dispatch, eventId, showRefusal, showToast]);

  return {
    canUndo: undoDescription !== null,
    canRedo: redoDescription !== null,
    undoDescription,
    redoDescription,
    ...steps,
  };
}
