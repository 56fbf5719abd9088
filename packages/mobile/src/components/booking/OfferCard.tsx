// One offer. The selected card expands to show the whole itinerary.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, LinearTransition } from 'react-native-reanimated';

import {
  buildItinerary,
  getFinalArrival,
} from '../../helpers/booking/itinerary';
import { getMinutesBetween } from '../../helpers/time';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useServerTime } from '../../hooks/useServerTime';
import type { Offer } from '../../services/types';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Shuttle } from '../illustrations/Shuttle';
import { SplitRow } from '../SplitRow';
import { describeTimelineItem, Timeline } from '../Timeline';
import { Touchable } from '../Touchable';

const CLOCK_INTERVAL_MS = 10_000;

type OfferCardProps = {
  offer: Offer;
  destinationName: string;
  isSelected: boolean;
  onSelect: () => void;
};

export function OfferCard({
  offer,
  destinationName,
  isSelected,
  onSelect,
}: OfferCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isNarrow = useIsNarrow();
  const now = useServerTime(CLOCK_INTERVAL_MS);

  const minutes = getMinutesBetween(now, offer.pickupFrom);
  const title =
    minutes > 0
      ? t('booking.offers.pickupIn', {
          duration: formatter.formatMinutes(minutes),
        })
      : t('booking.offers.pickupNow');
  const subtitle = isSelected
    ? offer.vehicleDescription
    : t('booking.offers.summary', {
        time: formatter.formatTime(getFinalArrival(offer)),
        duration: formatter.formatMinutes(
          offer.walkToStopMinutes + offer.walkFromStopMinutes
        ),
      });
  const fare = formatter.formatMoney(offer.fareCents);
  const itinerary = isSelected
    ? buildItinerary(offer, destinationName, t, formatter)
    : [];
  const sentence = [
    title,
    fare,
    subtitle,
    ...itinerary.map(describeTimelineItem),
  ].join(', ');

  return (
    <Animated.View layout={LinearTransition}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={sentence}
        onPress={onSelect}
      >
        <Card aria-hidden isSelected={isSelected} style={styles.card}>
          <View style={styles.summary}>
            {!isNarrow && <Shuttle width={56} />}
            <View style={styles.text}>
              <SplitRow
                value={
                  <AppText variant={isSelected ? 'title' : 'label'}>
                    {fare}
                  </AppText>
                }
              >
                <AppText variant="label">{title}</AppText>
                <AppText variant="caption" color="secondaryText">
                  {subtitle}
                </AppText>
              </SplitRow>
            </View>
          </View>
          {isSelected && (
            <Animated.View entering={FadeIn} style={styles.itinerary}>
              <Divider />
              <Timeline items={itinerary} />
            </Animated.View>
          )}
        </Card>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  text: { flex: 1 },
  itinerary: { gap: spacing.m },
});
