// Tests what a crash report may contain.

import { scrubEvent } from './scrubEvent';

function scrubMessage(type, value) {
  const event = scrubEvent({ exception: { values: [{ type, value }] } });
  return event.exception.values[0].value;
}

test('drops the fields that can hold data of the rider', () => {
  const address = 'Marktplatz';
  const event = scrubEvent({
    message: address,
    request: { url: `https://api.example.org/places?q=${address}` },
    breadcrumbs: [{ message: address }],
    extra: { address },
    tags: { address },
    user: { username: address },
    contexts: { state: { address }, device: { name: address } },
    exception: { values: [{ mechanism: { data: { address } } }] },
  });
  expect(JSON.stringify(event)).not.toContain(address);
});

test('keeps the type and stack trace of an error', () => {
  const exception = {
    type: 'ApiError',
    stacktrace: { frames: [{ function: 'bookRide', lineno: 1, colno: 20 }] },
  };
  const event = scrubEvent({ exception: { values: [exception] } });
  expect(event.exception.values[0]).toMatchObject(exception);
});

test("drops a message that is not the JavaScript engine's", () => {
  expect(scrubMessage('Error', 'No route to Am Anger')).toBe('[removed]');
});

test("keeps the JavaScript engine's message", () => {
  const message = "Cannot read property 'lat' of undefined";
  expect(scrubMessage('TypeError', message)).toBe(message);
});

test.each([
  ['token', 'q3Zr8-kT_p0vXw'],
  ['card number', '5555-5555-5555-4444'],
  ['coordinate', '48.500347,11.500256'],
  ['e-mail address', 'rider@example.org'],
  ['URL', 'https://api.example.org/places?q=Anger'],
])("removes a %s from the engine's message", (_, value) => {
  expect(scrubMessage('RangeError', `Invalid value ${value}`)).toBe(
    'Invalid value [removed]'
  );
});
