// One box per digit of the sign-in code, under a single invisible text input.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { CODE_LENGTH } from '../../hooks/auth/useCodeEntry';
import { createStylesHook, radius, spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';

type CodeFieldProps = {
  code: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
};

export function CodeField({ code, isInvalid, onChangeText }: CodeFieldProps) {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalid,
              isFocused && index === code.length && styles.active,
            ]}
          >
            <AppText variant="headline">{code[index]}</AppText>
          </View>
        ))}
      </View>
      {/* No `maxLength`: it would cut off a code pasted with a space. */}
      <TextInput
        aria-label={t('auth.code.label')}
        value={code}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={colorScheme}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: spacing.s },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.s,
    backgroundColor: colors.secondaryBackground,
  },
  invalid: { borderColor: colors.error },
  active: {
    borderColor: colors.accent,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  // iOS sends no touches to a view with an opacity below 0.01.
  input: {
    position: 'absolute',
    inset: 0,
    opacity: 0.02,
    color: colors.secondaryBackground,
  },
}));
