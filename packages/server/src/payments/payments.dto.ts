// The response schema of a ride's payment.
import { z } from 'zod';
import {
  PAYMENT_STATUSES,
  type PaymentRow,
} from '../database/schema/payments.js';

export const paymentSchema = z
  .object({
    id: z.uuid(),
    rideId: z.uuid(),
    amountCents: z.int(),
    status: z.enum(PAYMENT_STATUSES),
    methodLast4: z.string(),
    methodBrand: z.string(),
  })
  .meta({ id: 'Payment' });

export type Payment = z.infer<typeof paymentSchema>;

export function toPayment(row: PaymentRow): Payment {
  const { id, rideId, amountCents, status, methodLast4, methodBrand } = row;
  return { id, rideId, amountCents, status, methodLast4, methodBrand };
}
