import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { GUTTER } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useBackButton } from '@/hooks/useBackButton';
import { useDiscardConfirmation } from '@/hooks/useDiscardGuard';

interface StepHeaderProps {
  title: string;
  stepNumber: 1 | 2;
  sourceName: string;
  onBack: () => void;
  /** Asks for confirmation before `onBack`. */
  hasUnsavedChanges?: boolean;
  actions?: ReactNode;
}

const STEP_COUNT = 2;

/** Back returns to the previous step. Swipe-back is disabled, since it would close every step. */
export function StepHeader({
  title,
  stepNumber,
  sourceName,
  onBack,
  hasUnsavedChanges = false,
  actions,
}: StepHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const confirmDiscard = useDiscardConfirmation();

  async function requestBack(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) onBack();
  }

  useBackButton(useIsFocused(), requestBack);
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  return (
    <>
      <ScreenHeader
        title={title}
        subtitle={`Step ${stepNumber} of ${STEP_COUNT} · ${sourceName}`}
        leading={<IconButton icon="chevron-left" label="Back" onPress={requestBack} />}
        actions={actions}
      />
      <View style={styles.progress}>
        <ProgressBar label="Import steps" value={stepNumber} max={STEP_COUNT} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: GUTTER, paddingVertical: 8 },
});
