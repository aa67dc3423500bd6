import fc from 'fast-check';
import { expect, test } from 'vitest';
import { commonNames, ordinaryTexts, surnames } from '../../../test/support/names';
import { nameKey } from './name-key';
import { nameStriker, numberStriker } from './redact';

const redactor =
  ({ name, phone }: { name: string; phone: string }) =>
  (text: string) =>
    nameStriker(name)(numberStriker(phone)(text));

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

test.each([
  'Asha Gupta',
  'Natasha Verma',
  'Verma Stores',
  'Ask Asha, Verma is out',
  '9876543211',
  '98765 and 43210',
])('leaves %j alone', (text) => expect(strike(text)).toBe(text));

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

test.each([
  ['Sunita', 'सुनीता ने कहा, and SUNITA paid', '[erased] ने कहा, and [erased] paid'],
  ['Karan', 'karan ko call karna', '[erased] ko call karna'],
  ['K. Lakshmi', 'for K. Laxmi and K Lakshmi', 'for [erased] and [erased]'],
  ['राजेंद्र सिंह', 'Rajendra Singh came', '[erased] came'],
])('the name %j is struck from %j', (name, text, struck) => {
  expect(nameStriker(name)(text)).toBe(struck);
});

test('200 common names, in both scripts, alone or with a surname, change no ordinary word', () => {
  expect(new Set(commonNames.map(([latin]) => latin)).size).toBeGreaterThanOrEqual(200);
  const body = ordinaryTexts.join('\n');
  const damaging = commonNames
    .flatMap((spellings, place) =>
      spellings.flatMap((name, script) => [
        name,
        `${name} ${surnames[place % surnames.length][script]}`,
      ]),
    )
    .filter((name) => nameStriker(name)(body) !== body);
  expect(damaging).toEqual([]);
});

test('nine in ten common names are known again in the other script', () => {
  const known = commonNames.filter(([latin, hindi]) => nameKey(latin) === nameKey(hindi));
  expect(known.length / commonNames.length).toBeGreaterThan(0.9);
});
