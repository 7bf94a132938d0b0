import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipLayouts';
import { FormStepperRow } from '@/components/ui/FormStepper';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { usePlanEditor } from '@/hooks/usePlanEditor';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import {
  formatBulkSummary,
  getInitialBulkValues,
  getMissingSeatCount,
  listBulkTables,
  suggestTableCount,
} from '@/lib/tables/bulkTables';
import { addTables, buildNewTables } from '@/lib/tables/tableEdits';
import { formatCount } from '@/lib/text/formatText';
import {
  addTablesSchema,
  type AddTablesValues,
  MAX_FIRST_NUMBER,
  MAX_NEW_TABLE_COUNT,
} from '@/schemas/table';

import { AddTablesPreview } from './AddTablesPreview';
import { ONE_SIDED_SWITCH_PROPS, SEAT_COUNT_STEPPER_PROPS } from './fieldProps';
import { ShapePicker } from './ShapePicker';

interface AddTablesSheetProps {
  eventId: string;
  /** Determines the suggested table count. Defaults to the seats that the guest list lacks. */
  requiredSeatCount?: number;
  onClose: () => void;
  /** Called after `onClose`. */
  onAdded?: (tableIds: string[]) => void;
}

const PRESET_TABLE_COUNTS = [5, 10, 15, 20, 30, 50];

export function AddTablesSheet({
  eventId,
  requiredSeatCount,
  onClose,
  onAdded,
}: AddTablesSheetProps): ReactElement {
  const seatingPlan = useSeatingPlan(eventId);
  const { submitChange, createId } = usePlanEditor(eventId);
  const targetSeatCount = requiredSeatCount ?? getMissingSeatCount(seatingPlan);
  const defaultValues = getInitialBulkValues(seatingPlan, targetSeatCount);
  const { control, handleSubmit, setValue } = useForm<AddTablesValues>({
    resolver: zodResolver(addTablesSchema),
    defaultValues,
  });
  const [isTableCountEdited, setIsTableCountEdited] = useState(false);
  const values = { ...defaultValues, ...useWatch({ control }) };
  const newTables = listBulkTables(seatingPlan, values);

  function changeTableCount(tableCount: number): void {
    setValue('tableCount', tableCount);
    setIsTableCountEdited(true);
  }

  function changeSeatCount(seatCount: number): void {
    setValue('seatCount', seatCount);
    if (!isTableCountEdited) setValue('tableCount', suggestTableCount(targetSeatCount, seatCount));
  }

  function submitTables(): void {
    const change = addTables(seatingPlan, newTables, createId);
    if (!submitChange(change)) return;
    onClose();
    onAdded?.(change.operations.map(({ id }) => id));
  }

  return (
    <Sheet
      title="Add tables"
      subtitle={formatBulkSummary(newTables, targetSeatCount)}
      footer={
        <Button
          label={`Add ${formatCount(values.tableCount, 'table')}`}
          onPress={handleSubmit(submitTables)}
        />
      }
      onClose={onClose}
    >
      <AddTablesPreview
        seatingPlan={seatingPlan}
        newTables={buildNewTables(seatingPlan, newTables)}
      />
      <View style={styles.counts}>
        <View style={styles.row}>
          <Stepper
            value={values.tableCount}
            onChange={changeTableCount}
            label="Tables"
            min={1}
            max={MAX_NEW_TABLE_COUNT}
            style={styles.column}
          />
          <Stepper
            value={values.seatCount}
            onChange={changeSeatCount}
            label="Seats per table"
            {...SEAT_COUNT_STEPPER_PROPS}
            style={styles.column}
          />
        </View>
        <ChipRow>
          {PRESET_TABLE_COUNTS.map((tableCount) => (
            <Chip
              key={tableCount}
              label={formatCount(tableCount, 'table')}
              isSelected={tableCount === values.tableCount}
              onPress={() => {
                Keyboard.dismiss();
                changeTableCount(tableCount);
              }}
            />
          ))}
        </ChipRow>
      </View>
      <ShapePicker value={values.shape} onChange={(shape) => setValue('shape', shape)} />
      {values.shape === 'rectangle' && (
        <ListGroup>
          <SwitchRow
            {...ONE_SIDED_SWITCH_PROPS}
            value={values.isOneSided}
            onChange={(isOneSided) => setValue('isOneSided', isOneSided)}
          />
        </ListGroup>
      )}
      <FormStepperRow
        control={control}
        name="firstNumber"
        label="First table number"
        min={0}
        max={MAX_FIRST_NUMBER}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  counts: { gap: 6, marginBottom: -4 },
  row: { flexDirection: 'row', gap: 12 },
  column: { flex: 1 },
});
