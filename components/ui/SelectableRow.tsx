import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { SelectionMark } from './SelectionMark';

interface SelectableRowProps extends Omit<ListRowProps, 'aria-checked' | 'trailing'> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
}

export function SelectableRow({ isSelected, ...rowProps }: SelectableRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      aria-checked={isSelected}
      trailing={<SelectionMark isSelected={isSelected} />}
    />
  );
}
