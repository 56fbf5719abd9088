// A ride's receipts, and sharing one as a text file.

import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { formatReceiptText } from '../../helpers/receipts';
import { queryKeys } from '../../services/queryKeys';
import { listReceipts } from '../../services/rides';
import type { Payment, Receipt } from '../../services/types';
import { useAppContext } from '../useAppContext';
import { useFormatter } from '../useFormatter';

export function useReceipts(rideId: string) {
  const { api } = useAppContext();
  return useQuery({
    queryKey: queryKeys.receipts(rideId),
    queryFn: () => listReceipts(api, rideId),
  });
}

export function useShareReceipt(receipt: Receipt, payment: Payment) {
  const { t } = useTranslation();
  const { platform } = useAppContext();
  const formatter = useFormatter();
  return useMutation({
    mutationFn: () =>
      platform.shareFile({
        fileName: `ortolo-${receipt.receiptNumber}.txt`,
        mimeType: 'text/plain',
        content: formatReceiptText(receipt, payment, t, formatter),
      }),
  });
}
