import fc from 'fast-check';
import { expect, test } from 'vitest';
import { redactor } from './redact';

const strike = redactor({ name: 'Asha Verma', phone: '+919876543210' });

test.each([
  ['Call 9876543210.', 'Call [erased].'],
  ['on +91 98765-43210 today', 'on [erased] today'],
  ['०९८७६५ ४३२१० पर', '[erased] पर'],
  ["ASHA  verma's order", "[erased]'s order"],
  ['Aasha Werma, then asha verma', '[erased], then [erased]'],
  ['आशा वर्मा ने कहा', '[erased] ने कहा'],
])('strikes the person out of %j', (text, struck) => {
  expect(strike(text)).toBe(struck);
});

test.each(['Asha Gupta', 'Natasha Verma', 'Verma Stores', '9876543211', '98765 and 43210'])(
  'leaves %j alone',
  (text) => expect(strike(text)).toBe(text),
);

test.each(['Ram', 'the', '', '🙂', '.*'])('the name %j strikes out nothing', (name) => {
  const text = 'Ram & Sons lost the licence 🙂';
  expect(redactor({ name, phone: '+919876543210' })(text)).toBe(text);
});

test('any number is found with any separators and digits', () => {
  const typing = fc.tuple(fc.boolean(), fc.constantFrom('', ' ', '-', '. ', ') '));
  fc.assert(
    fc.property(
      fc.integer({ min: 6e9, max: 1e10 - 1 }),
      fc.array(typing, { minLength: 10, maxLength: 10 }),
      (number, styles) => {
        const typed = styles.map(([devanagari, gap], place) => {
          const digit = Number(String(number)[place]);
          return `${place ? gap : ''}${devanagari ? '०१२३४५६७८९'[digit] : digit}`;
        });
        expect(redactor({ name: '', phone: `+91${number}` })(`ring ${typed.join('')} now`)).toBe(
          'ring [erased] now',
        );
      },
    ),
  );
});
