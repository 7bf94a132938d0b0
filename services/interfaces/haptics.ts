export type HapticEffect = 'lift' | 'targetChange' | 'drop';

export interface HapticsService {
  playEffect(effect: HapticEffect): void;
}
