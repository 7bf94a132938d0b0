import { useMemo } from 'react';

import type { HistoryDirection } from '@/store/slices/history';
import { stepHistory } from '@/store/thunks/planEdits';

import { useRefusalPrompt } from './useRefusalPrompt';
import { useAppDispatch, useAppSelector } from './useStore';
import { useToast } from './useToast';

export interface UndoHistory {
  canUndo: boolean;
  canRedo: boolean;
  undoChange: () => void;
  redoChange: () => void;
}

/** Returns the undo state of `eventId`, and stable functions that step it and toast the result. */
export function useUndoHistory(eventId: string): UndoHistory {
  const dispatch = useAppDispatch();
  const showRefusal = useRefusalPrompt();
  const showToast = useToast();
  const canUndo = useAppSelector((state) => Boolean(state.history[eventId]?.undo.length));
  const canRedo = useAppSelector((state) => Boolean(state.history[eventId]?.redo.length));

  const steps = useMemo(() => {
    function takeStep(direction: HistoryDirection): void {
      const result = dispatch(stepHistory(eventId, direction));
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

    return { undoChange: () => takeStep('undo'), redoChange: () => takeStep('redo') };
  }, [dispatch, eventId, showRefusal, showToast]);

  return { canUndo, canRedo, ...steps };
}
