// The vehicle to look out for: its number plate and description.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useArea } from '../../hooks/useArea';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Vehicle } from '../../services/types';
import { spacing, vehicleColors } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Shuttle } from '../illustrations/Shuttle';

/** Countries whose sign on a number plate is not their ISO code. */
const PLATE_COUNTRY_SIGNS: Record<string, string> = {
  AT: 'A',
  BE: 'B',
  DE: 'D',
  FR: 'F',
  IT: 'I',
  LU: 'L',
};

type VehicleCardProps = {
  vehicle: Vehicle;
  isWaiting: boolean;
};

export function VehicleCard({ vehicle, isWaiting }: VehicleCardProps) {
  const { t } = useTranslation();
  const { countryCode } = useArea();
  const isLargeText = useIsLargeText();
  const { plate, description } = vehicle;

  return (
    <Card
      accessible
      aria-label={t('ride.vehicle', { plate, description })}
      isSelected={isWaiting}
      style={styles.card}
    >
      {!isLargeText && <Shuttle width={76} />}
      <View style={[styles.identity, isLargeText && styles.leftAligned]}>
        <View style={styles.plate}>
          <View style={styles.band}>
            <AppText maxFontSizeMultiplier={1} style={styles.countrySign}>
              {PLATE_COUNTRY_SIGNS[countryCode] ?? countryCode}
            </AppText>
          </View>
          <AppText
            variant="title"
            maxFontSizeMultiplier={1.3}
            style={styles.plateText}
          >
            {plate}
          </AppText>
        </View>
        <AppText
          variant="caption"
          color="secondaryText"
          align={isLargeText ? 'left' : 'right'}
        >
          {description}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  identity: { flex: 1, alignItems: 'flex-end', gap: spacing.xs },
  leftAligned: { alignItems: 'flex-start' },
  plate: {
    maxWidth: '100%',
    flexDirection: 'row',
    borderWidth: 1.5,
    borderColor: vehicleColors.plateText,
    borderRadius: 6,
    backgroundColor: vehicleColors.plate,
    overflow: 'hidden',
  },
  band: {
    minWidth: 16,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 2,
    backgroundColor: vehicleColors.plateBand,
  },
  countrySign: {
    fontSize: 9,
    lineHeight: 11,
    fontWeight: '700',
    color: vehicleColors.plate,
  },
  plateText: {
    flexShrink: 1,
    paddingHorizontal: spacing.s,
    paddingVertical: 3,
    fontSize: 19,
    color: vehicleColors.plateText,
  },
});
