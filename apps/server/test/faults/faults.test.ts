import { randomUUID } from 'node:crypto';
import {
  api,
  DAY,
  type Endpoint,
  type Input,
  MINUTE,
  type OrderStatus,
  type Reply,
} from '@water/core';
import { adminApi } from '@water/core/admin';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import type { Person } from '../support/client';
import { Market, type TestCustomer, type TestShop } from '../support/market';
import { findPostgres, startPostgres } from '../support/postgres';
import { Fleet } from './fleet';

const plan =
  process.env.FAULTS === 'full'
    ? { orders: 2000, kills: 20, restarts: 3 }
    : { orders: 120, kills: 3, restarts: 1 };
const STOCK = 100_000;
const endings = [
  'delivered',
  'delivered',
  'cancelled',
  'delivered',
  'rejected',
  'delivered',
  'failed',
] as const;

/** Takes one order to its end. Returns what the servers acknowledged. */
async function playOrder(
  fleet: Fleet,
  serial: number,
  { person, address }: TestCustomer,
  shop: TestShop,
): Promise<[string, OrderStatus]> {
  const must = async <E extends Endpoint>(
    caller: Person,
    endpoint: E,
    input: Input<E>,
  ): Promise<Reply<E>> => {
    const outcome = await fleet.insist(caller, endpoint, input);
    if (!outcome.ok) throw new Error(`${endpoint.path}: ${JSON.stringify(outcome.refused)}`);
    return outcome.reply;
  };
  // If the reply to a move was lost, the resend finds the order already moved.
  const move = async <E extends Endpoint>(caller: Person, endpoint: E, input: Input<E>) => {
    const outcome = await fleet.insist(caller, endpoint, input);
    if (!outcome.ok) expect(outcome.refused.code).toBe('invalid_state');
  };

  const basket = {
    supplierId: shop.id,
    addressId: address.id,
    items: [{ productId: shop.product.id, qty: 1 + (serial % 3) }],
    couponCode: serial % 2 ? 'FAULT' : null,
  };
  const { totalPaise } = await must(person, api.quoteOrder, basket);
  const { id, deliveryCode } = await must(person, api.placeOrder, {
    ...basket,
    paymentMethod: 'cash',
    expectedTotalPaise: totalPaise,
    retryKey: randomUUID(),
  });
  const ending = endings[serial % endings.length];
  if (ending === 'cancelled') await move(person, api.cancelOrder, { id });
  else if (ending === 'rejected') await move(shop.owner, api.rejectOrder, { id, reason: 'No van' });
  else {
    await move(shop.owner, api.acceptOrder, { id });
    await move(shop.owner, api.assignDriver, { id, driverId: shop.driver.id });
    await move(shop.driver, api.startDelivery, { id });
    if (ending === 'failed')
      await move(shop.owner, api.failOrder, {
        id,
        reason: 'Nobody home',
        goodsReturned: serial % 4 < 2,
      });
    else {
      await must(shop.driver, api.enterCode, { id, code: deliveryCode!, entryId: randomUUID() });
      await must(person, api.rateOrder, { id, stars: 1 + (serial % 5) });
    }
  }
  return [id, ending];
}

const mismatches = {
  stock: `select p.id from products p where in_stock <> ${STOCK} - (select coalesce(sum((items->0->>'qty')::int), 0) from orders o
    where o.supplier_id = p.supplier_id and (status = 'delivered' or goods_returned = false))`,
  couponUses: `select id from orders o left join coupon_uses u on u.order_id = o.id
    where (u.order_id is not null) <> (o.coupon_code is not null and status = 'delivered')`,
  invoiceNumbers: `select supplier_id from orders where status = 'delivered' group by 1
    having count(distinct invoice_number) <> count(*) or max(right(invoice_number, 6)::int) <> count(*)`,
  ratings: `select id from suppliers s, generate_series(1, 5) n
    where star_counts[n] <> (select count(*) from ratings where supplier_id = s.id and stars = n)`,
  unrated: `select o.id from orders o left join ratings r on r.order_id = o.id where (r.id is not null) <> (status = 'delivered')`,
  repeatedSteps: `select order_id from order_events group by order_id, kind having count(*) > 1`,
  repeatedNotices: `select order_id from notifications where order_id is not null group by order_id, user_id, kind having count(*) > 1`,
};

test.skipIf(!findPostgres())(
  `${plan.orders} orders survive ${plan.kills} killed processes and ${plan.restarts} database crashes`,
  async () => {
    const cluster = await startPostgres({ fsync: true });
    const databaseUrl = await cluster.createDatabase();
    const fleet = await Fleet.start(databaseUrl);
    onTestFinished(() => fleet.stop().then(cluster.stop));
    const market = new Market(fleet.processes[0].url);
    const shops = await Promise.all(
      [1, 2, 3].map(() => market.shop({ products: [{ inStock: STOCK }] })),
    );
    const customers = await Promise.all(Array.from({ length: 6 }, () => market.customer()));
    const validity = {
      validFrom: new Date(Date.now() - DAY).toISOString(),
      validTo: new Date(Date.now() + DAY).toISOString(),
    };
    await (
      await market.admin()
    ).call(adminApi.createCoupon, {
      code: 'FAULT',
      kind: 'flat',
      value: 500,
      maxDiscountPaise: 500,
      perUserLimit: 1_000_000,
      ...validity,
    });

    const acknowledged = new Map<string, OrderStatus>();
    const faults = plan.kills + plan.restarts;
    let [begun, faultsDone] = [0, 0];
    const wreck = async () => {
      for (; faultsDone < faults; faultsDone++) {
        await vi.waitUntil(
          () => acknowledged.size > (faultsDone * plan.orders) / faults,
          2 * MINUTE,
        );
        const databasesTurn = ((faultsDone + 1) * plan.restarts) % faults < plan.restarts;
        await (databasesTurn ? cluster.restart('immediate') : fleet.crash(faultsDone % 2));
      }
    };
    const shopAway = async (customer: TestCustomer) => {
      while (begun < plan.orders || (faultsDone < faults && begun < 10 * plan.orders)) {
        const serial = begun++;
        acknowledged.set(
          ...(await playOrder(fleet, serial, customer, shops[(serial % 11) % shops.length])),
        );
      }
    };
    await Promise.all([wreck(), ...customers.map(shopAway)]);

    const database = new pg.Client(databaseUrl);
    await database.connect();
    const { rows: stored } = await database.query('select id, status from orders');
    const found = [];
    for (const [kind, query] of Object.entries(mismatches))
      if ((await database.query(query)).rowCount) found.push(kind);
    await database.end();
    console.log(`${acknowledged.size} orders, ${fleet.resent} requests resent`);
    expect(fleet.resent).toBeGreaterThan(0);
    expect(new Map(stored.map(({ id, status }) => [id, status]))).toEqual(acknowledged);
    expect(found).toEqual([]);
  },
  12 * MINUTE,
);
