// Display names of payment cards.

import cardValidator from 'card-validator';

/** "Visa", from a processor's brand identifier such as `visa`. */
export function formatCardBrand(brand: string): string {
  return cardValidator.creditCardType.getTypeInfo(brand)?.niceType ?? brand;
}

/** "Visa •••• 4242" */
export function formatCardName(brand: string, last4: string): string {
  return `${formatCardBrand(brand)} ••••\u00a0${last4}`;
}

/** "08/31" */
export function formatCardExpiry(month: number, year: number): string {
  return `${String(month).padStart(2, '0')}/${String(year).slice(-2)}`;
}
