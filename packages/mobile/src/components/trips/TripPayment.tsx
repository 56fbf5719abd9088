// A ride's receipts, or what will happen to its fare while there is none.

import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';

import { formatCardName } from '../../helpers/cards';
import { isRideActive } from '../../helpers/rideStates';
import { useReceipts } from '../../hooks/trips/useReceipts';
import { useFormatter } from '../../hooks/useFormatter';
import { getQueryError } from '../../services/errors';
import type { Ride } from '../../services/types';
import { ErrorNotice } from '../ErrorNotice';
import { ListRow } from '../ListRow';
import { Skeleton } from '../Skeleton';
import { ReceiptCard } from './ReceiptCard';

type TripPaymentProps = {
  ride: Ride;
};

export function TripPayment({ ride }: TripPaymentProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { status, methodBrand, methodLast4 } = ride.payment;

  if (status === 'captured' || status === 'refunded') {
    return <Receipts ride={ride} />;
  }

  const outlook = getPaymentOutlook(ride);
  return (
    <ListRow
      icon={CreditCard}
      iconTone="neutral"
      title={t(`trips.payment.${outlook}`, {
        amount: formatMoney(ride.chargedCents),
      })}
      subtitle={t(`trips.payment.${outlook}Detail`, {
        card: formatCardName(methodBrand, methodLast4),
      })}
    />
  );
}

function Receipts({ ride }: TripPaymentProps) {
  const query = useReceipts(ride.id);
  const error = getQueryError(query);
  if (query.data) {
    return query.data.map(receipt => (
      <ReceiptCard key={receipt.id} receipt={receipt} payment={ride.payment} />
    ));
  }
  return error ? (
    <ErrorNotice error={error} onRetry={query.refetch} />
  ) : (
    <Skeleton shape="cards" count={1} />
  );
}

function getPaymentOutlook(ride: Ride) {
  if (isRideActive(ride)) {
    return 'reserved';
  }
  return ride.chargedCents > 0 ? 'due' : 'free';
}
