import type { ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import type { ConfirmationRequest } from '@/hooks/useConfirmation';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

interface ConfirmationDialogProps extends ConfirmationRequest {
  onAnswer: (isConfirmed: boolean) => void;
}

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
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={cancelRequest}
    >
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <Pressable aria-hidden onPress={cancelRequest} style={StyleSheet.absoluteFill} />
        <Card role="alertdialog" aria-label={title} style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
            <AppText role="heading" variant="sheetTitle">
              {title}
            </AppText>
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
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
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
