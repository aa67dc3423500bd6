import fc from 'fast-check';
import { expect, test } from 'vitest';
import { text } from './api/fields';
import { formatPaise, parseRupees } from './money';
import { parsePhone } from './phone';

test.each([
  '9876543210',
  '09876543210',
  '+91 98765 43210',
  '919876543210',
  '0091-98765-43210',
  '+91 (0)98765.43210',
  '९८७६५ ४३२१०',
  '\u202a+91 98765\u00a043210\u202c',
])('%j is one number', (typed) => {
  expect(parsePhone(typed)).toBe('+919876543210');
});

test('a number that itself starts with 91 keeps its digits', () => {
  expect(parsePhone('9198765432')).toBe('+919198765432');
});

test.each([
  '',
  '98765',
  '5876543210',
  '+1 987 654 3210',
  '011 2345 6789',
  '98765432101',
  'call 9876543210',
])('%j is no Indian mobile', (typed) => {
  expect(parsePhone(typed)).toBeNull();
});

test.each([
  ['40', 40_00],
  ['₹40.50', 40_50],
  ['40.5', 40_50],
  ['1,200', 1200_00],
  ['1,20,000', 120_000_00],
  ['Rs. 35/-', 35_00],
  [' ४० ', 40_00],
  ['40,50', null],
  ['1.200', null],
  ['-5', null],
  ['4e2', null],
  ['', null],
])('the price %j is %j paise', (typed, paise) => {
  expect(parseRupees(typed)).toBe(paise);
});

test('a price reads back as it was shown', () => {
  expect([165_00, 40_50, 120_000_00].map(formatPaise)).toEqual(['₹165', '₹40.50', '₹1,20,000']);
  fc.assert(
    fc.property(fc.nat(), (paise) => void expect(parseRupees(formatPaise(paise))).toBe(paise)),
  );
});

test.each(['a', 'कि', 'क्षि', '👨‍👩‍👧‍👦'])('%s counts as one character', (character) => {
  expect(text(80).safeParse(character.repeat(80)).success).toBe(true);
  expect(text(80).safeParse(character.repeat(81)).success).toBe(false);
});

test.each(['a\u0000b', 'half \ud83d', `z${'\u0301'.repeat(5000)}`, '   '])(
  'text that cannot be stored or read is refused (%#)',
  (typed) => {
    expect(text(80).safeParse(typed).success).toBe(false);
  },
);
