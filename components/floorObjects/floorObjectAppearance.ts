import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import type { FloorObjectKind } from '@/types/seatingPlan';

export const APPEARANCE_BY_KIND: Record<FloorObjectKind, { icon: IconName; tone: Tone }> = {
  danceFloor: { icon: 'music', tone: 'primary' },
  stage: { icon: 'mic', tone: 'primary' },
  bar: { icon: 'glass-cocktail', tone: 'info' },
  buffet: { icon: 'silverware-fork-knife', tone: 'info' },
  entrance: { icon: 'log-in', tone: 'success' },
  label: { icon: 'type', tone: 'warning' },
};
