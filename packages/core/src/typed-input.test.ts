import fc from 'fast-check';
import { expect, test } from 'vitest';
import { name, optionalText, text, upiId } from './api/fields';
import { couponCode } from './api/orders';
import { utr } from './api/payments';
import { shopSettings } from './api/shop';
import { givenName } from './given-name';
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
  '98765\u00ad43210\ufe0d',
  'Mob. No.: +91 98765 43210',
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

const { carePhone } = shopSettings.shape;

test.each([
  ['UTR: 401234567892', utr, '401234567892'],
  ['UPI Ref No. 4012 3456 7892', utr, '401234567892'],
  ['UPI transaction ID\n401234567892', utr, '401234567892'],
  ['UTR401234567892', utr, '401234567892'],
  ['UPI ID: Shop@Bank\u200b', upiId, 'shop@bank'],
  ['ref.shop@bank', upiId, 'ref.shop@bank'],
  ['Use code summer10\u200b ', couponCode, 'SUMMER10'],
  ['no10', couponCode, 'NO10'],
  ['+91-011-26000011', carePhone, '+911126000011'],
  ['Tel: (011) 2600 0011', carePhone, '01126000011'],
  ['\u200e', optionalText(80), null],
  ['क्\u200dष ❤️', name, 'क्\u200dष ❤️'],
])('pasted, %j is read as its writer saw it', (typed, rule, value) => {
  expect(rule.parse(typed)).toBe(value);
});

test('invisible characters change no number, id, code or price, and make no name', () => {
  const invisible = fc.constantFrom(...'\u00ad\u200b\u200d\u200e\u202c\u2060\ufe0d\ufeff');
  fc.assert(
    fc.property(invisible, fc.nat(12), (mark, at) => {
      const spoil = (clean: string) => clean.slice(0, at) + mark + clean.slice(at);
      expect(parsePhone(spoil('9876543210'))).toBe('+919876543210');
      expect(utr.parse(spoil('401234567892'))).toBe('401234567892');
      expect(upiId.parse(spoil('shop@bank'))).toBe('shop@bank');
      expect(couponCode.parse(spoil('TEN'))).toBe('TEN');
      expect(parseRupees(spoil('₹40.50'))).toBe(40_50);
      expect(name.safeParse(spoil('  ')).success).toBe(false);
    }),
  );
});

test.each([
  ['Asha Verma', 'Asha'],
  ['Dr. Anita Rao', 'Anita'],
  ['Dr.Anita', 'Anita'],
  ['K. Lakshmi', 'Lakshmi'],
  ['Mohd. Imran Khan', 'Imran'],
  ['Lt Col RK Sharma', 'Sharma'],
  ['OM PRAKASH', 'OM'],
  ['डॉ. के. सुनीता शर्मा', 'सुनीता'],
  ['\u200e Ravi', 'Ravi'],
  ['Mohammad', 'Mohammad'],
  ['', ''],
])('the given name of %j is %j', (full, given) => {
  expect(givenName(full)).toBe(given);
});
