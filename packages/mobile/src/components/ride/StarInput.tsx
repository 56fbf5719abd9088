// Five stars to tap, which a screen reader adjusts as one control.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';

import { STAR_VALUES, StarIcon } from '../Stars';
import { Touchable } from '../Touchable';

type StarInputProps = {
  /** 0 until the rider has chosen. */
  stars: number;
  onChange: (stars: number) => void;
};

export function StarInput({ stars, onChange }: StarInputProps) {
  const { t } = useTranslation();

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onChange(Math.min(Math.max(stars + step, 1), STAR_VALUES.length));
  }

  return (
    <View
      accessible
      // iOS derives the adjustable trait from this, but not from `role`.
      accessibilityRole="adjustable"
      aria-label={t('rating.starsLabel')}
      aria-valuemin={0}
      aria-valuemax={STAR_VALUES.length}
      aria-valuenow={stars}
      aria-valuetext={t('rating.stars', { count: stars })}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.row}
    >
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
