// Rating a completed ride. Submitting leads to Home.

import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RatingForm } from '../../components/ride/RatingForm';
import { RatingOutcome } from '../../components/ride/RatingOutcome';
import { RideLoader } from '../../components/RideLoader';
import { useSubmitRating } from '../../hooks/ride/useSubmitRating';
import { useRatingStatus } from '../../hooks/useRatingStatus';
import type { ScreenProps } from '../../navigation/types';
import type { RatingInput, Ride } from '../../services/types';

export function RatingScreen({ route }: ScreenProps<'Rating'>) {
  const { t } = useTranslation();
  return (
    <RideLoader rideId={route.params.rideId} title={t('rating.title')}>
      {ride => <RideRating ride={ride} />}
    </RideLoader>
  );
}

type RideRatingProps = {
  ride: Ride;
};

function RideRating({ ride }: RideRatingProps) {
  const navigation = useNavigation();
  const status = useRatingStatus(ride);
  const submitRating = useSubmitRating(ride.id);
  const [isSubmitted, setIsSubmitted] = useState(false);

  // Leaves after a render, by which the form has stopped guarding its text.
  useEffect(() => {
    if (isSubmitted) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
    }
  }, [navigation, isSubmitted]);

  function handleSubmit(rating: RatingInput) {
    setIsSubmitted(true);
    submitRating(rating);
  }

  if (status.kind === 'open' || isSubmitted) {
    return (
      <RatingForm
        ride={ride}
        isSubmitted={isSubmitted}
        onSubmit={handleSubmit}
      />
    );
  }
  return <RatingOutcome {...status} />;
}
