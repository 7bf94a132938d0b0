import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import {
  ConfirmationContext,
  type ConfirmationRequest,
  type RequestConfirmation,
} from '@/hooks/useConfirmation';

import { BackgroundLayer } from './BackgroundLayer';
import { ConfirmationDialog } from './ConfirmationDialog';

interface PendingRequest {
  request: ConfirmationRequest;
  resolve: (isConfirmed: boolean) => void;
}

/** Shows confirmation requests one at a time, in arrival order. */
export function ConfirmationProvider({ children }: { children: ReactNode }): ReactElement {
  const [pendingRequests, setPendingRequests] = useState<PendingRequest[]>([]);
  const current = pendingRequests[0];

  const requestConfirmation = useCallback<RequestConfirmation>((request) => {
    Keyboard.dismiss();
    return new Promise((resolve) =>
      setPendingRequests((queue) => [...queue, { request, resolve }]),
    );
  }, []);

  function answerRequest(isConfirmed: boolean): void {
    setPendingRequests((queue) => queue.filter((pendingRequest) => pendingRequest !== current));
    current?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      <BackgroundLayer isCovered={current !== undefined}>{children}</BackgroundLayer>
      {current && <ConfirmationDialog {...current.request} onAnswer={answerRequest} />}
    </ConfirmationContext>
  );
}
