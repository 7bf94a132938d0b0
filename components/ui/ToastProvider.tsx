import { omit } from 'es-toolkit';
import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { type ShowToast, ToastContext, type ToastOptions } from '@/hooks/useToast';
import {
  type RegisterToastPosition,
  type ToastPosition,
  ToastPositionContext,
} from '@/hooks/useToastPosition';

import { Toast } from './Toast';

const MIN_DURATION_MS = 4000;
const DURATION_PER_CHARACTER_MS = 80;

function resolvePosition(positions: ToastPosition[]): ToastPosition {
  const offsets = positions.filter((position) => position !== 'top');
  return offsets.length < positions.length ? 'top' : Math.max(0, ...offsets);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<(ToastOptions & { message: string }) | null>(null);
  const [positionById, setPositionById] = useState<Record<string, ToastPosition>>({});

  const showToast = useCallback<ShowToast>((message, options) => {
    setToast({ message, ...options });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  const registerPosition = useCallback<RegisterToastPosition>((id, position) => {
    setPositionById((current) => ({ ...current, [id]: position }));
    return () => setPositionById((current) => omit(current, [id]));
  }, []);

  useEffect(() => {
    if (!toast) return;
    const durationMs =
      toast.durationMs ??
      Math.max(MIN_DURATION_MS, toast.message.length * DURATION_PER_CHARACTER_MS);
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      <ToastPositionContext value={registerPosition}>{children}</ToastPositionContext>
      {toast && (
        <Toast
          {...toast}
          position={resolvePosition(Object.values(positionById))}
          onDismiss={() => setToast(null)}
        />
      )}
    </ToastContext>
  );
}
