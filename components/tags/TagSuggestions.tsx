import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipLayouts';
import { Field } from '@/components/ui/Field';
import { usePlanEditor } from '@/hooks/usePlanEditor';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import { useUndoableChange } from '@/hooks/useUndoableChange';
import { createTag } from '@/lib/tags/tagEdits';
import { getTagSuggestions } from '@/lib/tags/tagSuggestions';

/** Common tags that the event lacks, each added by one tap. */
export function TagSuggestions({ eventId }: { eventId: string }): ReactElement | null {
  const seatingPlan = useSeatingPlan(eventId);
  const { createId } = usePlanEditor(eventId);
  const submitWithUndo = useUndoableChange(eventId);
  const groups = getTagSuggestions(seatingPlan);
  if (groups.length === 0) return null;

  function addTag(name: string): void {
    submitWithUndo(createTag(seatingPlan, createId(), { name }), `${name} added`);
  }

  return (
    <View style={styles.container}>
      <AppText role="heading" variant="section">
        Add with one tap
      </AppText>
      {groups.map(({ title, names }) => (
        <Field key={title} label={title}>
          <ChipGroup>
            {names.map((name) => (
              <Chip
                key={name}
                icon="plus"
                label={name}
                accessibilityLabel={`Add tag ${name}`}
                onPress={() => addTag(name)}
              />
            ))}
          </ChipGroup>
        </Field>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 12, marginTop: 4 },
});
