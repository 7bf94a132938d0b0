import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '@/hooks/useAppNavigation';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading,
  actions,
}: ScreenHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={styles.header}>
      {leading ?? <IconButton icon="chevron-left" label="Back" onPress={navigation.goBack} />}
      <View style={styles.titles}>
        <AppText role="heading" variant="section" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={3}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 58,
    paddingHorizontal: 6,
    paddingVertical: 6,
  },
  titles: { flex: 1 },
});
