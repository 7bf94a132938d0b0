import type { AccessibilityProps } from 'react-native';

export interface SecondaryAction {
  label: string;
  onActivate: () => void;
}

/** Returns the screen-reader equivalents of the gestures on a view. */
export function buildAccessibilityActions(
  onActivate: () => void,
  secondaryAction?: SecondaryAction,
): AccessibilityProps {
  return {
    accessibilityActions: [
      { name: 'activate' },
      ...(secondaryAction ? [{ name: 'secondary', label: secondaryAction.label }] : []),
    ],
    onAccessibilityTap: onActivate,
    onAccessibilityAction: ({ nativeEvent }) =>
      nativeEvent.actionName === 'activate' ? onActivate() : secondaryAction?.onActivate(),
  };
}
