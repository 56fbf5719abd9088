// Moves the screen reader's focus to a heading when it appears.

import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, type Text } from 'react-native';

/** A view that is still fading in cannot take the focus. */
const FOCUS_DELAY_MS = 400;

export function useHeadingFocus() {
  const navigation = useNavigation();
  const headingRef = useRef<Text>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (headingRef.current && navigation.isFocused()) {
        AccessibilityInfo.sendAccessibilityEvent(headingRef.current, 'focus');
      }
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [navigation]);

  return headingRef;
}
