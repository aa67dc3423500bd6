import { randomUUID } from 'node:crypto';
import { api, durations, type Input } from '@water/core';
import { adminApi } from '@water/core/admin';
import { describe, expect, test } from 'vitest';
import { CONNAUGHT_PLACE } from '../../../test/support/market';
import { engines, useServer } from '../../../test/support/server';

describe.each(engines)('running the marketplace on %s', (engine) => {
  const market = useServer({ engine });

  test('each order that needs an admin is counted, and can be found', async () => {
    const [admin, shop, customer] = [
      await market().admin(),
      await market().shop(),
      await market().customer(),
    ];
    const stalled = await market().order(customer, shop, 'accepted');
    const claim = await market().order(customer, shop, 'placed', { paymentMethod: 'upi' });
    await customer.person.call(api.claimPayment, { id: claim.id });
    await market().advance(durations.stalledOrder);
    const refund = await market().order(customer, shop, 'accepted', { paymentMethod: 'upi' });
    await admin.call(api.failOrder, { id: refund.id, reason: 'Flooded street' });
    const locked = await market().order(await market().customer(), shop, 'out_for_delivery');
    const code = locked.deliveryCode === '0000' ? '1111' : '0000';
    for (let tries = 0; tries < 5; tries++)
      await shop.driver.refusal(api.enterCode, { id: locked.id, code, entryId: randomUUID() });
    await (await market().draftShop()).owner.call(api.submitShop);

    expect(await admin.call(adminApi.getAttention)).toMatchObject({
      approvals: 1,
      reportedReviews: 0,
      orders: { locked: 1, stalled: 1, refund: 1, claim: 1 },
    });
    const find = async (query: Input<typeof adminApi.findOrders>) =>
      (await admin.call(adminApi.findOrders, query)).items.map(({ id }) => id);
    for (const [concern, { id }] of Object.entries({ stalled, claim, refund, locked }))
      expect(await find({ concern: concern as never })).toEqual([id]);
    expect(await find({ q: ` #${claim.number}` })).toEqual([claim.id]);
    expect(await find({ q: `0${customer.person.phone.slice(3)}`, order: 'oldest' })).toEqual([
      stalled.id,
      claim.id,
      refund.id,
    ]);
    expect(await find({ supplierId: shop.id, status: 'failed' })).toEqual([refund.id]);
    expect(await admin.refusal(adminApi.findOrders, { q: 'Asha' })).toMatchObject({ field: 'q' });
    expect((await admin.call(adminApi.listAudit, { target: refund.id })).items).toMatchObject([
      { action: 'POST /orders/:id/fail', note: 'Flooded street' },
    ]);
  });

  test('a fee applies from the next checkout, a city can be paused, and both are audited', async () => {
    const [admin, shop, customer] = [
      await market().admin(),
      await market().shop(),
      await market().customer(),
    ];
    const before = await market().order(customer, shop);
    await admin.call(adminApi.updateSettings, { platformFeePaise: 7_00 });
    expect((await market().order(customer, shop)).platformFeePaise).toBe(7_00);
    expect((await customer.person.call(api.getOrder, { id: before.id })).platformFeePaise).toBe(
      5_00,
    );

    await admin.call(adminApi.updateSettings, { servedCities: [] });
    expect(await customer.person.call(api.searchSuppliers, CONNAUGHT_PLACE)).toMatchObject({
      served: false,
      items: [],
    });
    expect((await admin.refusal(adminApi.updateSettings, { servedCities: ['Mumbai'] })).field).toBe(
      'servedCities.0',
    );
    await admin.call(adminApi.updateSettings, { servedCities: ['New Delhi'] });
    const { items } = await admin.call(adminApi.listAudit, { limit: 3 });
    expect(items.map(({ details }) => details)).toEqual([
      { servedCities: ['DEL'] },
      { servedCities: [] },
      { platformFeePaise: 7_00 },
    ]);
  });

  test('an invited admin can be removed, but never the last one', async () => {
    const [admin, colleague] = [await market().admin(), await market().person()];
    await admin.call(adminApi.inviteAdmin, { phone: colleague.phone });
    await market().join(colleague);
    expect((await colleague.call(adminApi.listAdmins)).items).toHaveLength(2);
    await admin.call(adminApi.removeAdmin, { id: colleague.id });
    expect((await colleague.refusal(adminApi.listAdmins)).status).toBe(403);
    expect((await admin.refusal(adminApi.removeAdmin, { id: admin.id })).code).toBe('last_admin');
    expect(JSON.stringify((await market().dump()).audit_log)).not.toContain(colleague.phone);
  });
});
