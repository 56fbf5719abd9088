// Measuring views.

import type { LayoutChangeEvent } from 'react-native';

import type { Size } from './camera';

/** Returns an `onLayout` handler that skips the empty layout of a hidden screen. */
export function createLayoutHandler(onSizeChange: (size: Size) => void) {
  return ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) {
      onSizeChange({ width: layout.width, height: layout.height });
    }
  };
}
