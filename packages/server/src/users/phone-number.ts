// Converts a phone number, as typed or pasted, to E.164.
import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';

// A number copied from a phone's contacts carries text direction marks.
const INVISIBLE_CHARACTERS = /\p{Format}/gu;

/** `countryCode` applies to a number without an international prefix. */
export function normalizePhoneNumber(
  text: string,
  countryCode: string
): string | undefined {
  const phoneNumber = parsePhoneNumberFromString(
    text.replace(INVISIBLE_CHARACTERS, '').trim(),
    {
      defaultCountry: isSupportedCountry(countryCode) ? countryCode : undefined,
      extract: false,
    }
  );
  // E.164 has no extensions, and dropping one would change the number.
  return phoneNumber?.isValid() && !phoneNumber.ext
    ? phoneNumber.number
    : undefined;
}
