import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { IconCircle } from '@/components/ui/IconCircle';
import { SearchField } from '@/components/ui/SearchField';
import { buildDrawerRows, type DrawerRow } from '@/lib/canvas/drawerRows';
import { getGuestTags, getSeatingCounts, getSortedTags } from '@/lib/seating/queries';
import type { SeatingPlan } from '@/types/seatingPlan';

import { DrawerGuestRow, DrawerHeading, DrawerPartyRow, type DrawerRowOptions } from './DrawerRows';

interface DrawerContentProps {
  seatingPlan: SeatingPlan;
  selectedGuestIds: readonly string[];
  activeTagId: string | null;
  rowOptions: DrawerRowOptions;
  onTagChange: (tagId: string | null) => void;
}

function DrawerEmptyState({ isEveryoneSeated }: { isEveryoneSeated: boolean }): ReactElement {
  return (
    <View style={styles.emptyState}>
      <IconCircle
        icon={isEveryoneSeated ? 'check' : 'search'}
        tone={isEveryoneSeated ? 'success' : 'primary'}
        size={52}
      />
      <AppText variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
        {isEveryoneSeated
          ? 'Everyone has a seat.'
          : 'Nobody here matches. Try another name or tag.'}
      </AppText>
    </View>
  );
}

/** The search field, tag filter and virtualized list of the guests who need a seat. */
export const DrawerContent = memo(function DrawerContent({
  seatingPlan,
  selectedGuestIds,
  activeTagId,
  rowOptions,
  onTagChange,
}: DrawerContentProps): ReactElement {
  const [query, setQuery] = useState('');
  const rows = useMemo(
    () => buildDrawerRows(seatingPlan, query, activeTagId),
    [activeTagId, query, seatingPlan],
  );
  if (getSeatingCounts(seatingPlan).unseatedCount === 0) {
    return <DrawerEmptyState isEveryoneSeated />;
  }

  const tags = getSortedTags(seatingPlan);
  const selectedIds = new Set(selectedGuestIds);

  function renderRow({ item: row }: { item: DrawerRow }): ReactElement {
    switch (row.type) {
      case 'noPartyHeading':
        return <DrawerHeading title="Other guests" />;
      case 'party':
        return (
          <DrawerPartyRow
            party={row.party}
            guestIds={row.guestIds}
            isSelected={row.guestIds.every((guestId) => selectedIds.has(guestId))}
            options={rowOptions}
          />
        );
      case 'guest':
        return (
          <DrawerGuestRow
            guest={row.guest}
            tags={getGuestTags(seatingPlan, row.guest.id)}
            isSelected={selectedIds.has(row.guest.id)}
            options={rowOptions}
          />
        );
    }
  }

  return (
    <>
      <SearchField
        label="Search unseated guests"
        placeholder="Search"
        icon={query ? undefined : 'search'}
        value={query}
        onChangeText={setQuery}
        maxFontSizeMultiplier={1.4}
        containerStyle={styles.search}
        style={styles.searchInput}
      />
      <View style={styles.tags}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.tagRow}
        >
          {tags.map(({ id, name, colour }) => (
            <Chip
              key={id}
              label={name}
              dotColor={colour}
              isSelected={id === activeTagId}
              onPress={() => onTagChange(id === activeTagId ? null : id)}
            />
          ))}
        </ScrollView>
      </View>
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={<DrawerEmptyState isEveryoneSeated={false} />}
      />
    </>
  );
});

const styles = StyleSheet.create({
  search: { marginHorizontal: 8 },
  searchInput: { minHeight: 42, paddingLeft: 10, paddingRight: 0, fontSize: 15 },
  tags: { paddingVertical: 4 },
  tagRow: { gap: 6, paddingHorizontal: 8 },
  emptyState: { alignItems: 'center', gap: 10, paddingHorizontal: 12, paddingVertical: 28 },
});
