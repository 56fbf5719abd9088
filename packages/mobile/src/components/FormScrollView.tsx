// A scroll view that keeps the focused field visible when the keyboard shrinks it.

import { useRef } from 'react';
import {
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Leaves room for the error or hint below a field. */
const FIELD_MARGIN = 32;

export function FormScrollView(props: ScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const field = TextInput.State.currentlyFocusedInput();
    if (!field || !contentRef.current) {
      return;
    }
    field.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = top + height + FIELD_MARGIN - layout.height;
      if (offset > 0) {
        scrollViewRef.current?.scrollTo({ y: Math.min(offset, top) });
      }
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      innerViewRef={contentRef as ScrollViewProps['innerViewRef']}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      {...props}
    />
  );
}
