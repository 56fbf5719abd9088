// Asks before removing a card.

import { useTranslation } from 'react-i18next';

import { formatCardName } from '../../helpers/cards';
import { useRemoveCard } from '../../hooks/profile/usePaymentMethodChanges';
import type { PaymentMethod } from '../../services/types';
import { ConfirmSheet } from '../ConfirmSheet';
import { ErrorNotice } from '../ErrorNotice';

type RemoveCardSheetProps = {
  card: PaymentMethod;
  onClose: () => void;
};

export function RemoveCardSheet({ card, onClose }: RemoveCardSheetProps) {
  const { t } = useTranslation();
  const removal = useRemoveCard(card);

  return (
    <ConfirmSheet
      isVisible
      title={t('profile.paymentMethods.removeTitle')}
      message={t('profile.paymentMethods.removeMessage', {
        card: formatCardName(card.brand, card.last4),
      })}
      confirmButton={{
        label: t('profile.paymentMethods.remove'),
        isLoading: removal.isPending,
        onPress: () => removal.mutate(undefined, { onSuccess: onClose }),
      }}
      onCancel={onClose}
    >
      <ErrorNotice error={removal.error} />
    </ConfirmSheet>
  );
}
