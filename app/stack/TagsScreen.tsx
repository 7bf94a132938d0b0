import { type ReactElement, useState } from 'react';

import { EventGate } from '@/components/sync/EventGate';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { TagSheet } from '@/components/tags/TagSheet';
import { TagSuggestions } from '@/components/tags/TagSuggestions';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ColorDot } from '@/components/ui/ColorDot';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useEvent } from '@/hooks/useEvent';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import { countGuestsByTagId, getSortedTags } from '@/lib/seating/queries';
import { formatCount } from '@/lib/text/formatText';
import type { StackScreenProps } from '@/types/navigation';
import type { Tag } from '@/types/seatingPlan';

export function TagsScreen({ route }: StackScreenProps<'Tags'>): ReactElement {
  const { eventId } = route.params;
  const { event, canEdit } = useEvent(eventId);
  const seatingPlan = useSeatingPlan(eventId);
  const [isCreating, setIsCreating] = useState(false);
  const [editedTagId, setEditedTagId] = useState<string | null>(null);
  const tags = getSortedTags(seatingPlan);
  const editedTag = tags.find((tag) => tag.id === editedTagId);
  const guestCountByTagId = countGuestsByTagId(seatingPlan, Object.values(seatingPlan.guests));

  function renderTag(tag: Tag): ReactElement {
    const usageText = formatCount(guestCountByTagId[tag.id] ?? 0, 'guest');
    return (
      <ListRow
        key={tag.id}
        title={tag.name}
        aria-label={`${tag.name}, ${usageText}`}
        leading={<ColorDot color={tag.colour} size={16} />}
        trailing={
          <>
            <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {usageText}
            </AppText>
            {canEdit && <Icon name="chevron-right" color="outline" />}
          </>
        }
        onPress={canEdit ? () => setEditedTagId(tag.id) : undefined}
      />
    );
  }

  return (
    <EventGate eventId={eventId} title="Tags">
      <ScrollScreen
        header={
          <>
            <ScreenHeader title="Tags" subtitle={event?.name} />
            <SyncBanner />
          </>
        }
        footer={
          canEdit && <Button label="New tag" icon="plus" onPress={() => setIsCreating(true)} />
        }
      >
        {tags.length > 0 ? (
          <ListGroup>{tags.map(renderTag)}</ListGroup>
        ) : (
          <EmptyState
            icon="tag"
            title="No tags yet"
            message="Tags mark diets, children and other needs on the plan and in your PDFs."
          />
        )}
        {canEdit && <TagSuggestions eventId={eventId} />}
      </ScrollScreen>
      {canEdit && isCreating && <TagSheet eventId={eventId} onClose={() => setIsCreating(false)} />}
      {canEdit && editedTag && (
        <TagSheet
          eventId={eventId}
          tag={editedTag}
          guestCount={guestCountByTagId[editedTag.id]}
          onClose={() => setEditedTagId(null)}
        />
      )}
    </EventGate>
  );
}
