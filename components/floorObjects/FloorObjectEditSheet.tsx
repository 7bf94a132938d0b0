import { zodResolver } from '@hookform/resolvers/zod';
import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ROTATION_STEPPER_PROPS } from '@/components/tables/fieldProps';
import { Button } from '@/components/ui/Button';
import { FormStepperRow } from '@/components/ui/FormStepper';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { MAX_LENGTH } from '@/constants/limits';
import { usePlanEditor } from '@/hooks/usePlanEditor';
import { useUndoableChange } from '@/hooks/useUndoableChange';
import { deleteFloorObject, updateFloorObject } from '@/lib/floorObjects/floorObjectEdits';
import type { Size } from '@/lib/geometry/primitives';
import {
  type FloorObjectDetails,
  floorObjectDetailsSchema,
  SIDE_LENGTH_RANGE,
} from '@/schemas/floorObject';
import type { FloorObject, SeatingPlan } from '@/types/seatingPlan';

import { FloorObjectPreview } from './FloorObjectPreview';

interface FloorObjectEditSheetProps {
  eventId: string;
  seatingPlan: SeatingPlan;
  floorObject: FloorObject;
  onClose: () => void;
}

export function FloorObjectEditSheet({
  eventId,
  seatingPlan,
  floorObject,
  onClose,
}: FloorObjectEditSheetProps): ReactElement {
  const { submitChange } = usePlanEditor(eventId);
  const submitWithUndo = useUndoableChange(eventId);
  const { control, formState, handleSubmit, setValue } = useForm<FloorObjectDetails>({
    resolver: zodResolver(floorObjectDetailsSchema),
    values: pick(floorObject, floorObjectDetailsSchema.keyof().options),
    resetOptions: { keepDirtyValues: true },
  });
  const draft = { ...floorObject, ...useWatch({ control }) };

  function setSize({ width, height }: Size): void {
    setValue('width', width, { shouldDirty: true });
    setValue('height', height, { shouldDirty: true });
  }

  function saveDetails(details: FloorObjectDetails): void {
    if (submitChange(updateFloorObject(seatingPlan, floorObject.id, details))) onClose();
  }

  function submitDeletion(): void {
    onClose();
    submitWithUndo(deleteFloorObject(seatingPlan, floorObject.id), `${floorObject.label} deleted`);
  }

  return (
    <Sheet
      title={floorObject.label}
      subtitle="Drag the corner to resize it"
      hasUnsavedChanges={Object.keys(formState.dirtyFields).length > 0}
      actions={
        <IconButton
          icon="trash-2"
          label={`Delete ${floorObject.label}`}
          color="error"
          onPress={submitDeletion}
        />
      }
      footer={<Button label="Save" onPress={handleSubmit(saveDetails)} />}
      onClose={onClose}
    >
      <FloorObjectPreview seatingPlan={seatingPlan} floorObject={draft} onResize={setSize} />
      <FormTextField
        control={control}
        name="label"
        label="Name"
        maxLength={MAX_LENGTH.floorObjectLabel}
        enterKeyHint="done"
        selectTextOnFocus
      />
      <FormStepperRow control={control} name="width" label="Width" {...SIDE_LENGTH_RANGE} />
      <FormStepperRow control={control} name="height" label="Depth" {...SIDE_LENGTH_RANGE} />
      <FormStepperRow control={control} {...ROTATION_STEPPER_PROPS} />
    </Sheet>
  );
}
