// The dispatch contract's schemas, and the examples in its documentation.
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import {
  bookingRequestSchema,
  bookingSnapshotSchema,
  offerRequestSchema,
  offerResponseSchema,
  positionBatchSchema,
} from './dispatch-contract.js';

const manual = readFileSync(
  new URL('../../../../docs/dispatch-contract.md', import.meta.url),
  'utf8'
);
const [offerRequest, offerResponse, bookingRequest, snapshot, positionBatch] =
  Array.from(manual.matchAll(/```json\n(.*?)```/gs), ([, json]) =>
    JSON.parse(json)
  );

test.each([
  ['offer request', offerRequestSchema, offerRequest],
  ['offer response', offerResponseSchema, offerResponse],
  ['booking request', bookingRequestSchema, bookingRequest],
  ['snapshot', bookingSnapshotSchema, snapshot],
  ['position batch', positionBatchSchema, positionBatch],
])('the documented %s is valid', (_name, schema, example) => {
  expect(schema.safeParse(example).error).toBeUndefined();
});

test('a time with an offset is converted to UTC', () => {
  const { pickupEta } = bookingSnapshotSchema.parse({
    ...snapshot,
    pickupEta: '2027-03-01T10:06:00+01:00',
  });
  expect(pickupEta).toBe('2027-03-01T09:06:00.000Z');
});

test.each([
  ['pickupEta', { pickupEta: 'soon' }],
  ['noShowAt', { status: 'no_show' }],
  ['routePolyline', { routePolyline: '\0' }],
  ['version', { version: 2 ** 31 }],
])('an invalid %s is named', (field, changes) => {
  const { error } = bookingSnapshotSchema.safeParse({
    ...snapshot,
    ...changes,
  });
  expect(error.issues[0].path).toEqual([field]);
});
