// Signs out, after a question if a ride is active or a rating would be lost.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isRideActive } from '../helpers/rideStates';
import { useAppStore } from '../hooks/useAppContext';
import { useCurrentRide } from '../hooks/useRide';
import { useSignOut } from '../hooks/useSignOut';
import { Button, type ButtonProps } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

type SignOutButtonProps = Pick<ButtonProps, 'variant'>;

export function SignOutButton({ variant }: SignOutButtonProps) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const ride = useCurrentRide();
  const hasQueuedRating = useAppStore(
    'ratingQueue',
    state => state.ratings.length > 0
  );
  const [isConfirming, setIsConfirming] = useState(false);

  const warning = [
    ride && isRideActive(ride) && t('profile.signOut.activeRide'),
    hasQueuedRating && t('profile.signOut.queuedRating'),
  ]
    .filter(Boolean)
    .join('\n\n');

  return (
    <>
      <Button
        variant={variant}
        label={t('profile.signOut.action')}
        onPress={warning ? () => setIsConfirming(true) : signOut}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('profile.signOut.title')}
        message={warning}
        confirmButton={{
          label: t('profile.signOut.confirm'),
          onPress: signOut,
        }}
        cancelLabel={t('profile.signOut.cancel')}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
