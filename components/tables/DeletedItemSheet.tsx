import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

/** Replaces the sheet of a table or floor object that another member deleted. */
export function DeletedItemSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Sheet
      title="No longer on the plan"
      footer={<Button label="Back to the plan" onPress={onClose} />}
      onClose={onClose}
    >
      <AppText color="textSecondary">Someone deleted this while you had it open.</AppText>
    </Sheet>
  );
}
