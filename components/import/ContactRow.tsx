import { memo, type ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { IconCircle } from '@/components/ui/IconCircle';
import { SelectableRow } from '@/components/ui/SelectableRow';
import type { ContactOption } from '@/lib/import/contacts';
import { formatGuestName, formatInitials } from '@/lib/seating/names';

interface ContactRowProps {
  option: ContactOption;
  isSelected: boolean;
  isOnList: boolean;
  onChange: (options: readonly ContactOption[], isSelected: boolean) => void;
}

export const ContactRow = memo(function ContactRow({
  option,
  isSelected,
  isOnList,
  onChange,
}: ContactRowProps): ReactElement {
  return (
    <SelectableRow
      role="checkbox"
      isSelected={isSelected}
      title={formatGuestName(option)}
      subtitle={isOnList ? 'Already on your list' : option.groups.join(', ')}
      leading={
        isOnList ? (
          <IconCircle icon="user-check" tone="success" size={40} />
        ) : (
          <Avatar initials={formatInitials(option)} />
        )
      }
      onPress={() => onChange([option], !isSelected)}
    />
  );
});
