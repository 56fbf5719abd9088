// A full-size button with a label and an optional icon.

import type { LucideIcon } from 'lucide-react-native';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
import { radius, sizes, spacing, useTheme, type ThemeColors } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onButton', background: 'button' },
  secondary: { foreground: 'text', background: 'secondaryBackground' },
  destructive: { foreground: 'error', background: 'secondaryBackground' },
  plain: { foreground: 'accent', background: null },
  plainDestructive: { foreground: 'error', background: null },
} as const satisfies Record<string, Record<string, keyof ThemeColors | null>>;

export type ButtonProps = {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { foreground, background } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        background ? { backgroundColor: colors[background] } : styles.plain,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      )}
      {Icon && !isLoading && !isLargeText && (
        <Icon size={18} color={colors[foreground]} />
      )}
      <AppText
        variant="label"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.s,
    paddingHorizontal: spacing.m,
    paddingVertical: spacing.s,
    borderRadius: radius.m,
  },
  plain: { minHeight: sizes.touchTarget },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
