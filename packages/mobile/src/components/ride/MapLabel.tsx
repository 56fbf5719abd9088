// A short text in a pill above or below a point on the map.

import { View } from 'react-native';

import type { Coordinate } from '../../platform/map';
import { usePlatform } from '../../platform/PlatformContext';
import { createStylesHook, spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { mapLayers } from '../map/mapLayers';

/** Fits the longest label and its shadow; the rest of it is transparent. */
const MARKER_SIZE = { width: 200, height: 66 };
/** From the point to the pill, which clears the marker on that point. */
const GAPS = { above: 26, below: 18 };

type MapLabelProps = {
  coordinate: Coordinate;
  text: string;
  placement: keyof typeof GAPS;
  isAnimated?: boolean;
};

export function MapLabel({
  coordinate,
  text,
  placement,
  isAnimated = false,
}: MapLabelProps) {
  const { map } = usePlatform();
  const { colorScheme } = useTheme();
  const styles = useStyles();
  return (
    <map.Marker
      coordinate={coordinate}
      {...MARKER_SIZE}
      anchor={placement === 'above' ? 'bottom' : 'top'}
      isAnimated={isAnimated}
      appearanceKey={`${colorScheme}/${placement}/${text}`}
      zIndex={mapLayers.label}
      testID="map-label"
    >
      <View style={[styles.frame, styles[placement]]}>
        <View style={styles.pill}>
          <AppText variant="captionStrong" maxFontSizeMultiplier={1}>
            {text}
          </AppText>
        </View>
      </View>
    </map.Marker>
  );
}

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  frame: { ...MARKER_SIZE, alignItems: 'center' },
  above: { justifyContent: 'flex-end', paddingBottom: GAPS.above },
  below: { paddingTop: GAPS.below },
  pill: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 10,
    backgroundColor: colors.card,
    boxShadow: floatingShadow,
  },
}));
