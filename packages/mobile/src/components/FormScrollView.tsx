// A scroll view that keeps the focused field visible when the keyboard shrinks it.

import { useRef, useState } from 'react';
import {
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';

import { Divider } from './Divider';

/** Leaves room for the error or hint below a field. */
const FIELD_MARGIN = 32;

type FormScrollViewProps = ScrollViewProps & {
  /** Sets content that does not fit apart from the footer with a rule. */
  isAboveFooter: boolean;
};

export function FormScrollView({
  isAboveFooter,
  ...props
}: FormScrollViewProps) {
  const [visibleHeight, setVisibleHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.round(contentHeight - visibleHeight) > 1;
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setVisibleHeight(layout.height);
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
    <>
      <ScrollView
        ref={scrollViewRef}
        innerViewRef={contentRef as ScrollViewProps['innerViewRef']}
        keyboardShouldPersistTaps="handled"
        onLayout={handleLayout}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        {...props}
      />
      {isAboveFooter && isOverflowing && <Divider />}
    </>
  );
}
