import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-busy' | 'accessibilityHint' | 'style'
> {
  title: string;
  maxTitleLineCount?: number;
  subtitle?: string;
  /** Content below the title and subtitle. */
  children?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Defaults to a chevron in a pressable row; null shows nothing. */
  trailing?: ReactNode;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  maxTitleLineCount,
  subtitle,
  children,
  icon,
  tone,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="outline" />,
  isDisabled,
  style,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      {icon && <IconCircle icon={icon} tone={tone} />}
      <View accessible={!onPress} style={styles.text}>
        <AppText
          weight="semibold"
          color={tone === 'error' ? 'error' : 'text'}
          numberOfLines={maxTitleLineCount}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      {...accessibilityProps}
      feedback="fade"
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, style]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
