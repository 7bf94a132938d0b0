import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { GUTTER, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface CardListProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  /** The list scrolls to its top when this value changes. */
  scrollResetKey?: string;
  header?: ReactElement;
  footer?: ReactElement | null;
  emptyState?: ReactElement;
  bottomInset?: number;
}

/** A virtualized list whose rows are drawn as one card with dividers. */
export function CardList<Item extends { id: string }>({
  items,
  renderRow,
  scrollResetKey,
  header,
  footer,
  emptyState,
  bottomInset = 0,
}: CardListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            { backgroundColor: colors.surface, borderColor: colors.divider },
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
          ]}
        >
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottomInset + GUTTER }}
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
}

const styles = StyleSheet.create({
  row: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
