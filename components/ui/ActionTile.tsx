import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type Tone } from '@/constants/theme';
import { useTextRelativeWidth } from '@/hooks/useTextRelativeWidth';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { getTintStyle } from './getTintStyle';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

interface ActionTileProps {
  icon: IconName;
  title: string;
  subtitle: string;
  tone?: Tone;
  onPress: () => void;
}

/** The window width, at a font scale of 1, in which the longest word fits half a row. */
const MIN_TWO_COLUMN_WIDTH = 240;

/** A tinted choice. Inside an ActionTileGrid it takes half a row, or a full row with large text. */
export function ActionTile({
  icon,
  title,
  subtitle,
  tone = 'primary',
  onPress,
}: ActionTileProps): ReactElement {
  const { colors } = useTheme();
  const textRelativeWidth = useTextRelativeWidth();
  const flexBasis = textRelativeWidth < MIN_TWO_COLUMN_WIDTH ? '100%' : '40%';
  return (
    <Touchable
      aria-label={`${title}, ${subtitle}`}
      onPress={() => onPress()}
      style={[styles.tile, { flexBasis }, getTintStyle(colors, tone)]}
    >
      <IconCircle icon={icon} tone={tone} size={42} style={{ backgroundColor: colors.surface }} />
      <View>
        <AppText weight="bold">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
    </Touchable>
  );
}

export function ActionTileGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  tile: {
    flexGrow: 1,
    gap: 12,
    padding: 14,
    borderRadius: RADIUS.eventCard,
  },
});
