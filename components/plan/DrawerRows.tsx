import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { ColorDot } from '@/components/ui/ColorDot';
import { Icon } from '@/components/ui/Icon';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { preventDefaultPress } from '@/hooks/plan/gestureInput';
import {
  type DrawerRowGestureOptions,
  useDrawerRowGesture,
} from '@/hooks/plan/useDrawerRowGesture';
import { useTheme } from '@/hooks/useTheme';
import { formatGuestName, formatInitials } from '@/lib/seating/names';
import { formatCount } from '@/lib/text/formatText';
import type { Guest, Tag } from '@/types/seatingPlan';

import { buildAccessibilityActions } from './accessibilityActions';

/** The behaviour that all rows share. */
export interface DrawerRowOptions extends DrawerRowGestureOptions {
  minHeight: number;
}

interface RowProps {
  isSelected: boolean;
  options: DrawerRowOptions;
}

const AVATAR_SIZE = 30;
const MAX_TAG_DOT_COUNT = 3;

function DraggableRow({
  guestIds,
  isSelected,
  options,
  style,
  ...touchableProps
}: RowProps & TouchableProps & { guestIds: readonly string[] }): ReactElement {
  const { canMoveGuests, minHeight, onPress, onLongPress } = options;
  const gesture = useDrawerRowGesture(guestIds, options);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} onTouchEnd={preventDefaultPress}>
        <Touchable
          {...touchableProps}
          feedback="fade"
          aria-selected={isSelected}
          {...buildAccessibilityActions(
            () => onPress(guestIds),
            canMoveGuests
              ? { label: 'Select several', onActivate: () => onLongPress(guestIds) }
              : undefined,
          )}
          style={[styles.row, { minHeight }, style]}
        />
      </View>
    </GestureDetector>
  );
}

export const DrawerGuestRow = memo(function DrawerGuestRow({
  guest,
  tags,
  ...rowProps
}: RowProps & { guest: Guest; tags: readonly Tag[] }): ReactElement {
  const guestIds = useMemo(() => [guest.id], [guest.id]);
  const name = formatGuestName(guest);
  return (
    <DraggableRow
      {...rowProps}
      guestIds={guestIds}
      aria-label={[name, ...tags.map((tag) => tag.name)].join(', ')}
    >
      <View style={styles.avatar}>
        {rowProps.isSelected ? (
          <SelectionMark isSelected />
        ) : (
          <Avatar initials={formatInitials(guest)} size={AVATAR_SIZE} />
        )}
      </View>
      <AppText weight="medium" numberOfLines={2} maxFontSizeMultiplier={1.4} style={styles.name}>
        {name}
      </AppText>
      {tags.length > 0 && (
        <View style={styles.tagDots}>
          {tags.slice(0, MAX_TAG_DOT_COUNT).map((tag) => (
            <ColorDot key={tag.id} color={tag.colour} />
          ))}
        </View>
      )}
    </DraggableRow>
  );
});

function HeadingText({ children }: { children: string }): ReactElement {
  return (
    <AppText
      variant="caption"
      weight="semibold"
      color="primary"
      numberOfLines={2}
      maxFontSizeMultiplier={1.4}
      style={styles.headingText}
    >
      {children}
    </AppText>
  );
}

/** The heading of a group that cannot be moved as one. */
export function DrawerHeading({ title }: { title: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, styles.heading, { backgroundColor: colors.primaryContainer }]}>
      <HeadingText>{title}</HeadingText>
    </View>
  );
}

export const DrawerPartyRow = memo(function DrawerPartyRow({
  party,
  guestIds,
  ...rowProps
}: RowProps & { party: string; guestIds: readonly string[] }): ReactElement {
  const { colors } = useTheme();
  if (!rowProps.options.canMoveGuests) return <DrawerHeading title={party} />;
  return (
    <DraggableRow
      {...rowProps}
      guestIds={guestIds}
      aria-label={`${party}, ${formatCount(guestIds.length, 'guest')}`}
      style={{ backgroundColor: colors.primaryContainer }}
    >
      <Icon
        name={rowProps.isSelected ? 'check' : 'drag-vertical'}
        color="primary"
        style={styles.grip}
      />
      <HeadingText>{party}</HeadingText>
      <AppText variant="caption" weight="semibold" color="primary" maxFontSizeMultiplier={1.4}>
        {guestIds.length}
      </AppText>
    </DraggableRow>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 4,
  },
  heading: { minHeight: 32 },
  headingText: { flex: 1 },
  grip: { marginHorizontal: -4 },
  avatar: { width: AVATAR_SIZE, alignItems: 'center' },
  name: { flex: 1, fontSize: 14, lineHeight: 17 },
  tagDots: { gap: 2, marginLeft: -4 },
});
