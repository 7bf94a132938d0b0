import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { GuestConstraints } from '@/components/constraints/GuestConstraints';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useDeleteGuests } from '@/hooks/guests/useDeleteGuests';
import { useResolveTagIds } from '@/hooks/guests/useResolveTagIds';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { usePlanEditor } from '@/hooks/usePlanEditor';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import { useToast } from '@/hooks/useToast';
import { useUndoableChange } from '@/hooks/useUndoableChange';
import { addPlusOne, updateGuest } from '@/lib/guests/guestEdits';
import { buildGuestInput, buildGuestUpdate } from '@/lib/guests/guestForm';
import { isUnnamedPlusOne } from '@/lib/guests/nameKey';
import { formatGuestName } from '@/lib/seating/names';
import { guestSchema } from '@/schemas/guest';
import type { Guest } from '@/types/seatingPlan';

import { GuestFormFields } from './GuestFormFields';
import { GuestSeatCard } from './GuestSeatCard';

interface EditGuestFormProps {
  eventId: string;
  guest: Guest;
}

export function EditGuestForm({ eventId, guest }: EditGuestFormProps): ReactElement {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { submitChange, getSeatingPlan, createId } = usePlanEditor(eventId);
  const submitWithUndo = useUndoableChange(eventId);
  const confirmAndDelete = useDeleteGuests(eventId);
  const resolveTagIds = useResolveTagIds(eventId);
  const currentInput = buildGuestInput(useSeatingPlan(eventId), guest);
  // Unedited fields follow the plan. Tags are saved as a difference, so their baseline is fixed.
  const [baselineTagIds, setBaselineTagIds] = useState(currentInput.tagIds);
  const savedInput = { ...currentInput, tagIds: baselineTagIds };
  const form = useForm({
    resolver: zodResolver(guestSchema),
    values: savedInput,
    resetOptions: { keepDirtyValues: true },
  });
  const releaseDiscardGuard = useDiscardGuard(Object.keys(form.formState.dirtyFields).length > 0);

  /** Returns a handler that validates and saves the form, then calls `onSaved`. */
  function createSaveHandler(onSaved: () => void): () => void {
    return form.handleSubmit(({ newTagName, ...values }) => {
      const tagIds = resolveTagIds({ tagIds: values.tagIds, newTagName });
      const update = buildGuestUpdate(getSeatingPlan(), savedInput, { ...values, tagIds });
      const change = updateGuest(getSeatingPlan(), guest.id, update);
      if (!submitWithUndo(change, `${formatGuestName(values)} saved`)) return;
      setBaselineTagIds(tagIds);
      form.reset({ ...form.getValues(), tagIds, newTagName: '' }, { keepDirtyValues: false });
      onSaved();
    });
  }

  function closeScreen(): void {
    releaseDiscardGuard();
    navigation.goBack();
  }

  function showOnPlan(): void {
    releaseDiscardGuard();
    navigation.popTo('Plan', { eventId, focusGuestId: guest.id });
  }

  function openNewPlusOne(): void {
    const plusOneId = createId();
    if (!submitChange(addPlusOne(getSeatingPlan(), guest.id, plusOneId))) return;
    showToast('Plus-one added. Name them now or later.');
    releaseDiscardGuard();
    navigation.replace('GuestEdit', { eventId, guestId: plusOneId });
  }

  async function deleteGuest(): Promise<void> {
    if (await confirmAndDelete([guest.id])) closeScreen();
  }

  const saveAndClose = createSaveHandler(closeScreen);
  return (
    <ScrollScreen
      header={
        <>
          <ScreenHeader
            title="Edit guest"
            subtitle={formatGuestName(guest)}
            actions={
              <IconButton icon="trash-2" label="Delete guest" color="error" onPress={deleteGuest} />
            }
          />
          <SyncBanner />
        </>
      }
      footer={<Button label="Save" onPress={saveAndClose} />}
    >
      <GuestFormFields
        eventId={eventId}
        form={form}
        guest={guest}
        nameFooter={
          <GuestSeatCard
            eventId={eventId}
            guest={guest}
            onShowOnPlan={createSaveHandler(showOnPlan)}
          />
        }
        onSubmit={saveAndClose}
      />
      {guest.rsvpStatus !== 'declined' && !isUnnamedPlusOne(guest) && (
        <Button
          label="Add a plus-one"
          icon="user-plus"
          variant="secondary"
          onPress={createSaveHandler(openNewPlusOne)}
        />
      )}
      <GuestConstraints eventId={eventId} guestId={guest.id} />
    </ScrollScreen>
  );
}
