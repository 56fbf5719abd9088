// A small text action beside other content, such as "Edit" or "All steps".

import { StyleSheet } from 'react-native';

import { sizes, type ThemeColors } from '../theme';
import { AppText, type TextVariant } from './AppText';
import { Touchable } from './Touchable';

type LinkButtonProps = {
  label: string;
  onPress: () => unknown;
  /** What a screen reader says, if `label` alone is ambiguous. */
  accessibleName?: string;
  variant?: TextVariant;
  color?: keyof ThemeColors;
};

export function LinkButton({
  label,
  onPress,
  accessibleName = label,
  variant = 'bodyStrong',
  color = 'accent',
}: LinkButtonProps) {
  return (
    <Touchable
      aria-label={accessibleName}
      onPress={onPress}
      style={styles.button}
    >
      <AppText variant={variant} color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
  },
});
