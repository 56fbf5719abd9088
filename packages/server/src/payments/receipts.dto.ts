// The response schema of a receipt.
import { z } from 'zod';
import { BILLED_SERVICES } from '../database/schema/payments.js';
import { RECEIPT_KINDS, type ReceiptRow } from '../database/schema/receipts.js';

export const receiptSchema = z
  .object({
    id: z.uuid(),
    rideId: z.uuid(),
    receiptNumber: z.string().describe('Gapless per year: 2027-000001'),
    kind: z.enum(RECEIPT_KINDS),
    correctedReceiptNumber: z
      .string()
      .nullable()
      .describe('On a refund, the receipt that it reverses'),
    issuedAt: z.iso.datetime(),
    operatorName: z.string(),
    operatorAddress: z.string(),
    service: z.enum(BILLED_SERVICES),
    serviceDate: z.iso.datetime().describe('The booked pickup time'),
    grossCents: z.int().describe('Negative on a refund, like net and VAT'),
    netCents: z.int(),
    vatCents: z.int(),
    vatPercent: z.number(),
    currency: z.literal('EUR'),
  })
  .meta({ id: 'Receipt' });

export type Receipt = z.infer<typeof receiptSchema>;

export function toReceipt(row: ReceiptRow): Receipt {
  return {
    id: row.id,
    rideId: row.rideId,
    receiptNumber: row.receiptNumber,
    kind: row.kind,
    correctedReceiptNumber: row.correctedReceiptNumber,
    issuedAt: row.issuedAt.toISOString(),
    operatorName: row.operatorName,
    operatorAddress: row.operatorAddress,
    service: row.service,
    serviceDate: row.serviceDate.toISOString(),
    grossCents: row.grossCents,
    netCents: row.grossCents - row.vatCents,
    vatCents: row.vatCents,
    vatPercent: row.vatPercent,
    currency: row.currency,
  };
}
