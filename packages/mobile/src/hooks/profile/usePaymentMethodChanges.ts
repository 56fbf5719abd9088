// Sets the default card and removes cards.

import { useMutation } from '@tanstack/react-query';

import { ignoreNotFound } from '../../services/errors';
import {
  deletePaymentMethod,
  setDefaultPaymentMethod,
} from '../../services/paymentMethods';
import { queryKeys } from '../../services/queryKeys';
import type { PaymentMethod } from '../../services/types';
import { useAppContext } from '../useAppContext';
import { useListUpdate } from './useListUpdate';

export function useSetDefaultCard() {
  const { api } = useAppContext();
  const updateList = useListUpdate<PaymentMethod>(queryKeys.paymentMethods);
  return useMutation({
    // Quick successive choices reach the server in order.
    scope: { id: 'defaultCard' },
    mutationFn: (id: string) => setDefaultPaymentMethod(api, id),
    onSuccess: (_response, id) =>
      updateList(cards =>
        cards.map(card => ({ ...card, isDefault: card.id === id }))
      ),
  });
}

export function useRemoveCard({ id }: PaymentMethod) {
  const { api } = useAppContext();
  const updateList = useListUpdate<PaymentMethod>(queryKeys.paymentMethods);
  return useMutation({
    mutationFn: () => deletePaymentMethod(api, id).catch(ignoreNotFound),
    onSuccess: () => updateList(cards => cards.filter(card => card.id !== id)),
  });
}
