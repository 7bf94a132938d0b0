import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { DARK_THEME, GUTTER, LIGHT_THEME, MIN_TOUCH_TARGET, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ToastOptions } from '@/hooks/useToast';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ToastProps extends ToastOptions {
  message: string;
  onDismiss: () => void;
}

const MIN_DURATION_MS = 4000;
const DURATION_PER_CHARACTER_MS = 80;

/** Drawn in the opposite colour scheme. Touches pass through everything but its action. */
export function Toast({
  message,
  tone,
  action,
  durationMs = Math.max(MIN_DURATION_MS, message.length * DURATION_PER_CHARACTER_MS),
  onDismiss,
}: ToastProps): ReactElement {
  const { isDark, floatingShadow } = useTheme();
  const { colors } = isDark ? LIGHT_THEME : DARK_THEME;
  const dismissToast = useEffectEvent(onDismiss);

  useEffect(() => {
    const timer = setTimeout(() => dismissToast(), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs]);

  return (
    <View
      role="status"
      style={[styles.toast, { backgroundColor: colors.surface, boxShadow: floatingShadow }]}
    >
      <View style={styles.content}>
        {tone === 'error' && <Icon name="alert-circle" style={{ color: colors.error }} />}
        <AppText
          weight="medium"
          maxFontSizeMultiplier={1.5}
          style={[styles.message, { color: colors.text }]}
        >
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable
          aria-label={action.label}
          // On Android, gestures pass through a view without a background to the canvas.
          style={[styles.action, { backgroundColor: colors.surface }]}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        >
          <AppText weight="bold" maxFontSizeMultiplier={1.5} style={{ color: colors.primary }}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderRadius: RADIUS.card,
    pointerEvents: 'box-none',
  },
  content: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1, fontSize: 14, lineHeight: 19 },
  action: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    paddingLeft: 4,
    paddingRight: GUTTER,
    borderRadius: RADIUS.card,
  },
});
