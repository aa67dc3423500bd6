import fc from 'fast-check';
import { expect, test } from 'vitest';
import { firstNameOf, maskPhones } from './mask';

const MASK = '••••••••••';

test.each([
  '9876543210',
  '+91 98765-43210',
  '(011) 2345 6789',
  '2345 6789',
  '९८७६५ ४३२१०',
  '９８７６５４３２１０',
  '9️⃣8️⃣7️⃣6️⃣5️⃣4️⃣3️⃣2️⃣1️⃣0',
  '98765 4321O',
  '98oo5 43210',
  'nine eight seven six five four three two one zero',
  '98 double 7 triple six 321',
  'नौ आठ सात छह पांच चार तीन दो एक शून्य',
])('%s is masked', (phone) => {
  expect(maskPhones(`Call ${phone} for less.`)).toBe(`Call ${MASK} for less.`);
});

test('a mobile number is masked whatever stands between its digits', () => {
  const gap = fc.constantFrom('', ' ', '-', '.', ' - ', '/', '\n', '_', '*', '\u200b', ', ');
  const digits = fc.integer({ min: 6e9, max: 1e10 - 1 }).map(String);
  fc.assert(
    fc.property(digits, fc.array(gap, { minLength: 10, maxLength: 10 }), (phone, gaps) => {
      const spelt = [...phone].map((digit, at) => gaps[at] + digit).join('');
      expect(maskPhones(`ph${spelt}ok`)).not.toMatch(/\d/);
    }),
    { numRuns: 500 },
  );
});

test.each([
  '2 cans of 20 litres for ₹165, 5/5',
  'Came on 06-01-2027 10:30, two hours late',
  'Prices went ₹40, ₹45, ₹50, ₹55, ₹60',
  'Order 100234 to 110001',
  'Someone often phoned',
  '1200-1500 a month, or 2000-2500 in summer',
  'TDS 120, 135, 140, 128',
  'TDS 95, 102, 110, 98',
  'TDS ९५, १०२, ११०, ९८',
  'pH 7.2 7.4 7.1 6.9 7.0',
  'Asked for 7:30-8:30, 10:15 it came',
  'Slots 7.30 - 8.30, 10.15',
  'A customer in 2026-2027, last on 2027-01-06 09:30',
  'Paid with UTR 401234567892; their licence is 13321001000123',
])('%s is left alone', (text) => {
  expect(maskPhones(text)).toBe(text);
});

test('a first name gives away neither the surname nor a number', () => {
  const names = ['Asha Verma', '98765 43210', 'Ravi9876543210 K', 'Dr. Anita Rao', '', null];
  expect(names.map(firstNameOf)).toEqual(['Asha', MASK, `Ravi${MASK}`, 'Anita', null, null]);
});

test('only the phone is masked among other numbers, and a care number stays', () => {
  expect(maskPhones('Rated 2, 9876543210, 20 cans')).toBe(`Rated 2, ${MASK}, 20 cans`);
  expect(maskPhones('98765 43210 / 98111 22233')).toBe(`${MASK} / ${MASK}`);
  expect(maskPhones('2600 0011, 011-26000011 or 9811122233', '+911126000011')).toBe(
    `2600 0011, 011-26000011 or ${MASK}`,
  );
});
