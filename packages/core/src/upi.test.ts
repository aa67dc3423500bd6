import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseRupees } from './money';
import { upiLink } from './upi';

const payment = {
  payeeUpiId: 'ram.sons@okbank',
  payeeName: 'Ram & Sons',
  amountPaise: 165_00,
  orderId: '0b9f6c1e-52aa-4d0c-9a3e-7f1d2c3b4a59',
  orderNumber: 100001,
};

test('a link has two decimals, %20 for a space, a bare @ and a short alphanumeric reference', () => {
  expect(upiLink(payment)).toBe(
    'upi://pay?pa=ram.sons@okbank&pn=Ram%20%26%20Sons&am=165.00&cu=INR' +
      '&tr=0b9f6c1e52aa4d0c9a3e7f1d2c3b4a59&tn=Order%20100001',
  );
});

test('any name and amount read back exactly, and no name adds a field', () => {
  const names = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constant('जल %40&am=1&pa=thief@bank#'),
  );
  fc.assert(
    fc.property(names, fc.integer({ min: 1, max: 2 ** 31 }), (payeeName, amountPaise) => {
      const fields = new URL(upiLink({ ...payment, payeeName, amountPaise })).searchParams;
      expect([...fields.keys()]).toEqual(['pa', 'pn', 'am', 'cu', 'tr', 'tn']);
      expect(fields.get('pn')).toBe(payeeName);
      expect(parseRupees(fields.get('am') ?? '')).toBe(amountPaise);
    }),
    { seed: 1 },
  );
});
