import type { ReactElement, ReactNode } from 'react';

import { ListGroup } from './ListGroup';
import { ListRow, type ListRowProps } from './ListRow';
import { SelectionMark } from './SelectionMark';
import { Sheet } from './Sheet';

export interface MenuItem extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'isDisabled'
> {
  onPress: () => void;
  /** When defined, the item has the radio role. */
  isSelected?: boolean;
}

interface MenuSheetProps {
  title: string;
  subtitle?: string;
  items: readonly MenuItem[];
  onClose: () => void;
  /** Content above the items. */
  children?: ReactNode;
}

/** A sheet of actions or options. Pressing an item calls `onClose`, then its `onPress`. */
export function MenuSheet({
  title,
  subtitle,
  items,
  onClose,
  children,
}: MenuSheetProps): ReactElement {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      {children}
      <ListGroup>
        {items.map(({ onPress, isSelected, ...rowProps }, index) => (
          <ListRow
            key={index}
            {...rowProps}
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-checked={isSelected}
            trailing={isSelected === undefined ? null : <SelectionMark isSelected={isSelected} />}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
