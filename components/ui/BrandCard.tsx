import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BRAND_COLORS, BRAND_GRADIENT, BRAND_SHADOW } from '@/constants/brand';
import { RADIUS } from '@/constants/theme';

import { AppText, type AppTextProps } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconLabelProps {
  icon: IconName;
  label: string;
}

/** A violet gradient card. Its content uses the other components of this module. */
export function BrandCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.shadow}>
      <LinearGradient colors={BRAND_GRADIENT} start={[0, 0]} end={[1, 1]} style={styles.card}>
        {children}
      </LinearGradient>
    </View>
  );
}

export function BrandText({ style, ...textProps }: AppTextProps): ReactElement {
  return <AppText {...textProps} style={[styles.foreground, style]} />;
}

export function BrandBadge({ icon, label }: IconLabelProps): ReactElement {
  return (
    <View style={styles.badge}>
      <Icon name={icon} size={13} style={styles.foreground} />
      <BrandText variant="small" weight="semibold" maxFontSizeMultiplier={1.4}>
        {label}
      </BrandText>
    </View>
  );
}

export function BrandDetail({ icon, label }: IconLabelProps): ReactElement {
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={15} style={styles.foreground} />
      <BrandText numberOfLines={2} style={styles.detailLabel}>
        {label}
      </BrandText>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: RADIUS.sheet, boxShadow: BRAND_SHADOW },
  card: { gap: 10, padding: 18, borderRadius: RADIUS.sheet },
  foreground: { color: BRAND_COLORS.foreground },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 5,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: BRAND_COLORS.badge,
  },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 7 },
  detailLabel: { flexShrink: 1, fontSize: 14, lineHeight: 19 },
});
