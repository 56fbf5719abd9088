// A rating drawn as five stars.

import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';

export const STAR_VALUES = [1, 2, 3, 4, 5];

type StarIconProps = {
  isFilled: boolean;
  size: number;
};

export function StarIcon({ isFilled, size }: StarIconProps) {
  const { colors } = useTheme();
  return (
    <Star
      size={size}
      strokeWidth={1.5}
      color={isFilled ? colors.star : colors.control}
      fill={isFilled ? colors.star : 'none'}
    />
  );
}

type StarsProps = {
  stars: number;
  size?: number;
};

export function Stars({ stars, size = 20 }: StarsProps) {
  return (
    <View aria-hidden style={styles.row}>
      {STAR_VALUES.map(value => (
        <StarIcon key={value} isFilled={value <= stars} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 1 },
});
