import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { getTintStyle } from './getTintStyle';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
  children?: ReactNode;
}

/** An empty, error or result state, centred in the available space. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  action,
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <IconCircle
        icon={icon}
        tone={tone}
        size={88}
        style={[styles.icon, getTintStyle(colors, tone)]}
      />
      <AppText role="heading" variant="sheetTitle" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 20 },
  icon: { marginBottom: 12 },
  message: { maxWidth: 320 },
  action: { marginTop: 16, minWidth: 180 },
});
