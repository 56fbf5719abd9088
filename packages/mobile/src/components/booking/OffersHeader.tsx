// The heading of Offers, with the countdown and this trip's options.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listMobilityNeeds } from '../../helpers/mobilityNeeds';
import { useTripOptions } from '../../hooks/booking/useTripOptions';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { TripOptions } from './TripOptions';

type OffersHeaderProps = {
  /** The line under the heading. */
  children: ReactNode;
};

export function OffersHeader({ children }: OffersHeaderProps) {
  const { t } = useTranslation();
  const needLabels = listMobilityNeeds(useTripOptions().mobilityNeeds, t);

  return (
    <>
      <View style={styles.header}>
        <View style={styles.heading}>
          <AppText role="heading" variant="title">
            {t('booking.offers.title')}
          </AppText>
          {children}
        </View>
        <TripOptions />
      </View>
      {needLabels.length > 0 && (
        // The options' button already reads these out.
        <View aria-hidden style={styles.needs}>
          {needLabels.map(label => (
            <Badge key={label} label={label} tone="accent" />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.s,
  },
  heading: { flexGrow: 1, maxWidth: '100%' },
  needs: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
