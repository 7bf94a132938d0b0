import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';

interface SelectionMarkProps {
  isSelected: boolean;
}

/** The visual state of a checkbox or radio row; the row carries the role. */
export function SelectionMark({ isSelected }: SelectionMarkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.mark,
        isSelected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { borderColor: colors.outline },
      ]}
    >
      {isSelected && <Icon name="check" size={15} color="onPrimary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: 12,
  },
});
