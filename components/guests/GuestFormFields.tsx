import type { ReactElement, ReactNode } from 'react';
import { Controller, type UseFormReturn, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TagsField } from '@/components/tags/TagsField';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { MAX_LENGTH } from '@/constants/limits';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import { findDuplicateGuest } from '@/lib/guests/nameKey';
import { RSVP_OPTIONS } from '@/lib/guests/rsvp';
import { formatGuestName, formatTableName } from '@/lib/seating/names';
import { getGuestTable } from '@/lib/seating/queries';
import type { GuestFormInput, GuestFormOutput } from '@/schemas/guest';
import type { Guest } from '@/types/seatingPlan';

import { PartyField } from './PartyField';

interface GuestFormFieldsProps {
  eventId: string;
  form: UseFormReturn<GuestFormInput, unknown, GuestFormOutput>;
  /** The edited guest; absent while adding guests. */
  guest?: Guest;
  recentParty?: string | null;
  /** Shown below the name fields. */
  nameFooter?: ReactNode;
  /** Called by the return key of the last name and party fields, which keeps the keyboard open. */
  onSubmit: () => void;
}

const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
  submitBehavior: 'submit',
} as const;

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

export function GuestFormFields({
  eventId,
  form: { control, setFocus },
  guest,
  recentParty,
  nameFooter,
  onSubmit,
}: GuestFormFieldsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const seatingPlan = useSeatingPlan(eventId);
  const [firstName, lastName] = useWatch({ control, name: ['firstName', 'lastName'] });
  const duplicate = findDuplicateGuest(seatingPlan, { firstName, lastName }, guest?.id);
  const table = guest && getGuestTable(seatingPlan, guest);
  const nameStyle = fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE ? styles.fullWidth : styles.halfWidth;

  return (
    <>
      <View style={styles.nameSection}>
        <View style={styles.names}>
          <FormTextField
            {...NAME_INPUT_PROPS}
            control={control}
            name="firstName"
            label="First name"
            maxLength={MAX_LENGTH.firstName}
            autoFocus={!guest}
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('lastName')}
            containerStyle={nameStyle}
          />
          <FormTextField
            {...NAME_INPUT_PROPS}
            control={control}
            name="lastName"
            label="Last name"
            maxLength={MAX_LENGTH.lastName}
            enterKeyHint="done"
            onSubmitEditing={() => onSubmit()}
            containerStyle={nameStyle}
          />
        </View>
        {duplicate && (
          <Notice
            title={`${formatGuestName(duplicate)} is already on your list`}
            message="That’s fine if this is someone else."
          />
        )}
        {nameFooter}
      </View>
      <PartyField
        control={control}
        name="party"
        seatingPlan={seatingPlan}
        hints={{ lastName, recentParty }}
        onSubmit={onSubmit}
      />
      <TagsField eventId={eventId} control={control} />
      <Controller
        control={control}
        name="rsvpStatus"
        render={({ field }) => (
          <SegmentedControl
            label="RSVP"
            options={RSVP_OPTIONS}
            value={field.value}
            onChange={field.onChange}
            hint={
              table && field.value === 'declined'
                ? `Saving frees their seat at ${formatTableName(table)}.`
                : undefined
            }
          />
        )}
      />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Anything to remember. Notes stay out of PDFs."
        maxLength={MAX_LENGTH.notes}
        multiline
      />
    </>
  );
}

const styles = StyleSheet.create({
  nameSection: { gap: 8 },
  names: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 8 },
  halfWidth: { flexBasis: '40%', flexGrow: 1, minWidth: 0 },
  fullWidth: { width: '100%' },
});
