// Recognizes house numbers in queries, and lists the numbers that an address answers to.
import { foldText } from './normalize-text.js';

/** "7", "7 b", "18 1/2", "12/1" or "10-14", optionally after "Nr.". Five digits are a postcode. */
const HOUSE_NUMBER_PATTERN =
  /(?:\b(?:haus)?(?:nr|nummer)\W*)?(?<!\d)(\d{1,4}(?:\s*[a-z]\b)?(?:\s+\d\/\d{1,2}|\s*[-/]\s*\d{1,4}[a-z]?\b)?)(?!\d)/g;

const RANGE_PATTERN = /^(\d+)([a-z]?)-(\d*)([a-z]?)$/;
const MAX_RANGE_LENGTH = 100;
const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

export interface HouseNumberMatch {
  houseNumber: string;
  /** The text without the house number. */
  remainingText: string;
}

export function normalizeHouseNumber(houseNumber: string): string {
  return foldText(houseNumber)
    .replace(/\s+/g, '')
    .replace(/^0+(?=\d)/, '');
}

/** Lists every part of `text` that can be a house number. */
export function findHouseNumbers(text: string): HouseNumberMatch[] {
  const foldedText = foldText(text);
  return [...foldedText.matchAll(HOUSE_NUMBER_PATTERN)].map(match => ({
    houseNumber: normalizeHouseNumber(match[1] ?? ''),
    remainingText: `${foldedText.slice(0, match.index)} ${foldedText.slice(match.index + match[0].length)}`,
  }));
}

/** Returns "7" for "7b" and for "7 1/2". */
export function getBaseNumber(houseNumber: string): string {
  return /^\d*/.exec(houseNumber)?.[0] ?? '';
}

/**
 * Lists the numbers in a normalized range: 10, 12 and 14 for "10-14" (one side
 * of the street), 4 and 5 for "4-5", 2a to 2c for "2a-2c" or "2a-c".
 */
export function expandRange(houseNumber: string): string[] {
  const match = RANGE_PATTERN.exec(houseNumber);
  if (!match) return [];
  const [, firstDigits, firstLetter = '', lastDigits, lastLetter = ''] = match;
  const first = Number(firstDigits);
  const last = Number(lastDigits || firstDigits);
  const members = new Set([first + firstLetter, last + lastLetter]);
  if (first === last) {
    for (const letter of ALPHABET) {
      if (letter > firstLetter && letter < lastLetter)
        members.add(first + letter);
    }
  } else if (last - first <= MAX_RANGE_LENGTH) {
    const step = (last - first) % 2 === 0 ? 2 : 1;
    for (let member = first + step; member <= last; member += step) {
      members.add(String(member));
    }
  }
  return [...members];
}
