// The rider's cards.

import { useQuery } from '@tanstack/react-query';

import { listPaymentMethods } from '../services/paymentMethods';
import { queryKeys } from '../services/queryKeys';
import { useAppContext, useIsSignedIn } from './useAppContext';

export function usePaymentMethods() {
  const { api } = useAppContext();
  return useQuery({
    queryKey: queryKeys.paymentMethods,
    queryFn: () => listPaymentMethods(api),
    enabled: useIsSignedIn(),
  });
}
