// Times and amounts in e-mails.
import { expect, test } from 'vitest';
import { MailFormatter } from './mail-format.js';

const english = new MailFormatter('en', 'Europe/Berlin');
const german = new MailFormatter('de', 'Europe/Berlin');

test('the date is the one in the area timezone', () => {
  const time = new Date('2027-07-01T22:30:00Z');
  expect(english.formatDateTime(time)).toBe('2 July 2027, 00:30');
  expect(german.formatDateTime(time)).toBe('2. Juli 2027, 00:30');
});

test('times follow the end of daylight saving time', () => {
  expect(english.formatTime(new Date('2027-10-31T00:55:00Z'))).toBe('02:55');
  expect(english.formatTime(new Date('2027-10-31T01:07:00Z'))).toBe('02:07');
});

test('amounts follow the language', () => {
  expect(english.formatMoney(350, 'EUR')).toBe('€3.50');
  expect(german.formatMoney(350, 'EUR')).toBe('3,50\u00a0€');
});
