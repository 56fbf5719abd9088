// The rules of a sign-in code: its form, lifetime and request limits.
import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { ApiException } from '../common/api-exception.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../common/duration.js';
import type { SignInCodeRow } from '../database/schema/auth.js';

export const CODE_LIFETIME_MINUTES = 10;
export const MAX_ATTEMPT_COUNT = 5;
/** Codes count towards the daily limit, and are kept, for this long. */
export const CODE_RETENTION_MS = DAY_MS;

const CODE_LENGTH = 6;
const RESEND_DELAY_MS = 30 * SECOND_MS;
const MAX_UNUSED_CODE_COUNT = 10;

export function formatCode(value: number): string {
  return String(value).padStart(CODE_LENGTH, '0');
}

export function generateCode(): string {
  return formatCode(randomInt(10 ** CODE_LENGTH));
}

export function computeCodeHmac(
  secret: string,
  email: string,
  code: string
): string {
  return createHmac('sha256', secret).update(`${email}:${code}`).digest('hex');
}

export function isCodeCorrect(
  secret: string,
  storedCode: SignInCodeRow,
  code: string
): boolean {
  return timingSafeEqual(
    Buffer.from(storedCode.codeHmac),
    Buffer.from(computeCodeHmac(secret, storedCode.email, code))
  );
}

function getAgeMs(code: SignInCodeRow, now: Date): number {
  return now.getTime() - code.createdAt.getTime();
}

export function isCodeExpired(code: SignInCodeRow, now: Date): boolean {
  return getAgeMs(code, now) > CODE_LIFETIME_MINUTES * MINUTE_MS;
}

/** `codes` are those of one address, newest first. */
export function assertCodeRequestAllowed(
  codes: SignInCodeRow[],
  now: Date
): void {
  const getSecondsUntilAge = (code: SignInCodeRow, ageMs: number) =>
    Math.ceil((ageMs - getAgeMs(code, now)) / SECOND_MS);

  const unusedCodes = codes.filter(code => !code.usedAt);
  const limitingCode = unusedCodes[MAX_UNUSED_CODE_COUNT - 1];
  if (limitingCode && getAgeMs(limitingCode, now) < CODE_RETENTION_MS) {
    throw new ApiException(
      'rate_limited',
      `email has ${MAX_UNUSED_CODE_COUNT} unused codes from the last 24 hours`,
      {
        reason: 'too_many_codes',
        retryAfterSeconds: getSecondsUntilAge(limitingCode, CODE_RETENTION_MS),
      }
    );
  }

  const [lastCode] = codes;
  if (
    lastCode &&
    !lastCode.usedAt &&
    getAgeMs(lastCode, now) < RESEND_DELAY_MS
  ) {
    throw new ApiException(
      'rate_limited',
      `email received a code less than ${RESEND_DELAY_MS / SECOND_MS} s ago`,
      { retryAfterSeconds: getSecondsUntilAge(lastCode, RESEND_DELAY_MS) }
    );
  }
}
