import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ColorDot } from '@/components/ui/ColorDot';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Sheet } from '@/components/ui/Sheet';
import { usePlanEditor } from '@/hooks/usePlanEditor';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import { useUndoableChange } from '@/hooks/useUndoableChange';
import { formatGuestSelection } from '@/lib/seating/names';
import { countGuestsByTagId, getGuestsByIds, getSortedTags } from '@/lib/seating/queries';
import { createTag, findTagByName, setGuestsTagged } from '@/lib/tags/tagEdits';
import type { Tag } from '@/types/seatingPlan';

import { NewTagField } from './NewTagField';

interface BulkTagSheetProps {
  eventId: string;
  guestIds: readonly string[];
  onClose: () => void;
  /** Called after `onClose` when Done is pressed. */
  onDone?: () => void;
}

/** Tags and untags `guestIds`. Each tap is saved at once, as its own undo step. */
export function BulkTagSheet({
  eventId,
  guestIds,
  onClose,
  onDone,
}: BulkTagSheetProps): ReactElement {
  const seatingPlan = useSeatingPlan(eventId);
  const { createId } = usePlanEditor(eventId);
  const submitWithUndo = useUndoableChange(eventId);
  const [typedName, setTypedName] = useState('');
  const hasTypedName = typedName.trim() !== '';
  const guests = getGuestsByIds(seatingPlan, guestIds);
  const selectionName = formatGuestSelection(guests);
  const tags = getSortedTags(seatingPlan);
  const guestCountByTagId = countGuestsByTagId(seatingPlan, guests);

  function setTagged(tag: Tag, isTagged: boolean): void {
    submitWithUndo(
      setGuestsTagged(seatingPlan, guestIds, tag.id, isTagged),
      `${tag.name} ${isTagged ? 'added to' : 'removed from'} ${selectionName}`,
    );
  }

  function addTag(name: string): void {
    const existingTag = findTagByName(seatingPlan, name);
    if (existingTag) return setTagged(existingTag, true);
    const change = createTag(seatingPlan, createId(), { name }, guestIds);
    submitWithUndo(change, `${name} added to ${selectionName}`);
  }

  function finishTagging(): void {
    if (hasTypedName) addTag(typedName.trim());
    onClose();
    onDone?.();
  }

  function renderTag(tag: Tag): ReactElement {
    const taggedCount = guestCountByTagId[tag.id] ?? 0;
    const isOnAllGuests = taggedCount === guests.length;
    const isMixed = taggedCount > 0 && !isOnAllGuests;
    return (
      <ListRow
        key={tag.id}
        title={tag.name}
        role="checkbox"
        aria-checked={isMixed ? 'mixed' : isOnAllGuests}
        leading={<ColorDot color={tag.colour} size={14} />}
        trailing={
          isMixed ? (
            <>
              <AppText variant="caption" color="textSecondary">
                {taggedCount} of {guests.length}
              </AppText>
              <Icon name="minus-circle" size={24} color="primary" />
            </>
          ) : (
            <SelectionMark isSelected={isOnAllGuests} />
          )
        }
        onPress={() => setTagged(tag, !isOnAllGuests)}
      />
    );
  }

  return (
    <Sheet
      title={`Tag ${selectionName}`}
      subtitle="Tap a tag to add or remove it."
      hasUnsavedChanges={hasTypedName}
      footer={<Button label="Done" onPress={finishTagging} />}
      onClose={onClose}
    >
      <NewTagField
        seatingPlan={seatingPlan}
        value={typedName}
        onChangeText={setTypedName}
        onSubmit={addTag}
      />
      {tags.length > 0 && <ListGroup>{tags.map(renderTag)}</ListGroup>}
    </Sheet>
  );
}
