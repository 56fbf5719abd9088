// The blue dot of a trip's start and the red pin of its destination.

import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';

import { createStylesHook, radius, useTheme } from '../theme';

type TripEndIconProps = {
  end: 'origin' | 'destination';
};

export function TripEndIcon({ end }: TripEndIconProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.box}>
      {end === 'origin' ? (
        <View style={styles.dot} />
      ) : (
        <MapPin size={19} color={colors.pin} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: 12,
    height: 12,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
