import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RADIUS } from '@/constants/theme';
import { TOOLBAR_HEIGHT } from '@/hooks/plan/usePlanLayout';
import { useTheme } from '@/hooks/useTheme';

interface DropZoneProps {
  /** Whether any dragged guest has a seat. */
  canUnseat: boolean;
  isTargeted: boolean;
}

/** Replaces the toolbar while guests are dragged. */
export function DropZone({ canUnseat, isTargeted }: DropZoneProps): ReactElement {
  const { colors } = useTheme();
  const color = isTargeted ? 'primary' : 'textSecondary';
  return (
    <View
      style={[
        styles.zone,
        isTargeted
          ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.outline, borderStyle: 'dashed' },
      ]}
    >
      <Icon name={canUnseat ? 'user-minus' : 'x'} color={color} />
      <AppText weight="semibold" color={color} maxFontSizeMultiplier={1.4}>
        {canUnseat ? 'Drop here to unseat' : 'Drop here to cancel'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  zone: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    height: TOOLBAR_HEIGHT,
    borderWidth: 1.5,
    borderRadius: RADIUS.sheet,
  },
});
