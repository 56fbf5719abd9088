// A number with minus and plus, which a screen reader adjusts as one control.

import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook, radius, useTheme } from '../theme';
import { type AdjustableValue, buildAdjustableProps } from './adjustableProps';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type StepperProps = AdjustableValue & {
  icon?: LucideIcon;
  onChange: (value: number) => void;
};

export function Stepper({
  label,
  value,
  valueText,
  min,
  max,
  icon: Icon,
  onChange,
}: StepperProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  function changeValue(step: number) {
    const nextValue = value + step;
    if (nextValue >= min && nextValue <= max) {
      onChange(nextValue);
    }
  }

  return (
    <View
      {...buildAdjustableProps(
        { label, value, valueText, min, max },
        changeValue
      )}
      style={styles.stepper}
    >
      <IconButton
        icon={Minus}
        iconSize={18}
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => changeValue(-1)}
      />
      {Icon && <Icon size={16} color={colors.text} />}
      <AppText variant="label" align="center" style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon={Plus}
        iconSize={18}
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => changeValue(1)}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, colorScheme }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.secondaryBackground,
    // In the dark theme, a card has the same background.
    boxShadow:
      colorScheme === 'dark' ? `inset 0 0 0 1px ${colors.border}` : undefined,
  },
  value: { minWidth: 15, fontVariant: ['tabular-nums'] },
}));
