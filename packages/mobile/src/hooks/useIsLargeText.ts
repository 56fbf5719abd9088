// Tells layouts when to stack what normally stands side by side.

import { useWindowDimensions } from 'react-native';

/** Narrowest width, in points at normal text size, at which rows fit. */
const MIN_ROW_WIDTH = 280;

export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH;
}
