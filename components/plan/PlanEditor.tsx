import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlanActions } from '@/hooks/plan/usePlanActions';
import { usePlanState } from '@/hooks/plan/usePlanState';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTheme } from '@/hooks/useTheme';
import type { RootStackParamList } from '@/types/navigation';

import { PlanLayers } from './PlanLayers';
import { PlanSheets } from './PlanSheets';

export function PlanEditor({ eventId, focusGuestId }: RootStackParamList['Plan']): ReactElement {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const state = usePlanState(eventId);
  const actions = usePlanActions(state);
  const { showGuest } = actions;

  useEffect(() => {
    if (focusGuestId === undefined) return;
    showGuest(focusGuestId);
    // Clearing the parameter lets the same guest be requested again.
    navigation.setParams({ focusGuestId: undefined });
  }, [focusGuestId, navigation, showGuest]);

  return (
    <View style={[styles.screen, { backgroundColor: colors.canvas }]}>
      <PlanLayers state={state} actions={actions} />
      {state.sheet && <PlanSheets sheet={state.sheet} state={state} actions={actions} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
