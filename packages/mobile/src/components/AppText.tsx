// Text in one of the theme's type styles and colours.

import type { Ref } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { hyphenateStreetNames } from '../helpers/hyphenation';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { typography, useTheme, type ThemeColors } from '../theme';

export type TextVariant = keyof typeof typography;

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: keyof ThemeColors;
  align?: TextStyle['textAlign'];
  ref?: Ref<Text>;
};

/** Headlines are large already; doubled, German words would not fit a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  headline: 1.3,
  title: 1.6,
};

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  children,
  ...props
}: AppTextProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        styles[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      android_hyphenationFrequency={isLargeText ? 'normal' : 'none'}
      {...props}
    >
      {isLargeText && typeof children === 'string'
        ? hyphenateStreetNames(children)
        : children}
    </Text>
  );
}

const styles = StyleSheet.create(typography);
