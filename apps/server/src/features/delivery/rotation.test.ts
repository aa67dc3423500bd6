import { api } from '@water/core';
import { expect, it, onTestFinished } from 'vitest';
import { type Person, signIn } from '../../../test/support/client';
import { enterWrongCodes, entryFor } from '../../../test/support/orders';
import { describeOnPostgres, TestServer } from '../../../test/support/server';
import type { Config } from '../../platform/config';
import { orders } from '../orders/tables';

describeOnPostgres('a code across restarts', () => {
  /** An order goes out under the secret `old`; then the server restarts and everyone signs in anew. */
  async function restartWith(secrets: Config['secrets']) {
    const before = await TestServer.start({ config: { secrets: ['old'] } });
    const [shop, customer] = [await before.shop(), await before.customer()];
    const order = await before.order(customer, shop, 'out_for_delivery');
    await before.close();

    const server = await TestServer.start({ databaseUrl: before.databaseUrl, config: { secrets } });
    onTestFinished(() => server.close());
    await server.advance(60_000);
    const again = ({ phone }: Person) => signIn(server.url, phone);
    const [person, owner, driver] = [
      await again(customer.person),
      await again(shop.owner),
      await again(shop.driver),
    ];
    return { server, order, id: order.id, person, owner, driver };
  }

  it('shows the same digits on another phone after a rotation, and they deliver', async () => {
    const { server, order, id, person, driver } = await restartWith(['new', 'old']);
    expect(server.logs.join()).toContain('open orders still need a previous secret');
    expect((await person.call(api.getOrder, { id })).deliveryCode).toBe(order.deliveryCode);
    expect((await driver.call(api.enterCode, entryFor(order))).status).toBe('delivered');
  });

  it('issues new codes under the new secret', async () => {
    const { server, order, id, person, driver } = await restartWith(['new', 'old']);
    await enterWrongCodes(driver, order, 5);
    await person.call(api.reissueCode, { id });
    const [row] = await server.services.db.select().from(orders);
    expect(row?.codeKeyId).toBe(server.services.keys.current.id);
  });

  it('still opens and fails an order whose secret was dropped too early', async () => {
    const { server, order, id, person, owner, driver } = await restartWith(['new']);
    expect(server.logs.join()).toContain('a secret that is missing');
    expect((await driver.refusal(api.enterCode, entryFor(order))).cause).toBe('code_unavailable');
    const { deliveryCode, codeAttempts } = await person.call(api.getOrder, { id });
    expect([deliveryCode, codeAttempts]).toEqual([undefined, 0]);
    const failed = await owner.call(api.failOrder, { id, reason: 'No code', goodsReturned: true });
    expect(failed.status).toBe('failed');
  });
});
