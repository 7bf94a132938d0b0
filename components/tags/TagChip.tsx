import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ColorDot } from '@/components/ui/ColorDot';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { Tag } from '@/types/seatingPlan';

type TagAppearance = Pick<Tag, 'name' | 'colour'>;

/** A tag's name on a tint of its colour. It is not a control. */
export function TagChip({ tag }: { tag: TagAppearance }): ReactElement {
  const { isDark } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: `${tag.colour}${isDark ? '3d' : '24'}` }]}>
      <ColorDot color={tag.colour} size={7} />
      <AppText variant="small" weight="semibold" numberOfLines={1} style={styles.name}>
        {tag.name}
      </AppText>
    </View>
  );
}

/** The chips of `tags` below a row's text, wrapped over as many lines as they need. */
export function TagChipList({ tags }: { tags: readonly TagAppearance[] }): ReactElement {
  return (
    <View style={styles.list}>
      {tags.map((tag, index) => (
        <TagChip key={index} tag={tag} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
  name: { flexShrink: 1 },
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 4 },
});
