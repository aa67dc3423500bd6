import { api, field, type Input, type SupplierCard, supplierSorts } from '@water/core';
import { adminApi } from '@water/core/admin';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import type { Person } from '../../../test/support/client';
import { CONNAUGHT_PLACE, NOIDA, type TestShop } from '../../../test/support/market';
import { engines, useServer } from '../../../test/support/server';

const north = (km: number) => ({ lat: CONNAUGHT_PLACE.lat + km / 111.195, lon: 77.2167 });
const bottle = { kind: 'bottle', sizeMl: 1000 } as const;
const [SHARMA, GANGA, TWIN, FRESH, EMPTY] = [
  'Sharma Water Supply',
  'गंगा जल सेवा',
  "O'Brien & Sons",
  'Fresh Drop',
  'Okhla Depot',
];

describe.each(engines)('search on %s', (engine) => {
  const market = useServer({ engine });
  let asha: Person;
  let sharma: TestShop;
  let ganga: TestShop;

  type Query = Partial<Input<typeof api.searchSuppliers>>;
  const search = (query: Query = {}) =>
    asha.call(api.searchSuppliers, { ...CONNAUGHT_PLACE, ...query });
  const names = async (query?: Query) => (await search(query)).items.map(({ name }) => name);

  beforeAll(async () => {
    asha = await market().person();
    sharma = await market().shop({
      name: SHARMA,
      ...north(1),
      products: [{}, { ...bottle, brand: 'Aquafina', unitPricePaise: 20_00 }],
    });
    const atOneSpot = { ...north(2), floorRatePaise: 0 };
    ganga = await market().shop({
      name: GANGA,
      ...atOneSpot,
      products: [{ brand: 'बिसलेरी', unitPricePaise: 50_00 }],
    });
    await market().shop({
      name: TWIN,
      ...atOneSpot,
      products: [{ brand: 'Kinley', unitPricePaise: 50_00 }],
    });
    await market().shop({
      name: FRESH,
      ...north(3),
      isOpen: false,
      products: [{ ...bottle, brand: 'Rail Neer', unitPricePaise: 15_00 }],
    });
    await market().shop({ name: EMPTY, ...north(4), products: [] });
    await market().shop({ name: 'Sharma Far', ...north(6) });
  });

  test('a card has the distance, the time and the full price at my floor', async () => {
    const { items, served, platformFeePaise } = await search({ floor: 5 });
    expect({ served, platformFeePaise }).toEqual({ served: true, platformFeePaise: 5_00 });
    expect(items.map((card) => card.distanceKm)).toEqual([1, 2, 2, 3, 4]);
    expect(items[0]).toMatchObject({
      name: SHARMA,
      etaMinutes: 15,
      startingPricePaise: 20_00,
      canTotalPaise: 85_00,
      product: { brand: 'Bisleri', kind: 'can20l', unitPricePaise: 40_00, totalPaise: 85_00 },
      brands: ['Aquafina', 'Bisleri'],
      checks: ['licence'],
      ratingCount: 0,
      openNow: true,
    });
    expect(items[4]).toMatchObject({ startingPricePaise: null, canTotalPaise: null });
  });

  test('outside Delhi is not served, which differs from nobody in range', async () => {
    expect(await search(NOIDA)).toMatchObject({ served: false, items: [] });
    expect(await search({ lat: 28.8, lon: 77.1 })).toMatchObject({ served: true, items: [] });
  });

  test.each([
    [
      ['bisleri', 'Bislery', 'बिसलेरी', ' BIS ', 'bislri', 'bsileri', 'bisleri wat'],
      [SHARMA, GANGA],
    ],
    [
      ['2 bisleri 20L cans jaldi bhejo', 'kindly rush bislery', 'bisleri20l'],
      [SHARMA, GANGA],
    ],
    [['sharma', 'शर्मा', 'sharna', 'sha', 'sharma bisleri', 'aqu', 'aqua fina'], [SHARMA]],
    [['ganga', 'Ganga Jal', 'गं'], [GANGA]],
    [["o'brien", 'obrien &', 'kinly', 'किनले'], [TWIN]],
    [['fresh', 'railneer', 'rail neer'], [FRESH]],
    [['bailey', 'pizza', 'zzqx water', "xq':* | !(\\"], []],
  ])('%j finds %j', async (texts, expected) => {
    for (const q of texts) expect((await names({ q })).sort(), q).toEqual([...expected].sort());
  });

  test('generic words never empty the list', async () => {
    const texts = [
      '20 litre paani can',
      'पानी की बोतल',
      'water can rate',
      'paani wala',
      'water near me',
      '२० लीटर कैन',
      '500ml',
    ];
    for (const q of [...texts, 'watter', 'wat', 'pure drinking water', 'ठंडा पानी चाहिए', '%', '💧'])
      expect(await names({ q }), q).toHaveLength(5);
  });

  test('a shop named with everyday words is found by its name, but captures no search for water', async () => {
    const spot = { lat: 28.76, lon: 77.18 };
    const all = ['A-One Water', 'Paani Wala', 'Water Can'];
    for (const name of all) await market().shop({ name, ...spot });
    for (const q of ['paani wala', 'पानी वाला', 'paaniwala'])
      expect(await names({ ...spot, q }), q).toEqual(['Paani Wala']);
    for (const q of ['A-One Water', 'a one'])
      expect(await names({ ...spot, q }), q).toEqual(['A-One Water']);
    expect((await names({ ...spot, q: 'water can' })).sort()).toEqual(all);
  });

  test("a shop's full name prices its cheapest can, though a word of it begins a brand", async () => {
    const spot = { lat: 28.6, lon: 77.05 };
    const products = [{}, { brand: 'Aquafina', unitPricePaise: 90_00 }];
    await market().shop({ name: 'Neel Aqua', ...spot, serviceRadiusKm: 1, products });
    const brandFor = async (q) => (await search({ ...spot, q })).items[0].product.brand;
    expect(await brandFor('neel aqua')).toBe('Bisleri');
    expect(await brandFor('neel aquafina')).toBe('Aquafina');
  });

  test('any brand can be saved, and then found by typing it', async () => {
    const spot = { lat: 28.55, lon: 77.05 };
    const { id, owner, product } = await market().shop(spot);
    const unit = fc.oneof(
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
      fc.constantFrom(...`ab 1'\\&|:*!(ि्क`),
    );
    const brands = fc
      .string({ unit, maxLength: 40 })
      .filter((text) => field.name.safeParse(text).success);
    await fc.assert(
      fc.asyncProperty(brands, async (brand) => {
        await owner.call(api.updateProduct, { id: product.id, brand });
        expect((await search({ ...spot, q: brand })).items).toMatchObject([{ id }]);
      }),
    );
  });

  test('filters keep those with cans, with bottles, or open', async () => {
    const cans = await search({ kind: 'can20l' });
    expect(cans.items.map((card) => card.startingPricePaise)).toEqual([40_00, 50_00, 50_00]);
    expect(await names({ kind: 'bottle' })).toEqual([SHARMA, FRESH]);
    expect(await names({ kind: 'bottle', openNow: true })).toEqual([SHARMA]);
  });

  test('the price sort counts the floor charge, and puts those without cans last', async () => {
    expect((await names({ sort: 'price' }))[0]).toBe(SHARMA);
    expect((await names({ sort: 'price', floor: 5, hasLift: true }))[0]).toBe(SHARMA);
    expect((await names({ sort: 'price', floor: 5 })).slice(2)).toEqual([SHARMA, FRESH, EMPTY]);
    expect(await names({ sort: 'price', kind: 'bottle' })).toEqual([FRESH, SHARMA]);
  });

  test('the rating sort puts four good ratings above one perfect one', async () => {
    const rate = async (shop: TestShop, stars: number) => {
      const customer = await market().customer();
      const { id } = await market().order(customer, shop, 'delivered');
      await customer.person.call(api.rateOrder, { id, stars });
    };
    await rate(sharma, 5);
    for (const stars of [5, 4, 5, 4]) await rate(ganga, stars);
    const { items } = await search({ sort: 'rating' });
    expect(items.map(({ name }) => name)).toEqual([GANGA, SHARMA, TWIN, FRESH, EMPTY]);
    expect(items[0]).toMatchObject({ ratingAvg: 4.5, ratingCount: 4 });
  });

  test('every sort and filter pages through its ties without gap or repeat', async () => {
    for (const sort of supplierSorts) {
      for (const filter of [{}, { q: 'bislri' }, { kind: 'can20l', floor: 3 }] as const) {
        const paged: SupplierCard[] = [];
        let cursor: string | undefined;
        do {
          const page = await search({ ...filter, sort, limit: 1, cursor });
          paged.push(...page.items);
          cursor = page.nextCursor ?? undefined;
        } while (cursor);
        expect(paged).toEqual((await search({ ...filter, sort })).items);
      }
    }
    const refused = await asha.refusal(api.searchSuppliers, { ...north(0), cursor: 'MTI' });
    expect(refused).toMatchObject({ code: 'invalid_input', field: 'cursor' });
  });

  test('a card follows stock, price and name from the next request', async () => {
    const spot = { lat: 28.7, lon: 77.1 };
    const shop = await market().shop({ ...spot, products: [{ inStock: 1 }] });
    const price = async () => (await search(spot)).items[0]?.startingPricePaise;
    const { id } = await market().order(await market().customer(spot), shop, 'accepted');
    expect(await price()).toBeNull();
    expect(await names({ ...spot, q: 'bisleri' })).toEqual([]);
    await shop.owner.call(api.failOrder, { id, reason: 'Van broke down' });
    expect(await price()).toBe(40_00);
    await shop.owner.call(api.updateProduct, { id: shop.product.id, unitPricePaise: 45_00 });
    expect(await price()).toBe(45_00);
    await shop.owner.call(api.deleteProduct, { id: shop.product.id });
    expect(await price()).toBeNull();

    await shop.owner.call(api.updateShop, { name: 'Tulsi Aqua' });
    expect(await names({ ...spot, q: 'tulsi' })).toEqual([]);
    await (await market().admin()).call(adminApi.approveChanges, { id: shop.id, checks: [] });
    expect(await names({ ...spot, q: 'tulsi' })).toEqual(['Tulsi Aqua']);
  });
});
