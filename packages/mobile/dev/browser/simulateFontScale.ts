// Simulates the phone's text size setting, which react-native-web ignores.

import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
  type TextStyle,
} from 'react-native';

/** The object that `forwardRef` returns, as react-native-web exports it. */
interface TextComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function getScaledStyle(props: TextProps, fontScale: number): TextStyle {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  // As on a phone, a `maxFontSizeMultiplier` of 0 means no limit.
  const multiplier =
    props.allowFontScaling === false
      ? 1
      : Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  return {
    ...(fontSize && { fontSize: fontSize * multiplier }),
    ...(lineHeight && { lineHeight: lineHeight * multiplier }),
  };
}

/** Call once, before the first render. */
export function simulateFontScale(fontScale: number): void {
  if (fontScale === 1) {
    return;
  }
  for (const component of [Text, TextInput] as unknown as TextComponent[]) {
    const renderUnscaled = component.render;
    component.render = (props, ref) =>
      renderUnscaled(
        { ...props, style: [props.style, getScaledStyle(props, fontScale)] },
        ref
      );
  }

  // Every resize resets `fontScale`; this listener runs before the app's.
  const reportFontScale = () => {
    Dimensions.get('window').fontScale = fontScale;
    Dimensions.get('screen').fontScale = fontScale;
  };
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
