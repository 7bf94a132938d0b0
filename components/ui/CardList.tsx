import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import { GUTTER } from '@/constants/theme';

import { CardSegment } from './CardSegment';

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
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </CardSegment>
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
