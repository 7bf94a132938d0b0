import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface ToastOptions {
  tone?: 'neutral' | 'error';
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

export type ShowToast = (message: string, options?: ToastOptions) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Returns a stable function that replaces the visible toast. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
