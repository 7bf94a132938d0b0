import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { DAY_OF_TOUCH_TARGET, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { GuestFinder } from './GuestFinder';

interface DayOfSearchProps {
  eventId: string;
  /** Shortens the text, for the space beside the drawer. */
  isNarrow: boolean;
  onShowGuest: (guestId: string) => void;
}

const LABEL = 'Find a guest’s table';

/** A button in the shape of a search field, which opens the GuestFinder. */
export function DayOfSearch({ eventId, isNarrow, onShowGuest }: DayOfSearchProps): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={LABEL}
        feedback="fade"
        onPress={() => setIsOpen(true)}
        style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.outline }]}
      >
        <Icon name="search" size={22} color="textSecondary" />
        <AppText
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.label}
        >
          {isNarrow ? 'Find' : LABEL}
        </AppText>
      </Touchable>
      {isOpen && (
        <GuestFinder eventId={eventId} onShowGuest={onShowGuest} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: DAY_OF_TOUCH_TARGET,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
  label: { flex: 1, fontSize: 17 },
});
