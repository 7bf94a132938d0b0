import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { GUTTER } from '@/constants/theme';

interface GuestsTabHeaderProps {
  title: string;
  actions?: ReactNode;
  /** Makes the title and the event's name one button. */
  switcher?: { eventName: string; onPress: () => void };
}

export function GuestsTabHeader({ title, actions, switcher }: GuestsTabHeaderProps): ReactElement {
  const heading = (
    <AppText role="heading" variant="screenTitle" numberOfLines={1} maxFontSizeMultiplier={1.3}>
      {title}
    </AppText>
  );
  return (
    <View style={styles.header}>
      {switcher ? (
        <Touchable
          aria-label={`${title}, ${switcher.eventName}, switch event`}
          feedback="fade"
          onPress={switcher.onPress}
          style={styles.switcher}
        >
          {heading}
          <View style={styles.event}>
            <AppText
              weight="semibold"
              color="primary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              style={styles.eventName}
            >
              {switcher.eventName}
            </AppText>
            <Icon name="chevron-down" size={16} color="primary" />
          </View>
        </Touchable>
      ) : (
        heading
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER + 4,
    paddingRight: 8,
    paddingTop: 12,
    paddingBottom: 6,
  },
  switcher: { flex: 1 },
  event: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  eventName: { flexShrink: 1 },
});
