import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { ScrollScreen } from '@/components/ui/ScrollScreen';

interface AuthStepProps {
  icon: IconName;
  title: string;
  message: ReactNode;
  backLabel: string;
  onBack: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** The layout of the sign-in steps that follow the first screen. */
export function AuthStep({
  icon,
  title,
  message,
  backLabel,
  onBack,
  footer,
  children,
}: AuthStepProps): ReactElement {
  return (
    <ScrollScreen
      header={
        <IconButton icon="chevron-left" label={backLabel} onPress={onBack} style={styles.back} />
      }
      footer={footer}
    >
      <IconCircle icon={icon} size={56} />
      <View style={styles.titles}>
        <AppText role="heading" variant="screenTitle" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        <AppText variant="bodyLarge" color="textSecondary">
          {message}
        </AppText>
      </View>
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  back: { margin: 6 },
  titles: { gap: 6, marginBottom: 4 },
});
