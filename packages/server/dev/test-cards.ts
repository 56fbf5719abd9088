// Card numbers with a fixed behaviour at the processor stand-in.
export const TEST_CARDS = {
  accepted: '4242424242424242',
  insufficientFunds: '4000000000009995',
  refused: '4000000000000002',
};

export const TEST_CARD_DESCRIPTIONS = [
  { cardNumber: TEST_CARDS.accepted, description: 'Accepted' },
  {
    cardNumber: TEST_CARDS.insufficientFunds,
    description: 'Stored, then declined for insufficient funds',
  },
  { cardNumber: TEST_CARDS.refused, description: 'Refused when added' },
];

/** Returns a valid body of `POST /payment-methods`. */
export function createCardDetails(cardNumber: string, now: Date) {
  return {
    cardNumber,
    expiryMonth: 12,
    expiryYear: now.getUTCFullYear() + 4,
    cvc: '737',
    holderName: 'Test Rider',
  };
}
