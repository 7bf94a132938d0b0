import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormStepper, FormStepperRow, STEPPER_WIDTH } from '@/components/ui/FormStepper';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { MAX_LENGTH } from '@/constants/limits';
import type { TableDraft } from '@/hooks/tables/useTableDraft';
import { formatOverflowMessage } from '@/lib/tables/tableMessages';
import { hasDuplicateLabel } from '@/lib/tables/tableNumbers';
import { formatCount } from '@/lib/text/formatText';
import type { SeatingPlan } from '@/types/seatingPlan';

import {
  ONE_SIDED_SWITCH_PROPS,
  ROTATION_STEPPER_PROPS,
  SEAT_COUNT_STEPPER_PROPS,
} from './fieldProps';
import { ShapePicker } from './ShapePicker';
import { RESERVED_ICON } from './TableCaption';

interface TableFieldsProps {
  seatingPlan: SeatingPlan;
  draft: TableDraft;
}

export function TableFields({ seatingPlan, draft }: TableFieldsProps): ReactElement {
  const { table, overflowGuests } = draft;
  const { control } = draft.form;
  const { onChange: changeShape } = useController({ control, name: 'shape' }).field;
  const { onChange: changeIsOneSided } = useController({ control, name: 'isOneSided' }).field;
  const { onChange: changeIsReserved } = useController({ control, name: 'isReserved' }).field;
  return (
    <>
      <View style={styles.row}>
        <FormTextField
          control={control}
          name="label"
          label="Name or number"
          hint={
            hasDuplicateLabel(seatingPlan, table) ? 'Another table is called this too.' : undefined
          }
          maxLength={MAX_LENGTH.tableLabel}
          enterKeyHint="done"
          selectTextOnFocus
          containerStyle={styles.label}
        />
        <FormStepper
          control={control}
          name="seatCount"
          {...SEAT_COUNT_STEPPER_PROPS}
          label="Seats"
          style={styles.seatCount}
        />
      </View>
      {overflowGuests.length > 0 && (
        <Notice
          title={`No seat for ${formatCount(overflowGuests.length, 'guest')}`}
          message={formatOverflowMessage(overflowGuests)}
        />
      )}
      <ShapePicker value={table.shape} onChange={changeShape} />
      <FormStepperRow control={control} {...ROTATION_STEPPER_PROPS} />
      <ListGroup>
        {table.shape === 'rectangle' && (
          <SwitchRow
            {...ONE_SIDED_SWITCH_PROPS}
            icon="more-horizontal"
            value={table.isOneSided}
            onChange={changeIsOneSided}
          />
        )}
        <SwitchRow
          title="Reserved"
          subtitle="Auto-seat skips this table"
          icon={RESERVED_ICON}
          value={table.isReserved}
          onChange={changeIsReserved}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  label: { flex: 1 },
  seatCount: { width: STEPPER_WIDTH },
});
