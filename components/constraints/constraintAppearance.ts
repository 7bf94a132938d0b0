import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import type { ConstraintType } from '@/types/seatingPlan';

interface ConstraintAppearance {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
}

export const CONSTRAINT_TYPES: readonly ConstraintType[] = ['sameTable', 'differentTable'];

export const APPEARANCE_BY_CONSTRAINT_TYPE: Record<ConstraintType, ConstraintAppearance> = {
  sameTable: {
    title: 'Sit together',
    subtitle: 'At the same table',
    icon: 'link-2',
    tone: 'success',
  },
  differentTable: {
    title: 'Keep apart',
    subtitle: 'At different tables',
    icon: 'arrow-split-vertical',
    tone: 'info',
  },
};
