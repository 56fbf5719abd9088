// The schemas for text that users type.
import { expect, test } from 'vitest';
import { createLineSchema, createTextSchema } from './text.js';

test('text is trimmed before its length is checked', () => {
  expect(createTextSchema(3).parse('  a\nb  ')).toBe('a\nb');
});

test.each([
  [3, true],
  [4, false],
])(
  '%i astral code points under a limit of 3: accepted is %s',
  (length, isAccepted) => {
    expect(createTextSchema(3).safeParse('𝒜'.repeat(length)).success).toBe(
      isAccepted
    );
  }
);

test.each(['a\u0000', 'a\ud800'])('the unstorable text %j is refused', text => {
  expect(createTextSchema(10).safeParse(text).success).toBe(false);
});

test('a line has single spaces', () => {
  expect(createLineSchema(10).parse('a\r\n\tb\u00a0 c')).toBe('a b c');
});

test('a decomposed umlaut in a line is composed', () => {
  expect(createLineSchema(1).parse('u\u0308')).toBe('ü');
});

test.each([' ', 'a\u001b'])('the line %j is refused', text => {
  expect(createLineSchema(10).safeParse(text).success).toBe(false);
});
