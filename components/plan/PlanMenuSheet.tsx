import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { PlanState } from '@/hooks/plan/usePlanState';
import { useRenumberTables } from '@/hooks/tables/useRenumberTables';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEvent } from '@/hooks/useEvent';
import { useEventPreferences } from '@/hooks/useEventPreferences';

interface PlanMenuSheetProps {
  state: PlanState;
  onClose: () => void;
}

export function PlanMenuSheet({ state, onClose }: PlanMenuSheetProps): ReactElement {
  const { eventId, counts, canEdit, setSheet } = state;
  const navigation = useAppNavigation();
  const { isOwner } = useEvent(eventId);
  const { isDayOfMode, isLayoutLocked, updatePreferences } = useEventPreferences(eventId);
  const renumberTables = useRenumberTables(eventId);

  // Day-of mode replaces the toolbar that holds these.
  const toolbarItems = compact<MenuItem | false>([
    {
      icon: 'users',
      title: 'Guests',
      onPress: () => navigation.navigate('EventGuests', { eventId }),
    },
    { icon: 'user-plus', title: 'Share', onPress: () => navigation.navigate('Share', { eventId }) },
    {
      icon: 'file-download-outline',
      title: 'Export',
      onPress: () => navigation.navigate('Export', { eventId }),
    },
    canEdit && {
      icon: 'plus-circle',
      title: 'Add tables',
      onPress: () => setSheet({ type: 'addTables', requiredSeatCount: 1 }),
    },
  ]);
  const items = compact<MenuItem | false>([
    ...(isDayOfMode ? toolbarItems : []),
    {
      icon: 'map-pin',
      title: 'Go to a table',
      isDisabled: counts.tableCount === 0,
      onPress: () => setSheet({ type: 'findTable' }),
    },
    canEdit && {
      icon: 'music',
      title: 'Add to the room',
      subtitle: 'Dance floor, stage, bar and more',
      onPress: () => setSheet({ type: 'addFloorObject', center: state.viewport.getPlanCenter() }),
    },
    canEdit && {
      icon: 'hash',
      title: 'Renumber tables',
      isDisabled: counts.tableCount === 0,
      onPress: renumberTables,
    },
    {
      icon: 'link',
      title: 'Seating rules',
      onPress: () => navigation.navigate('Constraints', { eventId }),
    },
    canEdit && {
      icon: 'tag',
      title: 'Tags',
      onPress: () => navigation.navigate('Tags', { eventId }),
    },
    isOwner && {
      icon: 'edit-2',
      title: 'Edit event',
      onPress: () => navigation.navigate('EventEdit', { eventId }),
    },
    { icon: 'help-circle', title: 'Help', onPress: () => navigation.navigate('Help') },
  ]);

  return (
    <MenuSheet title="Plan options" items={items} onClose={onClose}>
      <ListGroup>
        <SwitchRow
          icon="sun"
          title="Day-of mode"
          aria-label="Day-of mode"
          subtitle={
            canEdit ? 'Check guests in and send updates' : 'Find guests and see what changed'
          }
          value={isDayOfMode}
          onChange={(value) => {
            updatePreferences({ isDayOfMode: value });
            onClose();
          }}
        />
        {canEdit && (
          <SwitchRow
            icon="lock"
            title="Lock layout"
            aria-label="Lock layout"
            subtitle={isDayOfMode ? 'Always on in day-of mode' : 'Tables stay where they are'}
            value={isLayoutLocked || isDayOfMode}
            isDisabled={isDayOfMode}
            onChange={(value) => updatePreferences({ isLayoutLocked: value })}
          />
        )}
      </ListGroup>
    </MenuSheet>
  );
}
