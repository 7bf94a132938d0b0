import { zodResolver } from '@hookform/resolvers/zod';
import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { resolvePartyName } from '@/lib/guests/parties';
import { formatGuestSelection } from '@/lib/seating/names';
import { partySchema } from '@/schemas/guest';
import type { Guest, SeatingPlan } from '@/types/seatingPlan';

import { PartyField } from './PartyField';

interface BulkPartySheetProps {
  seatingPlan: SeatingPlan;
  guests: readonly Guest[];
  /** `party` is null to remove `guests` from their parties. */
  onSubmit: (party: string | null) => void;
  onClose: () => void;
}

export function BulkPartySheet({
  seatingPlan,
  guests,
  onSubmit,
  onClose,
}: BulkPartySheetProps): ReactElement {
  const parties = uniq(guests.map((guest) => guest.party));
  const sharedParty = parties.length === 1 ? (parties[0] ?? '') : '';
  const lastName = guests[0]?.lastName ?? '';
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(partySchema),
    defaultValues: { party: sharedParty },
  });
  const submitParty = handleSubmit(({ party }) =>
    onSubmit(resolvePartyName(seatingPlan, party, sharedParty)),
  );

  return (
    <Sheet
      title="Set party"
      subtitle={formatGuestSelection(guests)}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label="Save" onPress={submitParty} />}
      onClose={onClose}
    >
      <PartyField
        control={control}
        name="party"
        seatingPlan={seatingPlan}
        hints={{ lastName }}
        onSubmit={submitParty}
      />
      {parties.some(Boolean) && (
        <Button
          label="Remove from party"
          variant="text"
          size="small"
          onPress={() => onSubmit(null)}
        />
      )}
    </Sheet>
  );
}
