import type { ReactElement } from 'react';

import { InviteContent } from '@/components/sharing/InviteContent';
import { InviteResponseButtons } from '@/components/sharing/InviteResponseButtons';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useInvite } from '@/hooks/sharing/useInvite';
import { useSession } from '@/hooks/useSession';
import type { StackScreenProps } from '@/types/navigation';

function InviteView({ token }: { token: string }): ReactElement {
  const { profile } = useSession();
  const controller = useInvite(token);
  return (
    <ScrollScreen
      header={<ScreenHeader title="Invite" subtitle={`Signed in as ${profile?.email}`} />}
      footer={
        controller.lookup?.state === 'valid' && <InviteResponseButtons controller={controller} />
      }
    >
      <InviteContent controller={controller} />
    </ScrollScreen>
  );
}

export function InviteScreen({ route }: StackScreenProps<'Invite'>): ReactElement {
  // The key resets the state when a second link arrives while the screen is open.
  return <InviteView key={route.params.token} token={route.params.token} />;
}
