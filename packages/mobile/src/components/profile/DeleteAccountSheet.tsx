// Asks before deleting the account, or says that a ride blocks it.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isRideActive } from '../../helpers/rideStates';
import { useDeleteAccount } from '../../hooks/profile/useAccountData';
import { useCurrentRide } from '../../hooks/useRide';
import { hasErrorCode } from '../../services/errors';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DialogSheet } from '../DialogSheet';
import { ErrorNotice } from '../ErrorNotice';

type DeleteAccountSheetProps = {
  onClose: () => void;
};

// One sheet holds both variants: iOS cannot present a modal while it is
// dismissing another, and the server's refusal changes the variant.
export function DeleteAccountSheet({ onClose }: DeleteAccountSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useDeleteAccount();
  const ride = useCurrentRide();
  const activeRideId = ride && isRideActive(ride) ? ride.id : null;

  function handleShowRide(rideId: string) {
    onClose();
    navigation.navigate('ActiveRide', { rideId });
  }

  if (activeRideId || hasErrorCode(deletion.error, 'ride_already_active')) {
    return (
      <DialogSheet
        isVisible
        title={t('profile.account.blockedTitle')}
        onClose={onClose}
      >
        <AppText color="secondaryText">
          {t('profile.account.blockedMessage')}
        </AppText>
        {activeRideId ? (
          <Button
            label={t('profile.account.showRide')}
            onPress={() => handleShowRide(activeRideId)}
          />
        ) : (
          <Button label={t('common.done')} onPress={onClose} />
        )}
      </DialogSheet>
    );
  }

  return (
    <DialogSheet
      isVisible
      title={t('profile.account.deleteTitle')}
      onClose={onClose}
    >
      <AppText color="secondaryText">
        {t('profile.account.deleteMessage')}
      </AppText>
      <ErrorNotice error={deletion.error} />
      <Button
        variant="destructive"
        label={t('profile.account.deleteConfirm')}
        isLoading={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
      <Button label={t('profile.account.deleteCancel')} onPress={onClose} />
    </DialogSheet>
  );
}
