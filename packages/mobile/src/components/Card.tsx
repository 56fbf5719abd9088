// A bordered card, whose border turns blue when it is selected.

import { View, type ViewProps } from 'react-native';

import { createStylesHook, radius, spacing } from '../theme';

type CardProps = ViewProps & {
  isSelected?: boolean;
};

export function Card({
  isSelected = false,
  style,
  children,
  ...props
}: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...props}>
      {children}
      {isSelected && <View style={styles.selection} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.l,
    backgroundColor: colors.card,
  },
  // Drawn over the border, so that selecting a card does not move its content.
  selection: {
    position: 'absolute',
    inset: -1,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radius.l,
    pointerEvents: 'none',
  },
}));
