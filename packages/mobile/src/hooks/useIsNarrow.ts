// Tells rows when to leave out decoration, on small phones or with larger text.

import { useWindowDimensions } from 'react-native';

/** In points at normal text size. */
const MIN_DECORATED_WIDTH = 350;

export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_DECORATED_WIDTH;
}
