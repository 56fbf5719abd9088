// The wording of a receipt, for the screen and for the shared file.

import type { TFunction } from 'i18next';

import type { Payment, Receipt } from '../services/types';
import { formatCardName } from './cards';
import type { Formatter } from './formatter';

export interface ReceiptLine {
  label: string;
  value: string;
}

export function describeReceipt(
  receipt: Receipt,
  payment: Payment,
  t: TFunction,
  formatter: Formatter
) {
  const card = formatCardName(payment.methodBrand, payment.methodLast4);
  const percent = formatter.formatPercent(receipt.vatPercent);
  return {
    title: t(`trips.receipt.title.${receipt.kind}`, {
      number: receipt.receiptNumber,
    }),
    net: {
      label: t(`trips.receipt.service.${receipt.service}`),
      value: formatter.formatMoney(receipt.netCents),
    },
    vat: {
      label: t('trips.receipt.vat', { percent }),
      value: formatter.formatMoney(receipt.vatCents),
    },
    total: {
      label: t(`trips.receipt.total.${receipt.kind}`, { card }),
      value: formatter.formatMoney(receipt.grossCents),
    },
  };
}

export function formatReceiptText(
  receipt: Receipt,
  payment: Payment,
  t: TFunction,
  formatter: Formatter
): string {
  const { title, net, vat, total } = describeReceipt(
    receipt,
    payment,
    t,
    formatter
  );
  const details: ReceiptLine[] = [
    {
      label: t('trips.receipt.issuedOn'),
      value: formatter.formatDate(receipt.issuedAt),
    },
    {
      label: t('trips.receipt.serviceDate'),
      value: `${formatter.formatDate(receipt.serviceDate)}, ${formatter.formatTime(receipt.serviceDate)}`,
    },
  ];
  if (receipt.correctedReceiptNumber) {
    details.push({
      label: t('trips.receipt.corrects'),
      value: receipt.correctedReceiptNumber,
    });
  }

  const paragraphs = [
    title,
    `${receipt.operatorName}\n${receipt.operatorAddress}`,
    formatLines(details),
    formatLines([net, vat, total]),
  ];
  return `${paragraphs.join('\n\n')}\n`;
}

function formatLines(lines: ReceiptLine[]): string {
  return lines.map(({ label, value }) => `${label}: ${value}`).join('\n');
}
