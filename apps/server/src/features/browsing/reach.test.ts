import {
  api,
  DAY,
  distanceKm,
  EARTH_RADIUS_KM,
  indianDay,
  type Order,
  type Point,
} from '@water/core';
import { adminApi } from '@water/core/admin';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CONNAUGHT_PLACE, type TestCustomer, type TestShop } from '../../../test/support/market';
import {
  describeOnPostgres,
  engines,
  type TestServer,
  useServer,
} from '../../../test/support/server';
import { cityAt } from '../places/geography';
import { suppliers } from '../suppliers/tables';

const RADIANS = Math.PI / 180;

/** The point `km` along the great circle that leaves `from` on this bearing. */
function travel(from: Point, bearing: number, km: number): Point {
  const [lat, turn, arc] = [from.lat * RADIANS, bearing * RADIANS, km / EARTH_RADIUS_KM];
  const sinLat = Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * Math.sin(arc) * Math.cos(turn);
  const east = Math.atan2(
    Math.sin(turn) * Math.sin(arc) * Math.cos(lat),
    Math.cos(arc) - Math.sin(lat) * sinLat,
  );
  return { lat: Math.asin(sinLat) / RADIANS, lon: from.lon + east / RADIANS };
}

/** What each of the four ways to a supplier answers for the customer's address. */
async function knock(market: TestServer, customer: TestCustomer, shop: TestShop, past: Order) {
  const { person, address } = customer;
  const { lat, lon, floor, hasLift } = address;
  const { items } = await person.call(api.searchSuppliers, { lat, lon, floor, hasLift });
  const card = items.find(({ id }) => id === shop.id);
  const request = await market.orderRequest(customer, shop, {
    expectedTotalPaise: card?.canTotalPaise ?? 1,
  });
  const quote = await person.attempt(api.quoteOrder, request);
  const placed = await person.attempt(api.placeOrder, request);
  if (placed.ok) await shop.owner.call(api.rejectOrder, { id: placed.reply.id, reason: 'Test' });
  if (quote.ok) expect(quote.reply.totalPaise).toBe(card?.canTotalPaise);
  const again = await person.attempt(api.reorder, { id: past.id, addressId: address.id });
  return [!!card, ...[quote, placed, again].map((step) => step.ok || step.refused.code)];
}

const REACHED = [true, true, true, true];
const refusedAs = (code: string) => [false, code, code, code];

