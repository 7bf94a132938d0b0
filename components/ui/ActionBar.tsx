import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ActionBarItem {
  icon: IconName;
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
}

interface ActionBarProps {
  items: readonly ActionBarItem[];
  role?: 'toolbar' | 'tablist';
}

/** iOS has no accessibility trait for 'tab', so VoiceOver would announce no role. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** The floating bar used for the tabs, the Plan's toolbar and selection actions. */
export function ActionBar({ items, role = 'toolbar' }: ActionBarProps): ReactElement {
  const { colors, floatingShadow } = useTheme();
  return (
    <Card role={role} style={[styles.bar, { boxShadow: floatingShadow }]}>
      {items.map(({ icon, label, onPress, isSelected, isDisabled }) => {
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={label}
            role={role === 'tablist' ? TAB_ROLE : 'button'}
            aria-label={label}
            aria-selected={isSelected}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={styles.item}
          >
            <View style={[styles.icon, isSelected && { backgroundColor: colors.primaryContainer }]}>
              <Icon name={icon} size={21} color={color} />
            </View>
            <AppText
              variant="small"
              weight={isSelected ? 'bold' : 'medium'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', padding: 4, borderRadius: RADIUS.sheet },
  item: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 62,
  },
  icon: {
    width: 52,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    overflow: 'hidden',
  },
  label: { fontSize: 11.5 },
});
