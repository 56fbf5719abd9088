// Checks and formats phone numbers, with the library that the server uses.

import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';

/** `countryCode` applies to a number without an international prefix. */
export function isValidPhoneNumber(text: string, countryCode: string): boolean {
  const phoneNumber = parsePhoneNumberFromString(text, {
    defaultCountry: isSupportedCountry(countryCode) ? countryCode : undefined,
    extract: false,
  });
  return phoneNumber?.isValid() ?? false;
}

/** "+49 30 23125000", from a number in E.164. */
export function formatPhoneNumber(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

/** "030 23125000" if `phone` belongs to `countryCode`, else international. */
export function formatLocalPhoneNumber(
  phone: string,
  countryCode: string
): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  return phoneNumber?.country === countryCode
    ? phoneNumber.formatNational()
    : formatPhoneNumber(phone);
}
