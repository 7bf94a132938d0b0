import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';

interface SectionHeadingProps {
  title: string;
  hint?: string;
  action?: ButtonProps;
}

export function SectionHeading({ title, hint, action }: SectionHeadingProps): ReactElement {
  return (
    <View style={[styles.heading, hint !== undefined && styles.withHint]}>
      <View style={styles.text}>
        <AppText role="heading" variant="bodyLarge" weight="bold">
          {title}
        </AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )}
      </View>
      {action && <Button variant="text" size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', minHeight: 48 },
  withHint: { paddingTop: 18, paddingBottom: 8 },
  text: { flex: 1 },
});
