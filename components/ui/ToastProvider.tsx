import { omit } from 'es-toolkit';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { type ShowToast, ToastContext, type ToastOptions } from '@/hooks/useToast';
import {
  type RegisterToastPosition,
  type ToastPosition,
  ToastPositionContext,
} from '@/hooks/useToastPosition';

import { Toast } from './Toast';
import { ToastStack } from './ToastStack';

interface VisibleToast extends ToastOptions {
  id: number;
  message: string;
}

let toastCount = 0;

function resolvePosition(positions: ToastPosition[]): ToastPosition {
  const offsets = positions.filter((position) => position !== 'top');
  return offsets.length < positions.length ? 'top' : Math.max(0, ...offsets);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toasts, setToasts] = useState<VisibleToast[]>([]);
  const [positionById, setPositionById] = useState<Record<string, ToastPosition>>({});

  const showToast = useCallback<ShowToast>((message, options) => {
    toastCount += 1;
    const toast = { id: toastCount, message, ...options };
    setToasts((current) => [...current.filter(({ durationMs }) => durationMs), toast]);
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  const registerPosition = useCallback<RegisterToastPosition>((id, position) => {
    setPositionById((current) => ({ ...current, [id]: position }));
    return () => setPositionById((current) => omit(current, [id]));
  }, []);

  function dismissToast(id: number): void {
    setToasts((current) => current.filter((toast) => toast.id !== id));
  }

  return (
    <ToastContext value={showToast}>
      <ToastPositionContext value={registerPosition}>{children}</ToastPositionContext>
      {toasts.length > 0 && (
        <ToastStack position={resolvePosition(Object.values(positionById))}>
          {toasts.map(({ id, ...toast }) => (
            <Toast key={id} {...toast} onDismiss={() => dismissToast(id)} />
          ))}
        </ToastStack>
      )}
    </ToastContext>
  );
}
