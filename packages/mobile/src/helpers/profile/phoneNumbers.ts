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
