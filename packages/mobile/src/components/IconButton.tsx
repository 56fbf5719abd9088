// A round button that shows only an icon.

import type { LucideIcon } from 'lucide-react-native';

import {
  createStylesHook,
  radius,
  sizes,
  useTheme,
  type ThemeColors,
} from '../theme';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => unknown;
  /** Gives it a card background and a shadow, for use above the map. */
  isFloating?: boolean;
  isDisabled?: boolean;
  color?: keyof ThemeColors;
  iconSize?: number;
};

export function IconButton({
  icon: Icon,
  label,
  onPress,
  isFloating = false,
  isDisabled = false,
  color = 'text',
  iconSize = 22,
}: IconButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        isFloating && styles.floating,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon size={iconSize} color={colors[color]} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: { backgroundColor: colors.card, boxShadow: floatingShadow },
  disabled: { opacity: 0.3 },
}));
