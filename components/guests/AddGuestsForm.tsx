import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { SyncBanner } from '@/components/sync/SyncBanner';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { MIN_TOUCH_TARGET, RADIUS } from '@/constants/theme';
import { useResolveTagIds } from '@/hooks/guests/useResolveTagIds';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useGuestAllowance } from '@/hooks/useGuestAllowance';
import { usePlanEditor } from '@/hooks/usePlanEditor';
import { useSeatingPlan } from '@/hooks/useSeatingPlan';
import { useTheme } from '@/hooks/useTheme';
import { createGuest, deleteGuests } from '@/lib/guests/guestEdits';
import { EMPTY_GUEST_INPUT } from '@/lib/guests/guestForm';
import { resolvePartyName } from '@/lib/guests/parties';
import { formatGuestName } from '@/lib/seating/names';
import { getGuestsByIds, getSeatingCounts } from '@/lib/seating/queries';
import { formatCount } from '@/lib/text/formatText';
import { type GuestFormOutput, guestSchema } from '@/schemas/guest';
import type { Guest } from '@/types/seatingPlan';

import { GuestFormFields } from './GuestFormFields';

/** Adds guests one after another: each save clears the form and focuses its first field. */
export function AddGuestsForm({ eventId }: { eventId: string }): ReactElement {
  const navigation = useAppNavigation();
  const seatingPlan = useSeatingPlan(eventId);
  const { submitChange, getSeatingPlan, createId } = usePlanEditor(eventId);
  const { remainingCount, limitKind } = useGuestAllowance(eventId);
  const resolveTagIds = useResolveTagIds(eventId);
  const form = useForm({ resolver: zodResolver(guestSchema), defaultValues: EMPTY_GUEST_INPUT });
  const { isDirty } = form.formState;
  const releaseDiscardGuard = useDiscardGuard(isDirty);
  const [addedGuestIds, setAddedGuestIds] = useState<string[]>([]);
  const latestGuest = getGuestsByIds(seatingPlan, addedGuestIds).at(-1);

  function addGuest({ newTagName, ...values }: GuestFormOutput): boolean {
    const guestId = createId();
    const party = values.party && resolvePartyName(seatingPlan, values.party);
    const tagIds = resolveTagIds({ tagIds: values.tagIds, newTagName });
    const change = createGuest(getSeatingPlan(), guestId, { ...values, party, tagIds });
    if (!submitChange(change)) return false;
    setAddedGuestIds((guestIds) => [...guestIds, guestId]);
    AccessibilityInfo.announceForAccessibility(`${formatGuestName(values)} added`);
    return true;
  }

  const addAndContinue = form.handleSubmit((values) => {
    if (!addGuest(values)) return;
    form.reset(EMPTY_GUEST_INPUT, { keepFieldsRef: true });
    form.setFocus('firstName');
  });

  const addAndClose = form.handleSubmit((values) => {
    if (!addGuest(values)) return;
    releaseDiscardGuard();
    navigation.goBack();
  });

  const guestCountText = formatCount(getSeatingCounts(seatingPlan).guestCount, 'guest');
  const subtitle =
    limitKind === 'free'
      ? `${guestCountText} · ${remainingCount} left on the free plan`
      : `${guestCountText} so far`;
  return (
    <ScrollScreen
      header={
        <>
          <ScreenHeader title="Add guests" subtitle={subtitle} />
          <SyncBanner />
        </>
      }
      footer={
        <View style={styles.footer}>
          <Button
            label="Done"
            variant="secondary"
            onPress={isDirty ? addAndClose : navigation.goBack}
          />
          <Button
            label="Add and next"
            icon="plus"
            onPress={addAndContinue}
            style={styles.flexible}
          />
        </View>
      }
    >
      <GuestFormFields
        eventId={eventId}
        form={form}
        recentParty={latestGuest?.party}
        nameFooter={
          <LatestGuestStatus
            guest={latestGuest}
            onUndo={(guestId) => submitChange(deleteGuests(seatingPlan, [guestId]))}
          />
        }
        onSubmit={addAndContinue}
      />
    </ScrollScreen>
  );
}

interface LatestGuestStatusProps {
  guest?: Guest;
  onUndo: (guestId: string) => void;
}

/** Confirms inline, because a toast above the keyboard would cover the form. */
function LatestGuestStatus({ guest, onUndo }: LatestGuestStatusProps): ReactElement {
  const { colors } = useTheme();
  const tone = guest ? 'success' : 'primary';
  return (
    <View style={[styles.status, { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon name={guest ? 'check-circle' : 'corner-down-left'} size={16} color={tone} />
      <AppText variant="caption" weight="medium" numberOfLines={2} style={styles.flexible}>
        {guest ? `${formatGuestName(guest)} added` : 'Press return to add and keep typing'}
      </AppText>
      {guest && (
        <Button
          label="Undo"
          accessibilityLabel={`Undo adding ${formatGuestName(guest)}`}
          variant="text"
          size="small"
          onPress={() => onUndo(guest.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: 12 },
  flexible: { flex: 1 },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_TARGET,
    paddingLeft: 14,
    borderRadius: RADIUS.input,
  },
});
