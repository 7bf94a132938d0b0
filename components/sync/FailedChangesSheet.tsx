import { groupBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useRefusalPrompt } from '@/hooks/useRefusalPrompt';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { formatCount } from '@/lib/text/formatText';
import { type FailedAction, selectFailedActions } from '@/store/selectors/queue';
import { dismissFailedChanges, retryFailedChanges } from '@/store/thunks/failedChanges';

import { FailedChangeGroup } from './FailedChangeGroup';

/** Lists the changes that the server refused, to retry or discard. */
export function FailedChangesSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const showRefusal = useRefusalPrompt();
  const failedActions = useAppSelector(selectFailedActions);
  const actionsByCause = groupBy(
    failedActions,
    ([{ payload, failureReason }]) => `${payload.eventId}/${failureReason}`,
  );

  function retryActions(): void {
    const refusal = dispatch(retryFailedChanges());
    if (refusal) void showRefusal(refusal.reason, refusal.eventId);
  }

  async function discardActions(actions: FailedAction[]): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Discard ${formatCount(actions.length, 'change')}?`,
      message: 'Once discarded, a change can’t be tried again.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed) dispatch(dismissFailedChanges(actions.flat()));
  }

  return (
    <Sheet
      title="Changes not saved"
      subtitle="They’re kept on this phone until you discard them."
      onClose={onClose}
      footer={
        <>
          <Button label="Try again" onPress={retryActions} />
          <Button
            variant="text"
            size="small"
            label="Discard all"
            onPress={() => discardActions(failedActions)}
          />
        </>
      }
    >
      {Object.entries(actionsByCause).map(([cause, actions]) => (
        <FailedChangeGroup
          key={cause}
          actions={actions}
          onDiscard={(action) => discardActions([action])}
        />
      ))}
    </Sheet>
  );
}
