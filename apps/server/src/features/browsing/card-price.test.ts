import { api, type SupplierCard, supplierSorts } from '@water/core';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { CONNAUGHT_PLACE } from '../../../test/support/market';
import { engines, useServer } from '../../../test/support/server';
import { upgradeListings } from '../catalogue/listing';

const BRANDS = ['Bisleri', 'Kinley', 'Aquafina', 'Pure Life', 'Pure Drop', 'Vedica'];
const NAMES = ['Sharma Stores', 'Gupta Depot', 'Yadav Traders'];

const product = fc
  .record({
    brand: fc.constantFrom(...BRANDS),
    bottleMl: fc.constantFrom(0, 0, 500, 1000),
    unitPricePaise: fc.constantFrom(20_00, 35_00, 40_00, 75_00),
    inStock: fc.constantFrom(0, 5, 5, 5),
  })
  .map(({ bottleMl, ...rest }) => ({
    ...rest,
    ...(bottleMl && { kind: 'bottle', sizeMl: bottleMl }),
  }));
const shop = fc.record({
  name: fc.constantFrom(...NAMES),
  lat: fc.nat(3).map((step) => CONNAUGHT_PLACE.lat + step / 1000),
  floorRatePaise: fc.constantFrom(0, 5_00, 10_00),
  freeFloors: fc.nat(2),
  products: fc.uniqueArray(product, {
    minLength: 2,
    maxLength: 8,
    size: 'max',
    selector: ({ brand, sizeMl }) => `${brand} ${sizeMl}`,
  }),
});

/** What is typed, and the brand that it asks for. */
const TEXTS: [string, string?][] = [
  ...BRANDS.map((brand): [string, string] => [brand, brand]),
  ['किनले', 'Kinley'],
  ['प्योर लाइफ', 'Pure Life'],
  ['bislri', 'Bisleri'],
  ['aquafina20l', 'Aquafina'],
  [''],
  ['water can rate'],
];
const asks = {
  kind: fc.constantFrom(undefined, 'can20l', 'bottle'),
  sort: fc.constantFrom('price', ...supplierSorts),
  floor: fc.nat(6),
  hasLift: fc.boolean(),
  limit: fc.integer({ min: 1, max: 4 }),
};

describe.each(engines)("a card's price on %s", (engine) => {
  const market = useServer({ engine });
  const shelves = new Map();
  let customer;

  beforeAll(async () => {
    customer = await market().customer();
    for (const wanted of fc.sample(shop, { numRuns: 10, seed: 16 })) {
      const { id } = await market().shop(wanted);
      const { products } = await customer.person.call(api.getSupplier, { id });
      shelves.set(
        id,
        products.filter(({ inStock }) => inStock > 0),
      );
    }
  });

  async function allPages(ask): Promise<SupplierCard[]> {
    const cards = [];
    let cursor;
    do {
      const page = await customer.person.call(api.searchSuppliers, {
        ...CONNAUGHT_PLACE,
        ...ask,
        cursor,
      });
      cards.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return cards;
  }

  test("is checkout's for the product that it names, for any text, filter and floor", async () => {
    const word = fc.constantFrom(...BRANDS, ...NAMES, 'pure', 'aq', 'can', 'शर्मा', 'kinly', 'zzq');
    const q = fc.array(word, { maxLength: 2 }).map((words) => words.join(' '));
    let compared = 0;
    await fc.assert(
      fc.asyncProperty(fc.record({ ...asks, q }), async (ask) => {
        const { person, address } = customer;
        await person.call(api.updateAddress, {
          id: address.id,
          floor: ask.floor,
          hasLift: ask.hasLift,
        });
        for (const { id, product } of await allPages({ ...ask, limit: 20 })) {
          expect(product === null).toBe(shelves.get(id).length === 0);
          if (!product) continue;
          const { totalPaise, ...named } = product;
          const sold = shelves
            .get(id)
            .find((one) => Object.keys(named).every((key) => one[key] === named[key]));
          const items = [{ productId: sold.id, qty: 1 }];
          const quote = await person.call(api.quoteOrder, {
            supplierId: id,
            addressId: address.id,
            items,
          });
          expect(totalPaise).toBe(quote.totalPaise);
          expect(product.kind).toBe(ask.kind ?? product.kind);
          compared++;
        }
      }),
      { numRuns: 40 },
    );
    expect(compared).toBeGreaterThan(100);
  });

  test('follows the brand asked for, and so do the filter, the sort and the pages', async () => {
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...TEXTS), fc.record(asks), async ([q, brand], ask) => {
        const cheapest = (id, kind) =>
          shelves
            .get(id)
            .filter((one) => one.kind === kind && one.brand === (brand ?? one.brand))
            .sort((a, b) => a.unitPricePaise - b.unitPricePaise)[0];
        const wanted = (id) =>
          ask.kind ? cheapest(id, ask.kind) : (cheapest(id, 'can20l') ?? cheapest(id, 'bottle'));
        const cards = await allPages({ ...ask, q });
        const sellers = [...shelves.keys()].filter((id) => wanted(id) || !(brand ?? ask.kind));
        expect(cards.map(({ id }) => id).sort()).toEqual(sellers.sort());
        for (const { id, product, brands } of cards.filter((card) => card.product)) {
          const { kind, unitPricePaise } = wanted(id);
          expect(product).toMatchObject({ kind, unitPricePaise, ...(brand && { brand }) });
          expect(brands).toContain(product.brand);
        }
        const ranks = cards.map(({ product }) =>
          product?.kind === (ask.kind ?? 'can20l') ? product.totalPaise : 1e9,
        );
        if (ask.sort === 'price') expect(ranks).toEqual([...ranks].sort((a, b) => a - b));
      }),
      { numRuns: 80 },
    );
  });

  test('is derived again for listings that an earlier release wrote', async () => {
    const before = await allPages({ q: 'प्योर लाइफ' });
    await market().services.db.execute(
      sql`update suppliers set offers = '[]', search_terms = '', listing_version = 0`,
    );
    expect(await allPages({ q: 'प्योर लाइफ' })).not.toEqual(before);
    await upgradeListings(market().services);
    expect(await allPages({ q: 'प्योर लाइफ' })).toEqual(before);
  });
});
