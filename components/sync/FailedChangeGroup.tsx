import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEvent } from '@/hooks/useEvent';
import { useAppSelector } from '@/hooks/useStore';
import { explainFailure } from '@/lib/changes/syncMessages';
import { formatCount } from '@/lib/text/formatText';
import { selectOwnerPlan } from '@/store/selectors/events';
import type { FailedAction } from '@/store/selectors/queue';

interface FailedChangeGroupProps {
  /** Actions of one event that failed for one reason. */
  actions: FailedAction[];
  onDiscard: (action: FailedAction) => void;
}

const MAX_ROW_COUNT = 50;

export function FailedChangeGroup({ actions, onDiscard }: FailedChangeGroupProps): ReactElement {
  const navigation = useAppNavigation();
  const eventId = actions[0]?.[0].payload.eventId ?? '';
  const reason = actions[0]?.[0].failureReason ?? 'rejected';
  const { event, isOwner } = useEvent(eventId);
  const ownerPlan = useAppSelector((state) => selectOwnerPlan(state, eventId));
  const { title, message, isUpgradable } = explainFailure(reason, isOwner);
  const isLimitLifted = ownerPlan === 'pro' && (reason === 'guestLimit' || reason === 'eventLimit');
  const upgradeAction = { label: 'See Pro', onPress: () => navigation.navigate('Upgrade') };

  return (
    <>
      {isLimitLifted ? (
        <Notice
          tone="success"
          title="Pro is active"
          message="There’s room now. Try again to save these changes."
        />
      ) : (
        <Notice title={title} message={message} action={isUpgradable ? upgradeAction : undefined} />
      )}
      <ListGroup>
        {actions.slice(0, MAX_ROW_COUNT).map((action) => {
          const [{ actionId, description }] = action;
          return (
            <ListRow
              key={actionId}
              title={description}
              subtitle={event?.name}
              trailing={
                <IconButton
                  icon="trash-2"
                  label={`Discard ${description}`}
                  onPress={() => onDiscard(action)}
                />
              }
            />
          );
        })}
        {actions.length > MAX_ROW_COUNT && (
          <ListRow title={`And ${formatCount(actions.length - MAX_ROW_COUNT, 'more change')}`} />
        )}
      </ListGroup>
    </>
  );
}
