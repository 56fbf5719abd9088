// The rider's cards.

import { unwrapResult, type ApiClient } from './client';
import type { CardInput } from './types';

export function listPaymentMethods(api: ApiClient) {
  return unwrapResult(api.GET('/payment-methods'));
}

export function createPaymentMethod(api: ApiClient, card: CardInput) {
  return unwrapResult(api.POST('/payment-methods', { body: card }));
}

export function setDefaultPaymentMethod(api: ApiClient, id: string) {
  return unwrapResult(
    api.PUT('/payment-methods/{id}/default', { params: { path: { id } } })
  );
}

export function deletePaymentMethod(api: ApiClient, id: string) {
  return unwrapResult(
    api.DELETE('/payment-methods/{id}', { params: { path: { id } } })
  );
}
