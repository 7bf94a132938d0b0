import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { IconButton } from '@/components/ui/IconButton';
import { GUTTER } from '@/constants/theme';
import { useSession } from '@/hooks/useSession';
import { getGivenName } from '@/lib/account/accountNames';

interface EventsHeaderProps {
  now: Date;
  onPasteInvite: () => void;
}

function getGreeting(hour: number): string {
  if (hour < 4 || hour >= 18) return 'Good evening,';
  return hour < 12 ? 'Good morning,' : 'Good afternoon,';
}

export function EventsHeader({ now, onPasteInvite }: EventsHeaderProps): ReactElement {
  const { profile } = useSession();
  return (
    <View style={styles.header}>
      <BrandMark size={44} />
      <View accessible role="heading" style={styles.greeting}>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {getGreeting(now.getHours())}
        </AppText>
        <AppText
          variant="sheetTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.name}
        >
          {getGivenName(profile?.displayName ?? '')}
        </AppText>
      </View>
      <IconButton icon="link" label="Paste an invite link" onPress={onPasteInvite} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: GUTTER,
    paddingRight: 10,
    paddingTop: 14,
    paddingBottom: 10,
  },
  greeting: { flex: 1 },
  name: { fontSize: 22 },
});
