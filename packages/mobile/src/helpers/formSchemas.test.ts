// The rules of the sign-in, contact and saved place forms.

import openApi from '../../../server/openapi.json';
import { createI18n } from '../i18n/createI18n';
import {
  createContactSchema,
  createEmailSchema,
  createPlaceLabelSchema,
  MAX_LENGTHS,
} from './formSchemas';

const { t } = createI18n('en');
const { email: emailSchema } = createEmailSchema(t).shape;
const { name: nameSchema, phone: phoneSchema } = createContactSchema(
  t,
  'DE'
).shape;
const { label: labelSchema } = createPlaceLabelSchema(t).shape;

function getMessage(schema, text) {
  return schema.safeParse(text).error?.issues[0].message;
}

test.each([
  ['CodeRequest', 'email'],
  ['UserUpdate', 'name'],
  ['UserUpdate', 'phone'],
  ['SavedPlaceInput', 'label'],
  ['SavedPlaceUpdate', 'label'],
])('the length limit of %s.%s equals the server’s', (schemaName, field) => {
  const { properties } = openApi.components.schemas[schemaName];

  expect(MAX_LENGTHS[field]).toBe(properties[field].maxLength);
});

test.each(['rider', 'rider@example', 'a b@example.org', 'a@b@example.org'])(
  'the e-mail address %j is invalid',
  email => {
    expect(getMessage(emailSchema, email)).toMatch(/^Enter an address like/);
  }
);

test('an e-mail address may have an international domain', () => {
  expect(emailSchema.parse('rider@müller.example')).toBe(
    'rider@müller.example'
  );
});

test.each([
  '0991 12345',
  '030/23125000',
  '+49 (0)30 2312-5000',
  '0049 30 23125000',
  '\u202a+49\u00a030\u00a023125000\u202c',
])('the phone number %j is accepted', phone => {
  expect(getMessage(phoneSchema, phone)).toBeUndefined();
});

test.each(['123', 'call me', '+49'])(
  'the phone number %j is invalid',
  phone => {
    expect(getMessage(phoneSchema, phone)).toMatch(/^Enter a valid number/);
  }
);

test('a pasted name loses line breaks and control characters', () => {
  expect(nameSchema.parse(' Test\n Rider\0 ')).toBe('Test Rider');
});

test('a name of spaces is missing', () => {
  expect(getMessage(nameSchema, '   ')).toBe('Enter your name.');
});

test.each([
  [30, undefined],
  [31, 'Use at most 30 characters.'],
])('a label of %i emoji gives the message %s', (length, expected) => {
  expect(getMessage(labelSchema, '🏠'.repeat(length))).toBe(expected);
});
