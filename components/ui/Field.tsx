import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';

interface FieldProps {
  children: ReactNode;
  label?: string;
  /** Replaces `hint`. */
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** Lays out a form control with its label above and its error or hint below. */
export function Field({ children, label, error, hint, style }: FieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <AppText variant="caption" weight="medium" color="textSecondary">
          {label}
        </AppText>
      ) : null}
      {children}
      {error ? (
        <AppText role="alert" variant="caption" weight="medium" color="error">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
