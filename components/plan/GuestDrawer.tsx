import { memo, type ReactElement, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { RADIUS } from '@/constants/theme';
import type { GuestDragWorklets } from '@/hooks/plan/guestDragWorklets';
import type { PlanActions } from '@/hooks/plan/usePlanActions';
import { CONTROL_GAP } from '@/hooks/plan/usePlanLayout';
import type { PlanState } from '@/hooks/plan/usePlanState';
import { useTheme } from '@/hooks/useTheme';
import { formatUnseatedCount } from '@/lib/canvas/planStatus';

import { DrawerContent } from './DrawerContent';

interface GuestDrawerProps {
  state: PlanState;
  actions: PlanActions;
  dragWorklets: GuestDragWorklets;
  isDragging: boolean;
}

const SLIDE_CONFIG = { duration: 200 };
const SHADOW_EXTENT = 24;

/**
 * The non-modal list of unseated guests. It stays mounted while it is off screen during a drag,
 * because unmounting a row cancels its gesture.
 */
export const GuestDrawer = memo(function GuestDrawer({
  state,
  actions,
  dragWorklets,
  isDragging,
}: GuestDrawerProps): ReactElement | null {
  const { colors, floatingShadow } = useTheme();
  const insets = useSafeAreaInsets();
  const { counts, layout, selection, isDrawerOpen, canMoveGuests } = state;
  const { isDrawerDocked, drawerWidth, touchTargetSize } = layout;
  const isVisible = isDrawerDocked || (state.isDrawerVisible && !isDragging);

  const [isMounted, setIsMounted] = useState(isDrawerOpen);
  if (isDrawerOpen && !isMounted) setIsMounted(true);

  // Another member's edit could remove the row that holds the gesture.
  const [listedPlan, setListedPlan] = useState(state.seatingPlan);
  if (!isDragging && listedPlan !== state.seatingPlan) setListedPlan(state.seatingPlan);

  const hiddenFraction = useSharedValue(isVisible ? 0 : 1);
  useEffect(() => {
    hiddenFraction.set(
      withTiming(isVisible ? 0 : 1, SLIDE_CONFIG, (isFinished) => {
        if (isFinished && !isDrawerOpen && !isDragging) scheduleOnRN(setIsMounted, false);
      }),
    );
  }, [hiddenFraction, isDragging, isDrawerOpen, isVisible]);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: hiddenFraction.get() * (drawerWidth + SHADOW_EXTENT) }],
  }));

  const { activateDrawerGuests, startMultiSelect } = actions;
  const rowOptions = useMemo(
    () => ({
      canMoveGuests,
      minHeight: touchTargetSize,
      guestDrag: dragWorklets,
      onPress: activateDrawerGuests,
      onLongPress: startMultiSelect,
    }),
    [activateDrawerGuests, canMoveGuests, dragWorklets, startMultiSelect, touchTargetSize],
  );
  if (!isMounted) return null;

  return (
    <Animated.View
      testID="guest-drawer"
      aria-hidden={!isVisible}
      style={[
        styles.drawer,
        { width: drawerWidth, backgroundColor: colors.surface, borderColor: colors.divider },
        isDrawerDocked
          ? { paddingBottom: insets.bottom }
          : [styles.floating, { bottom: layout.toolbarInset, boxShadow: floatingShadow }],
        slideStyle,
      ]}
    >
      <View style={styles.header}>
        <AppText
          role="heading"
          weight="bold"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          style={styles.title}
        >
          {formatUnseatedCount(counts)}
        </AppText>
        {!isDrawerDocked && (
          <IconButton
            icon="chevron-right"
            label="Close unseated guests"
            size={touchTargetSize}
            onPress={() => state.setIsDrawerOpen(false)}
          />
        )}
      </View>
      <DrawerContent
        seatingPlan={listedPlan}
        selectedGuestIds={selection.guestIds}
        activeTagId={state.activeTag?.id ?? null}
        rowOptions={rowOptions}
        onTagChange={state.setActiveTagId}
      />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  drawer: { position: 'absolute', top: 0, right: 0, bottom: 0, borderLeftWidth: 1 },
  floating: {
    top: CONTROL_GAP,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderTopLeftRadius: RADIUS.eventCard,
    borderBottomLeftRadius: RADIUS.eventCard,
    overflow: 'hidden',
  },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 46, paddingLeft: 12 },
  title: { flex: 1, paddingVertical: 8 },
});
