// The rating that the rider gave, or the offer to give one.

import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRatingStatus } from '../../hooks/useRatingStatus';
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
  const status = useRatingStatus(ride);

  if (status.kind === 'closed') {
    return null;
  }
  if (status.kind === 'open') {
    return (
      <Button
        icon={Star}
        label={t('rating.title')}
        onPress={() => navigation.navigate('Rating', { rideId: ride.id })}
      />
    );
  }

  const { rating } = status;
  const tags = rating.tags?.map(tag => t(`rating.tags.${tag}`)).join(' · ');
  return (
    <View style={styles.rating}>
      <View
        accessible
        aria-label={t('rating.yourStars', { stars: rating.stars })}
      >
        <SplitRow value={<Stars stars={rating.stars} />}>
          <AppText variant="label">{t('rating.yours')}</AppText>
        </SplitRow>
      </View>
      {tags ? (
        <AppText variant="captionStrong" color="secondaryText">
          {tags}
        </AppText>
      ) : null}
      {rating.comment ? (
        <AppText color="secondaryText">{rating.comment}</AppText>
      ) : null}
      {status.kind === 'queued' && (
        <Notice tone="neutral" message={t('rating.queued.message')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rating: { gap: spacing.xs, paddingVertical: spacing.xs },
});
