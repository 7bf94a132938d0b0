import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { getBoxStyle } from '@/components/drawing/DrawingFrame';
import type { Box } from '@/lib/geometry/primitives';

import { buildAccessibilityActions, type SecondaryAction } from './accessibilityActions';

interface AccessibleTargetProps {
  box: Box;
  label: string;
  isSelected?: boolean;
  onActivate: () => void;
  secondaryAction?: SecondaryAction;
  children?: ReactNode;
}

/** Exposes part of a drawing to screen readers. Touches are handled by the canvas gesture. */
export function AccessibleTarget({
  box,
  label,
  isSelected,
  onActivate,
  secondaryAction,
  children,
}: AccessibleTargetProps): ReactElement {
  return (
    <View
      accessible
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      {...buildAccessibilityActions(onActivate, secondaryAction)}
      style={getBoxStyle(box)}
    >
      {children}
    </View>
  );
}
