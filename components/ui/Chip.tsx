import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When defined, the chip has the checkbox role; otherwise it is a button. */
  isSelected?: boolean;
  icon?: IconName;
  dotColor?: string;
  accessibilityLabel?: string;
}

/** A pill of 36 pt inside a 44 pt touch target, so wrapped rows need no row gap. */
export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  dotColor,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          isSelected
            ? { backgroundColor: colors.primary, borderColor: colors.primary }
            : { backgroundColor: colors.surface, borderColor: colors.tableStroke },
        ]}
      >
        {dotColor &&
          (isSelected ? (
            <Icon name="check" size={14} color="onPrimary" />
          ) : (
            <ColorDot color={dotColor} />
          ))}
        {icon && <Icon name={icon} size={15} color={isSelected ? 'onPrimary' : 'primary'} />}
        <AppText
          variant="caption"
          weight="semibold"
          color={isSelected ? 'onPrimary' : 'text'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', minHeight: MIN_TOUCH_TARGET, paddingVertical: 4 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
