// Saves a card, and adds it to the cached list.

import { useMutation } from '@tanstack/react-query';

import { createPaymentMethod } from '../../services/paymentMethods';
import { queryKeys } from '../../services/queryKeys';
import type { CardInput, PaymentMethod } from '../../services/types';
import { useAppContext } from '../useAppContext';

export function useAddCard() {
  const { api, queryClient } = useAppContext();
  return useMutation({
    mutationFn: (card: CardInput) => createPaymentMethod(api, card),
    onSuccess: card =>
      queryClient.setQueryData<PaymentMethod[]>(
        queryKeys.paymentMethods,
        (cards = []) => [...cards.filter(({ id }) => id !== card.id), card]
      ),
    // A request without an answer may have saved the card too.
    onSettled: () =>
      void queryClient.invalidateQueries({
        queryKey: queryKeys.paymentMethods,
      }),
  });
}
