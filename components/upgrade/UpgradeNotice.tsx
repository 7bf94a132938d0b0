import type { ComponentProps, ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { UpgradeOutcome } from '@/hooks/account/useUpgrade';

const NOTICE_BY_OUTCOME: Record<UpgradeOutcome, ComponentProps<typeof Notice>> = {
  pending: {
    tone: 'info',
    icon: 'clock',
    title: 'Your upgrade is on its way',
    message: 'Pro switches on as soon as the store confirms it. You can keep planning meanwhile.',
  },
  cancelled: { tone: 'info', title: 'Purchase cancelled', message: 'You haven’t been charged.' },
  unavailable: {
    title: 'Store billing isn’t available',
    message: 'Pro can’t be bought in this version of Sitwell. You haven’t been charged.',
  },
  nothingToRestore: {
    tone: 'info',
    title: 'Nothing to restore',
    message: 'We found no Pro purchase. Check that this is the account you upgraded with.',
  },
};

export function UpgradeNotice({ outcome }: { outcome: UpgradeOutcome }): ReactElement {
  return <Notice {...NOTICE_BY_OUTCOME[outcome]} />;
}
