// What a log entry contains, and what it never does.
import { expect, test } from 'vitest';
import { JsonLogger } from './json-logger.js';

function captureLogLine(fields) {
  const lines = [];
  const logger = new JsonLogger('info', { write: line => lines.push(line) });
  logger.error(fields, 'Failed', 'Context');
  return lines.join('');
}

test('an entry has its fields, message and context', () => {
  expect(JSON.parse(captureLogLine({ rideId: 'ride-1' }))).toMatchObject({
    rideId: 'ride-1',
    msg: 'Failed',
    context: 'Context',
  });
});

test('an error keeps its cause and stack frames', () => {
  const error = new Error('Outer', { cause: new Error('Inner') });

  expect(JSON.parse(captureLogLine({ err: error })).err).toMatchObject({
    message: 'Outer',
    stack: expect.stringContaining('json-logger.test.ts'),
    cause: { message: 'Inner' },
  });
});

test.each([
  ['a sensitive field', { token: 'confidential' }],
  ['a nested sensitive field', { card: { cardNumber: 'confidential' } }],
  [
    'a property of an error',
    { err: Object.assign(new Error('Failed'), { detail: 'confidential' }) },
  ],
  [
    'an address in an SMTP reply',
    { err: new Error('550 <confidential@example.org> unknown') },
  ],
  [
    'the input of a JSON error',
    { err: new SyntaxError('"confidential" is not valid JSON') },
  ],
  ['a thrown string', { err: 'confidential' }],
])('%s is left out', (_description, fields) => {
  expect(captureLogLine(fields)).not.toContain('confidential');
});
