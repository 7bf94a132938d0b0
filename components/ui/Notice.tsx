import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { getTintStyle } from './getTintStyle';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
}

const ICON_BY_TONE: Record<Tone, IconName> = {
  primary: 'info',
  info: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  error: 'alert-circle',
};

/** An inline message with an optional next step. */
export function Notice({
  title,
  message,
  tone = 'warning',
  icon = ICON_BY_TONE[tone],
  action,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(message ? `${title}. ${message}` : title);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, getTintStyle(colors, tone)]}
    >
      <Icon name={icon} color={tone} />
      <View style={styles.text}>
        <AppText weight="semibold">{title}</AppText>
        {message ? (
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        ) : null}
        {action && <Button variant="secondary" size="small" {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 12, padding: 13, borderRadius: RADIUS.card },
  text: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: 8 },
});
