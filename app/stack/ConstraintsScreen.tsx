import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';

import { ConstraintRow } from '@/components/constraints/ConstraintRow';
import { NewConstraintButtons } from '@/components/constraints/NewConstraintButtons';
import { EventGate } from '@/components/sync/EventGate';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { BottomDock } from '@/components/ui/BottomDock';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useEvent } from '@/hooks/useEvent';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import type { StackScreenProps } from '@/types/navigation';

export function ConstraintsScreen({ route }: StackScreenProps<'Constraints'>): ReactElement {
  const { eventId } = route.params;
  const { event, canEdit } = useEvent(eventId);
  const [dockHeight, setDockHeight] = useState(0);
  const constraints = Object.values(useSeatingPlan(eventId).constraints).sort(
    (first, second) => second.updatedAt - first.updatedAt,
  );

  return (
    <EventGate eventId={eventId} title="Seating rules">
      <Screen>
        <ScreenHeader title="Seating rules" subtitle={event?.name} />
        <SyncBanner />
        {constraints.length > 0 ? (
          <CardList
            items={constraints}
            bottomInset={dockHeight}
            renderRow={(constraint) => <ConstraintRow eventId={eventId} constraint={constraint} />}
          />
        ) : (
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={{ flexGrow: 1, paddingBottom: dockHeight }}
          >
            <EmptyState
              icon="link-2"
              title="No seating rules yet"
              message="Rules say who should sit together or apart. Auto-seat follows them, and the plan warns when one is broken."
            />
          </ScrollView>
        )}
        <BottomDock isFormFooter={canEdit} onHeightChange={setDockHeight}>
          {canEdit && <NewConstraintButtons eventId={eventId} />}
        </BottomDock>
      </Screen>
    </EventGate>
  );
}
