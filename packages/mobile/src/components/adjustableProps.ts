// Makes a view one control that a screen reader steps up and down.

import type { ViewProps } from 'react-native';

export interface AdjustableValue {
  label: string;
  value: number;
  /** What a screen reader says for `value`, such as "2 passengers". */
  valueText: string;
  min: number;
  max: number;
}

export function buildAdjustableProps(
  { label, value, valueText, min, max }: AdjustableValue,
  onStep: (step: 1 | -1) => void
): ViewProps {
  return {
    accessible: true,
    // iOS derives the adjustable trait from this, but not from `role`.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': value,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
