// The operator's phone number as riders read it.

import { formatPhoneNumber } from '../helpers/profile/phoneNumbers';
import { useArea } from './useArea';

export function useSupportPhone(): string {
  return formatPhoneNumber(useArea().operator.phone).replaceAll(' ', '\u00a0');
}
