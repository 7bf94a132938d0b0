import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconCircle({
  icon,
  tone = 'primary',
  size = 36,
  style,
}: IconCircleProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[`${tone}Container`] },
        style,
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
