import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

import type { HapticEffect, HapticsService } from '@/services/interfaces/haptics';

const PLAYER_BY_EFFECT: Record<HapticEffect, () => Promise<void>> = {
  lift: () => impactAsync(ImpactFeedbackStyle.Medium),
  targetChange: () => selectionAsync(),
  drop: () => impactAsync(ImpactFeedbackStyle.Light),
};

export function createHapticsService(): HapticsService {
  return {
    playEffect(effect) {
      PLAYER_BY_EFFECT[effect]().catch((error: unknown) => {
        console.warn(`Haptic effect ${effect} failed`, error);
      });
    },
  };
}
