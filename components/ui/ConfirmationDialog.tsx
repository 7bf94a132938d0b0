import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useBackButton } from '@/hooks/useBackButton';
import type { ConfirmationRequest } from '@/hooks/useConfirmation';
import { useTheme } from '@/hooks/useTheme';
import { useToastPosition } from '@/hooks/useToastPosition';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { ModalTitle } from './ModalTitle';

interface ConfirmationDialogProps extends ConfirmationRequest {
  onAnswer: (isConfirmed: boolean) => void;
}

/**
 * An overlay instead of a Modal, which iOS fails to present while a share sheet, a file picker or
 * the previous Modal is on screen. An unanswered request would block all later ones.
 */
export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}: ConfirmationDialogProps): ReactElement {
  const { colors } = useTheme();
  const cancelRequest = (): void => onAnswer(false);
  useBackButton(true, cancelRequest);
  useToastPosition('top');
  return (
    <View
      collapsable={false}
      onAccessibilityEscape={cancelRequest}
      style={[styles.scrim, { backgroundColor: colors.scrim }]}
    >
      <Pressable aria-hidden onPress={cancelRequest} style={StyleSheet.absoluteFill} />
      <Card role="alertdialog" aria-label={title} aria-modal style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
          <ModalTitle key={title}>{title}</ModalTitle>
          <AppText color="textSecondary">{message}</AppText>
        </ScrollView>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        {cancelLabel !== null && (
          <Button label={cancelLabel} variant="secondary" onPress={cancelRequest} />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '85%',
    gap: 8,
    padding: 20,
    borderRadius: RADIUS.sheet,
  },
  text: { gap: 8, paddingBottom: 12 },
});
