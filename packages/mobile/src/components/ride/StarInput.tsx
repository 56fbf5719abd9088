// Five stars to tap, which a screen reader adjusts as one control.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';

import { buildAdjustableProps } from '../adjustableProps';
import { STAR_VALUES, StarIcon } from '../Stars';
import { Touchable } from '../Touchable';

type StarInputProps = {
  /** 0 until the rider has chosen. */
  stars: number;
  onChange: (stars: number) => void;
};

export function StarInput({ stars, onChange }: StarInputProps) {
  const { t } = useTranslation();

  const adjustableProps = buildAdjustableProps(
    {
      label: t('rating.starsLabel'),
      value: stars,
      valueText: t('rating.stars', { count: stars }),
      min: 0,
      max: STAR_VALUES.length,
    },
    step => onChange(Math.min(Math.max(stars + step, 1), STAR_VALUES.length))
  );

  return (
    <View {...adjustableProps} style={styles.row}>
      {STAR_VALUES.map(value => (
        <Touchable
          key={value}
          aria-label={t('rating.stars', { count: value })}
          onPress={() => onChange(value)}
          style={styles.star}
        >
          <SpringingStar isFilled={value <= stars} />
        </Touchable>
      ))}
    </View>
  );
}

type SpringingStarProps = {
  isFilled: boolean;
};

function SpringingStar({ isFilled }: SpringingStarProps) {
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isFilled ? 1 : 0.9, { damping: 40 }) }],
  }));
  return (
    <Animated.View style={scaleStyle}>
      <StarIcon isFilled={isFilled} size={46} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'center' },
  star: { padding: 5 },
});
