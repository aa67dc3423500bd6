import { api, type SupplierCard } from '@water/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CONNAUGHT_PLACE } from '../../../test/support/market';
import { engines, useServer } from '../../../test/support/server';
import { suppliers } from '../suppliers/tables';

const price = fc.constantFrom(null, 30_00, 35_00, 40_00, 41_00, 60_00);
const shops = fc.array(
  fc.record({
    canPricePaise: price,
    bottlePricePaise: price,
    floorRatePaise: fc.constantFrom(0, 1_00, 5_00, 10_00),
    freeFloors: fc.nat(2),
    lat: fc.nat(4).map((step) => CONNAUGHT_PLACE.lat + step / 1000),
  }),
  { minLength: 1, maxLength: 14, size: 'max' },
);
const offersOf = ({ canPricePaise, bottlePricePaise }) =>
  [
    ['Bisleri', 'can20l', 20_000, canPricePaise],
    ['Bisleri', 'bottle', 1000, bottlePricePaise],
  ].filter((offer) => offer[3] !== null);
const asks = fc.record({
  kind: fc.constantFrom(undefined, undefined, 'can20l', 'bottle'),
  floor: fc.nat(6),
  limit: fc.integer({ min: 1, max: 5 }),
});

describe.each(engines)('sorting by price on %s', (engine) => {
  const market = useServer({ engine });

  test('its pages are the nearest-first list, put in order of the price at the door', async () => {
    const person = await market().person();
    const { db } = market().services;
    const same = { name: 'Depot', serviceRadiusKm: 5, cityCode: 'DEL', createdAt: new Date() };
    await fc.assert(
      fc.asyncProperty(shops, asks, async (rows, ask) => {
        await db.delete(suppliers);
        await db.insert(suppliers).values(
          rows.map((row) => ({
            ...CONNAUGHT_PLACE,
            ...same,
            status: 'approved',
            ...row,
            cheapestOffers: offersOf(row),
          })),
        );
        const search = (more: object) =>
          person.call(api.searchSuppliers, { ...CONNAUGHT_PLACE, ...ask, ...more });

        const paged: SupplierCard[] = [];
        let cursor;
        do {
          const page = await search({ sort: 'price', cursor });
          paged.push(...page.items);
          cursor = page.nextCursor;
        } while (cursor);

        const priceOf = (card: SupplierCard) =>
          (ask.kind === 'bottle' ? card.startingPricePaise : card.canTotalPaise) ?? 1e9;
        const { items } = await search({ limit: 100 });
        expect(paged).toEqual(items.sort((one, other) => priceOf(one) - priceOf(other)));
      }),
      { numRuns: 50 },
    );
  });
});
