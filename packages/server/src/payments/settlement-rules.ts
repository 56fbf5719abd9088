// The rules for settling payments and for VAT, as pure functions.
import type { Obligation, PaymentStatus } from '../database/schema/payments.js';
import type { ReceiptKind } from '../database/schema/receipts.js';

export type SettlementAction = 'capture' | 'release' | 'refund';

const LATER_STATUSES: Record<PaymentStatus, PaymentStatus[]> = {
  pending: ['authorized', 'captured', 'released', 'refunded', 'failed'],
  authorized: ['captured', 'released', 'refunded', 'failed'],
  captured: ['refunded'],
  released: [],
  refunded: [],
  failed: [],
};

function wasCaptured(status: PaymentStatus): boolean {
  return status === 'captured' || status === 'refunded';
}

/** The processor call that fulfils `obligation`, or null if none is needed. */
export function getSettlementAction(
  obligation: Obligation,
  status: PaymentStatus
): SettlementAction | null {
  if (obligation === 'owed') {
    return wasCaptured(status) ? null : 'capture';
  }
  if (obligation === 'waived' && status === 'captured') {
    return 'refund';
  }
  if (
    obligation === 'waived' &&
    (status === 'pending' || status === 'authorized')
  ) {
    return 'release';
  }
  return null;
}

/** Two settlements can overlap, so an older observation must not win. */
export function advanceStatus(
  stored: PaymentStatus,
  observed: PaymentStatus
): PaymentStatus {
  return LATER_STATUSES[stored].includes(observed) ? observed : stored;
}

/** The receipts that a change of status requires, in order of issue. */
export function listRequiredReceipts(
  previous: PaymentStatus,
  current: PaymentStatus
): ReceiptKind[] {
  const kinds: ReceiptKind[] = [];
  if (wasCaptured(current) && !wasCaptured(previous)) {
    kinds.push('payment');
  }
  if (current === 'refunded' && previous !== 'refunded') {
    kinds.push('refund');
  }
  return kinds;
}

/** The VAT contained in a gross amount, rounded half up to a cent. */
export function calculateVatCents(
  grossCents: number,
  vatPercent: number
): number {
  return Math.round((grossCents * vatPercent) / (100 + vatPercent));
}
