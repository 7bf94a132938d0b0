import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';

const STEPS: { icon: IconName; label: string }[] = [
  { icon: 'grid', label: 'Choose\ntables' },
  { icon: 'users', label: 'Bring in\nguests' },
  { icon: 'sofa-single-outline', label: 'Drag them\ninto seats' },
];

/** Below this window height, at the default text size, the steps would push the form off screen. */
const MIN_HEIGHT_FOR_STEPS = 740;

export function SignInIntro(): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_HEIGHT_FOR_STEPS;
  const titleVariant = isCompact ? 'screenTitle' : 'display';
  return (
    <View style={isCompact ? styles.compactIntro : styles.intro}>
      <BrandMark size={isCompact ? 48 : 64} />
      <View style={styles.titles}>
        <AppText role="heading" variant={titleVariant} maxFontSizeMultiplier={1.3}>
          {'A good seat\n'}
          <AppText variant={titleVariant} color="primary" maxFontSizeMultiplier={1.3}>
            for every guest.
          </AppText>
        </AppText>
        <AppText variant="bodyLarge" color="textSecondary">
          Plan your tables together with Sitwell.
        </AppText>
      </View>
      {!isCompact && (
        <View style={styles.steps}>
          {STEPS.map(({ icon, label }) => (
            <Card key={icon} style={styles.step}>
              <Icon name={icon} size={22} color="primary" style={styles.stepIcon} />
              <AppText variant="caption" weight="semibold">
                {label}
              </AppText>
            </Card>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: 24, marginBottom: 14 },
  compactIntro: { gap: 14 },
  titles: { gap: 10 },
  steps: { flexDirection: 'row', gap: 8 },
  step: { flex: 1, gap: 8, paddingHorizontal: 12 },
  stepIcon: { lineHeight: 22 },
});
