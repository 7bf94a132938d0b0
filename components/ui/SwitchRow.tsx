import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'isDisabled' | 'style'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row whose whole area toggles its switch. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            value
              ? {
                  alignItems: 'flex-end',
                  backgroundColor: colors.primary,
                  borderColor: colors.primary,
                }
              : { borderColor: colors.outline },
          ]}
        >
          <View
            style={[styles.thumb, { backgroundColor: value ? colors.onPrimary : colors.outline }]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    height: 28,
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderWidth: 1.5,
    borderRadius: 14,
  },
  thumb: { width: 20, height: 20, borderRadius: 10 },
});
