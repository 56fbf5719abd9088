// The card that pays for this trip: the chosen one, or else the default.

import { useAppStore } from '../useAppContext';
import { usePaymentMethods } from '../usePaymentMethods';

export function useTripCard() {
  const cardsQuery = usePaymentMethods();
  const { paymentMethodId, updateDraft } = useAppStore(
    'tripDraft',
    state => state
  );
  const cards = cardsQuery.data ?? [];

  return {
    cardsQuery,
    card:
      cards.find(({ id }) => id === paymentMethodId) ??
      cards.find(({ isDefault }) => isDefault) ??
      cards[0],
    selectCard: (id: string) => updateDraft({ paymentMethodId: id }),
  };
}
