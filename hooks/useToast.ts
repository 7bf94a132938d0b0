import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface ToastOptions {
  tone?: 'neutral' | 'error';
  action?: { label: string; onPress: () => void };
  /** Keeps the toast for this long; without it, the next toast replaces it. */
  durationMs?: number;
}

export type ShowToast = (message: string, options?: ToastOptions) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Returns a stable function that shows a toast. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
