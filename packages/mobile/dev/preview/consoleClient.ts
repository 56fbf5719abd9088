// Reads the test login and its mail from the server's dev console.

import type { Coordinate } from '../../src/platform/map';

export interface TestLogin {
  email: string;
  /** A point inside the loaded area from which a ride can be booked. */
  location: Coordinate;
  testCards: { cardNumber: string; description: string }[];
}

/** @returns `null` while the server is down. */
async function fetchFromConsole<Body>(path: string): Promise<Body | null> {
  const response = await fetch(`/console${path}`).catch(() => null);
  return response?.ok ? response.json() : null;
}

export function fetchTestLogin(): Promise<TestLogin | null> {
  return fetchFromConsole('/test-login');
}

export interface SignInCode {
  email: string;
  code: string;
}

/** @returns The code of the newest sign-in mail to any address. */
export async function fetchNewestCode(): Promise<SignInCode | null> {
  const mails =
    await fetchFromConsole<{ to: string; subject: string }[]>('/mail');
  for (const { to, subject } of mails ?? []) {
    const code = /(?<![\d-])\d{6}(?!\d)/.exec(subject)?.[0];
    if (code) {
      return { email: to, code };
    }
  }
  return null;
}
