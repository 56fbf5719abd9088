// Credits the source of the tiles in use.

import { useArea } from '../../hooks/useArea';
import { useTileSource } from '../../hooks/useTileSource';
import { createStylesHook, spacing } from '../../theme';
import { AppText } from '../AppText';

const MAPBOX_ATTRIBUTION = '© Mapbox © OpenStreetMap';

export function MapAttribution() {
  const styles = useStyles();
  const { mapAttribution } = useArea();
  const tileSource = useTileSource();
  return (
    <AppText
      aria-hidden
      color="secondaryText"
      maxFontSizeMultiplier={1}
      style={styles.attribution}
    >
      {tileSource === 'mapbox' ? MAPBOX_ATTRIBUTION : mapAttribution}
    </AppText>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  attribution: {
    flexShrink: 1,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: colors.mapLand,
    fontSize: 10,
    lineHeight: 15,
  },
}));
