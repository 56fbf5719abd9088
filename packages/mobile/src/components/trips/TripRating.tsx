// The rating that the rider gave, or the offer to give one.

import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppContext';
import type { Ride } from '../../services/types';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { SplitRow } from '../SplitRow';
import { Stars } from '../Stars';

type TripRatingProps = {
  ride: Ride;
};

export function TripRating({ ride }: TripRatingProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queuedRating = useAppStore(
    'ratingQueue',
    state => state.ratings.find(queued => queued.rideId === ride.id)?.rating
  );
  const rating = ride.rating ?? queuedRating;

  if (!rating) {
    return (
      ride.canRate && (
        <Button
          icon={Star}
          label={t('trips.rating.rate')}
          onPress={() => navigation.navigate('Rating', { rideId: ride.id })}
        />
      )
    );
  }

  return (
    <View style={styles.rating}>
      <View
        accessible
        aria-label={t('trips.rating.stars', { stars: rating.stars })}
      >
        <SplitRow value={<Stars stars={rating.stars} />}>
          <AppText variant="label">{t('trips.rating.title')}</AppText>
        </SplitRow>
      </View>
      {rating.comment ? (
        <AppText color="secondaryText">{rating.comment}</AppText>
      ) : null}
      {!ride.rating && (
        <Notice tone="neutral" message={t('trips.rating.queued')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rating: { gap: spacing.xs, paddingVertical: spacing.xs },
});
