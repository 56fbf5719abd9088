// A labelled text input with its error beside it.

import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStylesHook, radius, sizes, spacing, useTheme } from '../theme';
import { AppText } from './AppText';

export type TextFieldProps = TextInputProps & {
  label: string;
  /** Shows `label` as the placeholder instead of above the input. */
  isLabelInline?: boolean;
  /** A grey background without a border, as for search. */
  isFilled?: boolean;
  icon?: LucideIcon;
  /** Shown inside the field, after the text. */
  accessory?: ReactNode;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelInline = false,
  isFilled = false,
  icon: Icon,
  accessory,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {!isLabelInline && (
        <AppText aria-hidden variant="captionStrong" color="secondaryText">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          isFilled && styles.filled,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        {Icon && <Icon size={20} color={colors.secondaryText} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholder={isLabelInline ? label : undefined}
          placeholderTextColor={colors.secondaryText}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={2}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
          {...inputProps}
        />
        {accessory}
      </View>
      {error ? (
        <View style={styles.error}>
          <CircleAlert
            size={16}
            color={colors.error}
            style={styles.errorIcon}
          />
          <AppText
            role="alert"
            variant="caption"
            color="error"
            style={styles.errorText}
          >
            {error}
          </AppText>
        </View>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: 6 },
  box: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingLeft: spacing.l,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.m,
    backgroundColor: colors.card,
  },
  filled: {
    borderColor: colors.secondaryBackground,
    backgroundColor: colors.secondaryBackground,
  },
  focused: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  invalid: {
    borderColor: colors.error,
    boxShadow: `0 0 0 1px ${colors.error}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.m,
    fontSize: 16,
    fontWeight: '500',
    color: colors.text,
  },
  error: { flexDirection: 'row', gap: 6 },
  errorIcon: { marginTop: 1 },
  errorText: { flex: 1 },
}));
