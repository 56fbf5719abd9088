// A horizontal rule.

import { View } from 'react-native';

import { useTheme } from '../theme';

type DividerProps = {
  inset?: number;
};

export function Divider({ inset = 0 }: DividerProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{ height: 1, marginLeft: inset, backgroundColor: colors.border }}
    />
  );
}
