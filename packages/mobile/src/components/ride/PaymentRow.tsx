// What an ended ride costs and how far its payment is; opens the trip's detail.

import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import { formatCardName } from '../../helpers/cards';
import type { Formatter } from '../../helpers/formatter';
import { useFormatter } from '../../hooks/useFormatter';
import type { Ride } from '../../services/types';
import { ListRow } from '../ListRow';

type PaymentRowProps = {
  ride: Ride;
};

export function PaymentRow({ ride }: PaymentRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isCharged = ride.chargedCents > 0;
  return (
    <ListRow
      {...describePayment(ride, t, formatter)}
      icon={isCharged ? ReceiptText : CreditCard}
      iconTone={isCharged ? 'neutral' : 'success'}
      hasChevron
      onPress={() => navigation.navigate('TripDetail', { rideId: ride.id })}
    />
  );
}

function describePayment(
  { state, payment, chargedCents }: Ride,
  t: TFunction,
  { formatMoney }: Formatter
) {
  const card = formatCardName(payment.methodBrand, payment.methodLast4);
  const values = { card, amount: formatMoney(payment.amountCents) };

  if (chargedCents > 0) {
    const paidKey = state === 'cancelled' ? 'feePaid' : 'paid';
    return payment.status === 'captured'
      ? {
          title: t(`ride.payment.${paidKey}`, values),
          subtitle: t('ride.payment.receiptSent'),
        }
      : { title: t('ride.payment.due', values), subtitle: card };
  }
  switch (payment.status) {
    case 'captured':
      return { title: t('ride.payment.refunding', values), subtitle: card };
    case 'refunded':
      return { title: t('ride.payment.refunded', values), subtitle: card };
    case 'pending':
    case 'authorized':
      return {
        title: t('ride.payment.free'),
        subtitle: t('ride.payment.releasing', values),
      };
    case 'released':
    case 'failed':
      return {
        title: t('ride.payment.free'),
        subtitle: t('ride.payment.released', values),
      };
  }
}
