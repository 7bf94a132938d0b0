import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** Replaces a screen that edits guests when the user's role changes to viewer. */
export function ViewerNoticeScreen({ title }: { title: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScrollScreen header={<ScreenHeader title={title} />}>
      <EmptyState
        icon="eye"
        title="You’re a viewer of this event"
        message="To add or edit guests, ask the owner to make you a collaborator."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </ScrollScreen>
  );
}