describe.each(engines)('who reaches a door, on %s', (engine) => {
  const market = useServer({ engine });

  test('search, quote, placement and reorder agree, and the card’s price is checkout’s', async () => {
    const [customer, shop] = [await market().customer(), await market().shop()];
    const past = await market().order(customer, shop, 'delivered');
    const cases = fc.record({
      centre: fc.constantFrom(CONNAUGHT_PLACE, { lat: 28.7, lon: 77.1 }, { lat: 28.6, lon: 77.3 }),
      serviceRadiusKm: fc.integer({ min: 5, max: 250 }).map((tenths) => tenths / 10),
      bearing: fc.oneof(fc.constantFrom(0, 90, 180, 270), fc.integer({ min: 0, max: 359 })),
      beyondKm: fc.constantFrom(0, 0, -0.001, 0.001, -0.4, 3),
      door: fc.record({ floor: fc.nat(40), hasLift: fc.boolean() }),
      terms: fc.record({ floorRatePaise: fc.nat(50_00), freeFloors: fc.nat(10) }),
    });
    const seen = new Set<boolean>();
    await fc.assert(
      fc.asyncProperty(
        cases,
        async ({ centre, serviceRadiusKm, bearing, beyondKm, door, terms }) => {
          await market()
            .services.db.update(suppliers)
            .set({ ...centre, serviceRadiusKm, ...terms })
            .where(eq(suppliers.id, shop.id));
          const point = travel(centre, bearing, serviceRadiusKm + beyondKm);
          expect(distanceKm(centre, point)).toBeCloseTo(serviceRadiusKm + beyondKm, 6);
          const address = await customer.person.call(api.updateAddress, {
            ...customer.address,
            ...point,
            ...door,
          });
          const reaches = beyondKm <= 0 && cityAt(point) !== null;
          seen.add(reaches);
          expect(await knock(market(), { ...customer, address }, shop, past)).toEqual(
            reaches ? REACHED : refusedAs('out_of_range'),
          );
        },
      ),
      { numRuns: 50 },
    );
    expect(seen.size).toBe(2);
  });

  test('a supplier that is not approved, or whose licence has lapsed, is out of reach', async () => {
    const lastDay = indianDay(await market().advance(DAY));
    const shop = await market().shop({ fssaiExpiresOn: '2099-01-01' });
    const customer = await market().customer();
    const past = await market().order(customer, shop, 'delivered');
    const set = (values: Partial<typeof suppliers.$inferInsert>) =>
      market().services.db.update(suppliers).set(values).where(eq(suppliers.id, shop.id));
    const expectGone = async () => {
      expect(await knock(market(), customer, shop, past)).toEqual(
        refusedAs('supplier_unavailable'),
      );
      for (const page of [api.getSupplier, api.listReviews])
        expect((await customer.person.refusal(page, { id: shop.id })).status).toBe(404);
    };
    for (const status of ['draft', 'pending', 'rejected', 'suspended'] as const) {
      await set({ status });
      await expectGone();
    }
    const now = await market().advance(0);
    const midnight = Date.parse(`${lastDay}T00:00+05:30`) + DAY;
    await set({ status: 'approved', fssaiExpiresOn: lastDay });
    await market().advance(Math.max(0, midnight - now.getTime() - 60_000));
    expect(await knock(market(), customer, shop, past)).toEqual(REACHED);
    await market().advance(60_000);
    await expectGone();
  });

  test('suspension rejects placed orders and lets accepted ones finish; reinstating restores', async () => {
    const shop = await market().shop({ products: [{}, { brand: 'Kinley', active: false }] });
    const [customer, admin] = [await market().customer(), await market().admin()];
    const accepted = await market().order(customer, shop, 'accepted');
    const placed = await market().order(customer, shop);
    await admin.call(adminApi.suspendSupplier, { id: shop.id, reason: 'Complaints' });
    expect(await knock(market(), customer, shop, placed)).toEqual(
      refusedAs('supplier_unavailable'),
    );
    expect((await customer.person.call(api.getOrder, placed)).status).toBe('rejected');
    expect((await shop.driver.call(api.startDelivery, accepted)).status).toBe('out_for_delivery');

    await admin.call(adminApi.approveSupplier, { id: shop.id, checks: ['licence'] });
    expect(await knock(market(), customer, shop, placed)).toEqual(REACHED);
    const page = await customer.person.call(api.getSupplier, shop);
    expect(page.products.map(({ brand }) => brand)).toEqual(['Bisleri']);
  });
});

describeOnPostgres('a suspension that races orders', () => {
  const market = useServer();

  test('leaves none placed', async () => {
    const shop = await market().shop();
    const [customer, admin] = [await market().customer(), await market().admin()];
    for (let round = 0; round < 8; round++) {
      const requests = await Promise.all(
        [1, 2, 3, 4].map(() => market().orderRequest(customer, shop)),
      );
      const [outcomes] = await Promise.all([
        Promise.all(requests.map((request) => customer.person.attempt(api.placeOrder, request))),
        admin.call(adminApi.suspendSupplier, { id: shop.id, reason: 'Complaints' }),
      ]);
      for (const outcome of outcomes) {
        if (outcome.ok)
          expect((await customer.person.call(api.getOrder, outcome.reply)).status).toBe('rejected');
        else expect(outcome.refused.code).toBe('supplier_unavailable');
      }
      await admin.call(adminApi.approveSupplier, { id: shop.id, checks: [] });
    }
  });
});
