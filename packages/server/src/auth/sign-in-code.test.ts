// The form of a sign-in code and of its HMAC.
import { expect, test } from 'vitest';
import { computeCodeHmac, formatCode } from './sign-in-code.js';

test('a code keeps its leading zeros', () => {
  expect(formatCode(4217)).toBe('004217');
});

test('the HMAC depends on the secret and on the address', () => {
  const hmacs = new Set([
    computeCodeHmac('secret', 'rider@example.org', '004217'),
    computeCodeHmac('other secret', 'rider@example.org', '004217'),
    computeCodeHmac('secret', 'other@example.org', '004217'),
  ]);

  expect(hmacs.size).toBe(3);
});
