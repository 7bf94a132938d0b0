import { useIsFocused } from '@react-navigation/native';
import { createContext, useEffect, useId } from 'react';

import { useRequiredContext } from './useRequiredContext';

/** A minimum distance from the screen's bottom edge, or 'top', which takes precedence. */
export type ToastPosition = number | 'top';

/** Returns a function that removes the registration. */
export type RegisterToastPosition = (id: string, position: ToastPosition) => () => void;

export const ToastPositionContext = createContext<RegisterToastPosition | null>(null);

/** Keeps toasts clear of the calling component's controls while its screen is focused. */
export function useToastPosition(position: ToastPosition): void {
  const registerPosition = useRequiredContext(ToastPositionContext, 'ToastPositionContext');
  const id = useId();
  const isFocused = useIsFocused();
  useEffect(
    () => (isFocused ? registerPosition(id, position) : undefined),
    [id, isFocused, position, registerPosition],
  );
}
