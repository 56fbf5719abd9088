// Four bars that fill up: the walk to the stop, the wait, the ride, the last walk.

import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import type { JourneyProgress } from '../../helpers/ride/rideStatus';
import { createStylesHook, radius, spacing } from '../../theme';

const LEG_INDEXES = [0, 1, 2, 3];
/** Shows which leg is the current one before any of it is done. */
const MIN_CURRENT_PERCENT = 15;

type JourneyTrackProps = {
  progress: JourneyProgress;
};

export function JourneyTrack({ progress }: JourneyTrackProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      {LEG_INDEXES.map(index => (
        <LegBar key={index} percent={getLegPercent(index, progress)} />
      ))}
    </View>
  );
}

function getLegPercent(index: number, { legIndex, fraction }: JourneyProgress) {
  if (index === legIndex) {
    return Math.max(Math.round(fraction * 100), MIN_CURRENT_PERCENT);
  }
  return index < legIndex ? 100 : 0;
}

type LegBarProps = {
  percent: number;
};

function LegBar({ percent }: LegBarProps) {
  const styles = useStyles();
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`),
  }));
  return (
    <View style={styles.bar}>
      <Animated.View style={[styles.fill, widthStyle]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { flexDirection: 'row', gap: spacing.xs },
  bar: {
    flex: 1,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colors.timeline,
    overflow: 'hidden',
  },
  fill: { height: 4, backgroundColor: colors.accent },
}));
