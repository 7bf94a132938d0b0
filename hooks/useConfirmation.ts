import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel"; null omits the button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

/** Resolves to true when the user confirms, and to false on any dismissal. */
export type RequestConfirmation = (request: ConfirmationRequest) => Promise<boolean>;

export const ConfirmationContext = createContext<RequestConfirmation | null>(null);

/** Returns a stable function that opens a confirmation dialog above screens and sheets. */
export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, 'ConfirmationContext');
}
