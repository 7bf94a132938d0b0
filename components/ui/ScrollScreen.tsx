import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { GUTTER } from '@/constants/theme';

import { BottomDock } from './BottomDock';
import { Screen } from './Screen';

interface ScrollScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Stays at the bottom of the screen, and above the keyboard while it is open. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Keeps a button or an error below the focused input above the keyboard too. */
const MIN_KEYBOARD_CLEARANCE = 84;

/** A Screen whose content scrolls and keeps the focused input above the keyboard and `footer`. */
export function ScrollScreen({
  children,
  header,
  footer,
  contentStyle,
}: ScrollScreenProps): ReactElement {
  const [dockHeight, setDockHeight] = useState(0);
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={Math.max(dockHeight, MIN_KEYBOARD_CLEARANCE) + GUTTER}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: dockHeight + GUTTER },
          contentStyle,
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      <BottomDock isFormFooter={Boolean(footer)} onHeightChange={setDockHeight}>
        {footer}
      </BottomDock>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GUTTER, paddingHorizontal: GUTTER, paddingTop: 8 },
});
