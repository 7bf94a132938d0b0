import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext, useLayoutEffect } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MAX_CONTENT_WIDTH, RADIUS } from '@/constants/theme';
import { useBackButton } from '@/hooks/useBackButton';
import { useBottomMargin } from '@/hooks/useBottomMargin';
import { useDiscardConfirmation } from '@/hooks/useDiscardGuard';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useSheetRegistration } from '@/hooks/useSheetRegistration';
import { useTheme } from '@/hooks/useTheme';
import { useToastPosition } from '@/hooks/useToastPosition';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalTitle } from './ModalTitle';
import { SheetScrollView } from './SheetScrollView';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  subtitle?: string;
  /** Icon buttons before the close button. */
  actions?: ReactNode;
  footer?: ReactNode;
  /** 'content' fits, pads and scrolls `children`; 'full' gives a list the maximum height. */
  height?: 'content' | 'full';
  /** Asks for confirmation before closing. */
  hasUnsavedChanges?: boolean;
}

/** Space above the tallest sheet's content, for a toast and the drag handle. */
const TOP_CLEARANCE = 84;
const ANIMATION_CONFIG = { duration: 220 };

/** A modal bottom sheet that is open while it is mounted and its screen is focused. */
export function Sheet({
  title,
  onClose,
  children,
  subtitle,
  actions,
  footer,
  height = 'content',
  hasUnsavedChanges = false,
}: SheetProps): ReactElement | null {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const bottomMargin = useBottomMargin();
  const keyboardHeight = useKeyboardHeight();
  const navigation = useContext(NavigationContext);
  const isFocused = useIsFocused();
  const confirmDiscard = useDiscardConfirmation();

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  // Blurs the covered screen's input. Portal content mounts later, so `autoFocus` in it still works.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useBackButton(isFocused, requestClose);
  useSheetRegistration(isFocused);
  useToastPosition('top');
  if (!isFocused) return null;

  const maxHeight = frame.height - insets.top - TOP_CLEARANCE;
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          collapsable={false}
          onAccessibilityEscape={requestClose}
          style={StyleSheet.absoluteFill}
        >
          <Pressable
            aria-hidden
            onPress={requestClose}
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
          />
          <BottomSheet
            accessible={false}
            accessibilityLabel={null}
            accessibilityRole={null}
            animationConfigs={ANIMATION_CONFIG}
            enableContentPanningGesture={false}
            // Over-drag adds padding below the content, which focusing an input can scroll into view.
            enableOverDrag={false}
            overDragResistanceFactor={0}
            enablePanDownToClose={!hasUnsavedChanges}
            onClose={onClose}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            style={{ marginHorizontal: Math.max(0, (frame.width - MAX_CONTENT_WIDTH) / 2) }}
          >
            <BottomSheetView>
              <View
                style={[
                  height === 'full' ? { height: maxHeight } : { maxHeight },
                  { paddingBottom: Math.max(keyboardHeight + 12, bottomMargin) },
                ]}
              >
                <View style={styles.header}>
                  <View style={styles.titles}>
                    <ModalTitle numberOfLines={2} maxFontSizeMultiplier={1.4}>
                      {title}
                    </ModalTitle>
                    {subtitle ? (
                      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
                        {subtitle}
                      </AppText>
                    ) : null}
                  </View>
                  {actions}
                  <IconButton icon="x" label="Close" onPress={requestClose} />
                </View>
                {height === 'full' ? (
                  <View style={styles.body}>{children}</View>
                ) : (
                  <SheetScrollView isKeyboardVisible={keyboardHeight > 0}>
                    {children}
                  </SheetScrollView>
                )}
                {footer ? <View style={styles.footer}>{footer}</View> : null}
              </View>
            </BottomSheetView>
          </BottomSheet>
        </View>
      </NavigationContext>
    </Portal>
  );
}

function SheetBackground(): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.background, { backgroundColor: colors.surface }]}
    />
  );
}

function SheetHandle(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.tableStroke }]} />;
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 10,
    marginBottom: 6,
    borderRadius: 2,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: 6,
    paddingBottom: 10,
  },
  titles: { flex: 1 },
  body: { flex: 1 },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 10 },
});
