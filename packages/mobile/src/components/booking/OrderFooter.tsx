// The total directly above the order button, or the way on after a refusal.

import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isBookingAborted } from '../../helpers/booking/bookingErrors';
import { useShowRide } from '../../hooks/booking/useShowRide';
import { useIsOnline } from '../../hooks/useAppContext';
import { useArea } from '../../hooks/useArea';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { hasErrorCode, type ApiError } from '../../services/errors';
import type { Offer } from '../../services/types';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { SplitRow } from '../SplitRow';

type OrderFooterProps = {
  offer: Offer;
  refusal: ApiError | null;
  isPaying: boolean;
  needsCard: boolean;
  /** Undefined until there is a card to pay with. */
  onPay: (() => void) | undefined;
};

export function OrderFooter({
  offer,
  refusal,
  isPaying,
  needsCard,
  onPay,
}: OrderFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatPercent } = useFormatter();
  const { vatPercent } = useArea();
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const showRide = useShowRide();
  const activeRideId =
    hasErrorCode(refusal, 'ride_already_active') && refusal.body.rideId;

  if (activeRideId) {
    return (
      <Button
        label={t('payment.rideActive.show')}
        onPress={() => showRide(activeRideId)}
      />
    );
  }
  if (isBookingAborted(refusal)) {
    return (
      <Button
        label={t('payment.showNewOffers')}
        onPress={() => navigation.goBack()}
      />
    );
  }

  const payLabel = isLargeText ? t('payment.payHyphenated') : t('payment.pay');
  const fare = formatMoney(offer.fareCents);
  const total = t('payment.total', {
    passengers: t('common.passengerCount', { count: offer.passengers }),
  });
  const detail = t('payment.totalDetail', {
    percent: formatPercent(vatPercent),
  });
  return (
    <>
      <View accessible aria-label={`${total}, ${fare}, ${detail}`}>
        <SplitRow value={<AppText variant="headline">{fare}</AppText>}>
          <AppText variant="label">{total}</AppText>
          <AppText variant="caption" color="secondaryText">
            {detail}
          </AppText>
        </SplitRow>
      </View>
      {needsCard ? (
        <Button
          icon={Plus}
          label={t('payment.addCard')}
          onPress={() => navigation.navigate('AddCard')}
        />
      ) : (
        <Button
          icon={isLargeText ? undefined : Lock}
          label={isPaying ? t('payment.paying') : payLabel}
          isLoading={isPaying}
          isDisabled={!isPaying && (!onPay || !isOnline)}
          onPress={() => onPay?.()}
        />
      )}
    </>
  );
}
