import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUndoHistory } from '@/hooks/useUndoHistory';

/** The guest list's header buttons, for members who can edit. */
export function GuestListActions({ eventId }: { eventId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { canUndo, canRedo, undoDescription, redoDescription, undoChange, redoChange } =
    useUndoHistory(eventId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="tag"
        label="Tags"
        onPress={() => navigation.navigate('Tags', { eventId })}
      />
      <IconButton
        icon="download"
        label="Import guests"
        onPress={() => navigation.navigate('Import', { eventId })}
      />
      <IconButton icon="more-horizontal" label="More" onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <MenuSheet
          title="Guest list"
          items={[
            {
              icon: 'corner-up-left',
              title: 'Undo',
              subtitle: undoDescription ?? undefined,
              isDisabled: !canUndo,
              onPress: undoChange,
            },
            {
              icon: 'corner-up-right',
              title: 'Redo',
              subtitle: redoDescription ?? undefined,
              isDisabled: !canRedo,
              onPress: redoChange,
            },
            {
              icon: 'link',
              title: 'Seating rules',
              subtitle: 'Who sits together or apart',
              onPress: () => navigation.navigate('Constraints', { eventId }),
            },
            {
              icon: 'grid',
              title: 'Open the plan',
              onPress: () => navigation.navigate('Plan', { eventId }, { pop: true }),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
