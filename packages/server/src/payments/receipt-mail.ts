// The e-mail that carries a receipt, in German and English.
import type { ReceiptRow } from '../database/schema/receipts.js';
import type { MailFormatter } from '../mail/mail-format.js';
import type { MailBody } from '../users/user-mail.service.js';

const ENGLISH_TEXTS = {
  payment: {
    heading: 'Your receipt',
    subject: 'Your Ortolo receipt',
    introduction: 'We have charged this amount to your card.',
  },
  refund: {
    heading: 'Your refund',
    subject: 'Your Ortolo refund, receipt',
    introduction:
      'We have refunded this amount to your card. It can take a few days to appear on your statement.',
  },
  services: {
    ride: 'Shared shuttle ride',
    late_cancellation: 'Shared shuttle ride, cancelled late',
    no_show: 'Shared shuttle ride, missed',
  },
  receiptNumber: 'Receipt number',
  issuedAt: 'Date of issue',
  operator: 'Issued by',
  service: 'Service',
  serviceDate: 'Pickup',
  net: 'Net',
  vat: 'VAT',
  gross: 'Total',
  correction: 'This receipt corrects receipt',
};

const GERMAN_TEXTS: typeof ENGLISH_TEXTS = {
  payment: {
    heading: 'Ihr Beleg',
    subject: 'Ihr Ortolo-Beleg',
    introduction: 'Wir haben Ihre Karte mit diesem Betrag belastet.',
  },
  refund: {
    heading: 'Ihre Erstattung',
    subject: 'Ihre Ortolo-Erstattung, Beleg',
    introduction:
      'Wir haben diesen Betrag auf Ihre Karte erstattet. Es kann einige Tage dauern, bis er auf Ihrer Abrechnung erscheint.',
  },
  services: {
    ride: 'Shuttle-Fahrt',
    late_cancellation: 'Shuttle-Fahrt, kurzfristig storniert',
    no_show: 'Shuttle-Fahrt, nicht angetreten',
  },
  receiptNumber: 'Belegnummer',
  issuedAt: 'Ausstellungsdatum',
  operator: 'Ausgestellt von',
  service: 'Leistung',
  serviceDate: 'Abholung',
  net: 'Netto',
  vat: 'MwSt.',
  gross: 'Gesamt',
  correction: 'Dieser Beleg korrigiert den Beleg',
};

const TEXTS = { de: GERMAN_TEXTS, en: ENGLISH_TEXTS };

export function composeReceiptMail(
  receipt: ReceiptRow,
  formatter: MailFormatter
): MailBody {
  const texts = TEXTS[formatter.language];
  const { heading, subject, introduction } = texts[receipt.kind];
  const { grossCents, vatCents, currency, correctedReceiptNumber } = receipt;
  return {
    subject: `${subject} ${receipt.receiptNumber}`,
    heading,
    introduction,
    highlight: formatter.formatMoney(Math.abs(grossCents), currency),
    rows: [
      { label: texts.receiptNumber, value: receipt.receiptNumber },
      { label: texts.issuedAt, value: formatter.formatDate(receipt.issuedAt) },
      {
        label: texts.operator,
        value: `${receipt.operatorName}, ${receipt.operatorAddress}`,
      },
      { label: texts.service, value: texts.services[receipt.service] },
      {
        label: texts.serviceDate,
        value: formatter.formatDateTime(receipt.serviceDate),
      },
      {
        label: texts.net,
        value: formatter.formatMoney(grossCents - vatCents, currency),
      },
      {
        label: `${texts.vat} ${formatter.formatPercent(receipt.vatPercent)}`,
        value: formatter.formatMoney(vatCents, currency),
      },
      {
        label: texts.gross,
        value: formatter.formatMoney(grossCents, currency),
      },
    ],
    notes: correctedReceiptNumber
      ? [`${texts.correction} ${correctedReceiptNumber}.`]
      : [],
  };
}
