// Pulsing placeholders for content that is loading.

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStylesHook, radius, spacing } from '../theme';
import { Card } from './Card';

type SkeletonProps = {
  shape: 'rows' | 'cards';
  count?: number;
};

export function Skeleton({ shape, count = 3 }: SkeletonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  const row = (
    <View style={styles.row}>
      <View style={styles.circle} />
      <View style={styles.lines}>
        <View style={styles.longLine} />
        <View style={styles.shortLine} />
      </View>
    </View>
  );

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, pulseStyle]}
    >
      {Array.from({ length: count }, (_, index) =>
        shape === 'cards' ? (
          <Card key={index}>{row}</Card>
        ) : (
          <View key={index}>{row}</View>
        )
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  list: { gap: spacing.m },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingVertical: spacing.xs,
  },
  circle: {
    width: 38,
    height: 38,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  lines: { flex: 1, gap: spacing.s },
  longLine: {
    width: '70%',
    height: 14,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  shortLine: {
    width: '40%',
    height: 10,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
}));
