import { api, DAY, limits, MINUTE, type OrderStatus } from '@water/core';
import { adminApi } from '@water/core/admin';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Market, type TestCustomer } from '../support/market';
import { findPostgres, startPostgres } from '../support/postgres';
import { connect, failWritesTo, fullFaults } from '../support/sabotage';
import { Fleet } from './fleet';
import { playOrder, playSignUp } from './play';

const plan = fullFaults
  ? { orders: 2000, kills: 20, restarts: 3, stalls: 4 }
  : { orders: 120, kills: 3, restarts: 1, stalls: 1 };
const STOCK = 100_000;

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
  driverCash: `select id from users u where role = 'driver'
    and (select sum(total_paise + deposit_paise) from orders where driver_id = u.id and status = 'delivered')
    is distinct from (select sum(net_paise) from driver_cash where driver_id = u.id)
      + (select coalesce(sum(amount_paise), 0) from money_entries where person_id = u.id and kind = 'cash_handed_over')`,
  deposits: `select id from suppliers s
    where (select sum(amount_paise) filter (where kind = 'deposit_taken') - coalesce(sum(amount_paise) filter (where kind = 'deposit_returned'), 0)
      from money_entries where supplier_id = s.id)
    is distinct from (select sum(cans * rate_paise) from deposit_lots where supplier_id = s.id)`,
  repeatedSteps: `select order_id from order_events group by order_id, kind having count(*) > 1`,
  repeatedNotices: `select order_id from notifications where order_id is not null group by order_id, user_id, kind having count(*) > 1`,
};

test.skipIf(!findPostgres())(
  `${plan.orders} orders survive ${plan.kills} kills, ${plan.restarts} database crashes, a held row, a failing row, a frozen process and an unread log`,
  async () => {
    const cluster = await startPostgres({ fsync: true });
    const databaseUrl = await cluster.createDatabase();
    const fleet = await Fleet.start(databaseUrl);
    onTestFinished(() => fleet.stop().then(cluster.stop));
    const market = new Market(fleet.processes[0].url);
    const shops = await Promise.all(
      [1, 2, 3].map(() => market.shop({ canDepositPaise: 20_00, products: [{ inStock: STOCK }] })),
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

    const unlucky = await market.customer();
    const [held, failing, behindIt] = [
      await market.order(unlucky, shops[0]),
      await market.order(unlucky, shops[0]),
      await market.order(unlucky, shops[0]),
    ];
    const saboteur = await connect(databaseUrl);
    const makeDue = (id: string, hours: number) =>
      saboteur.query(`update orders set due_at = now() - interval '${hours} hours',
        placed_at = now() - interval '${hours} hours 15 minutes' where id = '${id}'`);
    await saboteur.query('begin; lock orders');
    await makeDue(failing.id, 2);
    await makeDue(behindIt.id, 1);
    await failWritesTo((text) => saboteur.query(text), failing.id);
    await saboteur.query('commit');

    const acknowledged = new Map<string, OrderStatus>([
      [held.id, 'placed'],
      [failing.id, 'placed'],
      [behindIt.id, 'expired'],
    ]);
    const othersGoOn = () => {
      const enough = acknowledged.size + 2 * customers.length;
      return vi.waitUntil(() => acknowledged.size >= enough, MINUTE);
    };
    const stall = async (index: number) => {
      const holder = await connect(databaseUrl);
      await holder.query(`begin; select from orders where id = '${held.id}' for update`);
      const taps = fleet.processes.flatMap(({ url }) =>
        Array.from({ length: 10 }, () =>
          shops[0].owner.at(url).refusal(api.acceptOrder, { id: held.id }),
        ),
      );
      const [refusals] = await Promise.all([Promise.all(taps), othersGoOn()]);
      expect(new Set(refusals.map(({ code }) => code))).toEqual(new Set(['unavailable']));
      await holder.query('rollback');
      await fleet.freeze(index, othersGoOn);
    };
    const faults = plan.kills + plan.restarts;
    let [begun, faultsDone] = [0, 0];
    const wreck = async () => {
      for (; faultsDone < faults; faultsDone++) {
        await vi.waitUntil(
          () => acknowledged.size > (faultsDone * plan.orders) / faults,
          2 * MINUTE,
        );
        const stallEvery = Math.ceil(faults / plan.stalls);
        if (faultsDone % stallEvery === 0) await stall((faultsDone / stallEvery) % 2);
        const databasesTurn = ((faultsDone + 1) * plan.restarts) % faults < plan.restarts;
        await (databasesTurn ? cluster.restart('immediate') : fleet.crash(faultsDone % 2));
      }
    };
    const shopAway = async (customer: TestCustomer) => {
      let cancelled = 0;
      while (begun < plan.orders || (faultsDone < faults && begun < 20 * plan.orders)) {
        const serial = begun++;
        const shop = shops[(serial % 11) % shops.length];
        const [id, ending] = await playOrder(fleet, serial, customer, shop);
        acknowledged.set(id, ending);
        if (ending === 'cancelled' && ++cancelled % limits.cancellationsAnHour === 0)
          customer = await playSignUp(fleet, customer);
      }
    };
    await Promise.all([wreck(), ...customers.map(shopAway)]);

    const { timedWork } = await market.visitor.call(api.getHealth);
    expect(timedWork.behind).toContainEqual(
      expect.objectContaining({ job: 'apply order deadlines', failingRows: 1 }),
    );
    const database = await connect(databaseUrl);
    const { rows: stored } = await database.query('select id, status from orders');
    const found = [];
    for (const [kind, query] of Object.entries(mismatches))
      if ((await database.query(query)).rowCount) found.push(kind);
    console.log(`${acknowledged.size} orders, ${fleet.resent} requests resent`);
    expect(fleet.resent).toBeGreaterThan(0);
    expect(new Map(stored.map(({ id, status }) => [id, status]))).toEqual(acknowledged);
    expect(found).toEqual([]);
  },
  12 * MINUTE,
);
