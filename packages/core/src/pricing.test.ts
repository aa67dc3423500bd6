import fc from 'fast-check';
import { expect, test } from 'vitest';
import { limits } from './limits';
import { billLines, couponKinds, mergeLines, priceBasket, productKinds } from './pricing';

const line = fc.record({
  kind: fc.constantFrom(...productKinds),
  qty: fc.integer({ min: 1, max: limits.quantity }),
  unitPricePaise: fc.integer({ min: 1, max: limits.unitPricePaise }),
});
const basket = fc.record({
  lines: fc.array(line, { minLength: 1, maxLength: limits.orderLines }),
  door: fc.record({ floor: fc.nat(limits.floor), hasLift: fc.boolean() }),
  terms: fc.record({
    floorRatePaise: fc.nat(limits.floorRatePaise),
    freeFloors: fc.nat(limits.floor),
  }),
  platformFeePaise: fc.nat(limits.platformFeePaise),
  coupon: fc.option(
    fc.constantFrom(...couponKinds).chain((kind) =>
      fc.record({
        kind: fc.constant(kind),
        value: fc.nat(kind === 'flat' ? 10_000_000 : 100),
        maxDiscountPaise: fc.nat(10_000_000),
      }),
    ),
  ),
});

const twoCans = {
  lines: [{ kind: 'can20l', qty: 2, unitPricePaise: 40_00 }] as const,
  door: { floor: 5, hasLift: false },
  terms: { floorRatePaise: 10_00, freeFloors: 1 },
  platformFeePaise: 5_00,
};

test('two ₹40 cans up five floors, the first free, come to ₹165', () => {
  expect(priceBasket(twoCans)).toEqual({
    basePaise: 80_00,
    floorChargePaise: 80_00,
    platformFeePaise: 5_00,
    discountPaise: 0,
    totalPaise: 165_00,
  });
});

test.each([
  ['percent', 10, 5_00, 5_00],
  ['percent', 10, 50_00, 8_00],
  ['flat', 30_00, 20_00, 20_00],
  ['flat', 500_00, 500_00, 80_00],
] as const)(
  'a %s coupon of %i capped at %i gives %i',
  (kind, value, maxDiscountPaise, discountPaise) => {
    expect(
      priceBasket({ ...twoCans, coupon: { kind, value, maxDiscountPaise } }).discountPaise,
    ).toBe(discountPaise);
  },
);

test('a bill’s lines add up to its total, with only the discount taken off', () => {
  fc.assert(
    fc.property(basket, (given) => {
      const bill = priceBasket(given);
      const lines = billLines(bill);
      expect(lines.reduce((sum, { paise }) => sum + paise, 0)).toBe(bill.totalPaise);
      expect(lines.filter(({ paise }) => paise < 0)).toEqual(
        bill.discountPaise > 0 ? [{ charge: 'discount', paise: -bill.discountPaise }] : [],
      );
    }),
  );
});

test('a percentage rounds down', () => {
  const lines = [{ kind: 'bottle', qty: 1, unitPricePaise: 999 }] as const;
  expect(
    priceBasket({
      ...twoCans,
      lines,
      coupon: { kind: 'percent', value: 10, maxDiscountPaise: 1000 },
    }).discountPaise,
  ).toBe(99);
});

test('every part is whole paise that fit the database, and a coupon never touches the floor charge or fee', () => {
  fc.assert(
    fc.property(basket, (given) => {
      const price = priceBasket(given);
      for (const part of Object.values(price)) expect(part === (part | 0) && part >= 0).toBe(true);
      expect(price.discountPaise).toBeLessThanOrEqual(
        Math.min(price.basePaise, given.coupon?.maxDiscountPaise ?? 0),
      );
      expect(price.totalPaise + price.discountPaise).toBe(
        priceBasket({ ...given, coupon: null }).totalPaise,
      );
    }),
  );
});

test('the floor charge is what carrying each can up each paid floor adds up to', () => {
  fc.assert(
    fc.property(basket, ({ lines, door, terms, platformFeePaise }) => {
      let carried = 0;
      for (const { qty } of lines.filter(({ kind }) => kind === 'can20l' && !door.hasLift)) {
        for (let floor = 1; floor <= door.floor; floor++)
          if (floor > terms.freeFloors) carried += qty * terms.floorRatePaise;
      }
      expect(priceBasket({ lines, door, terms, platformFeePaise }).floorChargePaise).toBe(carried);
    }),
  );
});

test('splitting a line changes no price', () => {
  fc.assert(
    fc.property(basket, (given) => {
      const singles = given.lines.flatMap((each) =>
        Array.from({ length: each.qty }, () => ({ ...each, qty: 1 })),
      );
      expect(priceBasket({ ...given, lines: singles })).toEqual(priceBasket(given));
    }),
  );
});

test('lines for one product are merged', () => {
  const [a, b] = [
    { productId: 'a', qty: 15 },
    { productId: 'b', qty: 1 },
  ];
  expect(mergeLines([a, b, a])).toEqual([{ productId: 'a', qty: 30 }, b]);
});
