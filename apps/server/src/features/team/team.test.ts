import { api, DAY, socketCloseCodes } from '@water/core';
import { describe, expect, test } from 'vitest';
import { eraseAtOnce } from '../../../test/support/deletion';
import { engines, useServer } from '../../../test/support/server';
import { openSocket } from '../../../test/support/socket';

describe.each(engines)('a supplier’s team on %s', (engine) => {
  const market = useServer({ engine });

  test('an invitation is for one number, changes nothing until accepted, and lasts 7 days', async () => {
    const { owner, name } = await market().shop();
    const [invited, stranger] = [await market().person(), await market().person()];
    const { id } = await owner.call(api.inviteMember, { phone: invited.phone, role: 'driver' });
    expect((await invited.call(api.listMyInvitations)).items).toMatchObject([
      { id, supplierName: name },
    ]);
    expect((await invited.call(api.getMe)).role).toBe('customer');
    expect((await stranger.refusal(api.acceptInvitation, { id })).status).toBe(404);
    await market().advance(7 * DAY);
    expect((await invited.refusal(api.acceptInvitation, { id })).status).toBe(404);
  });

  test('a customer with an open order must finish it first, and then hears of new orders on the same socket', async () => {
    const shop = await market().shop();
    const customer = await market().customer();
    const { person } = customer;
    const socket = await openSocket(person);
    const order = await market().order(customer, shop);
    const { id } = await shop.owner.call(api.inviteMember, {
      phone: person.phone,
      role: 'supplier_staff',
    });
    expect(await person.refusal(api.acceptInvitation, { id })).toMatchObject({
      code: 'invalid_state',
      cause: 'open_orders',
    });

    await person.call(api.cancelOrder, { id: order.id });
    expect(await person.call(api.acceptInvitation, { id })).toMatchObject({
      role: 'supplier_staff',
      supplierId: shop.id,
      isOwner: false,
    });
    const incoming = await market().order(await market().customer(), shop);
    expect(
      await socket.next('order:status', ({ orderId }) => orderId === incoming.id),
    ).toMatchObject({ status: 'placed' });
  });

  test('a removed driver is a customer from the next request, and the order goes back to the supplier', async () => {
    const shop = await market().shop();
    const { owner, driver } = shop;
    const { id } = await market().order(await market().customer(), shop, 'out_for_delivery');
    expect((await owner.call(api.listTeam, { role: 'driver' })).items).toMatchObject([
      { id: driver.id, openOrders: 1 },
    ]);
    const socket = await openSocket(driver);

    await owner.call(api.removeMember, { id: driver.id });
    expect(await socket.closed).toBe(socketCloseCodes.signInEnded);
    expect(await driver.call(api.getMe)).toMatchObject({ role: 'customer', supplierId: null });
    expect((await driver.refusal(api.getOrder, { id })).status).toBe(404);
    expect(await owner.call(api.getOrder, { id })).toMatchObject({
      status: 'out_for_delivery',
      driverId: null,
    });
  });

  test('a driver can leave, even a supplier that has no owner to remove them; an owner cannot', async () => {
    const { owner, driver } = await market().shop();
    expect((await owner.refusal(api.leaveTeam)).cause).toBe('sole_owner');
    await eraseAtOnce(market(), owner);
    await driver.call(api.leaveTeam);
    expect(await driver.call(api.getMe)).toMatchObject({ role: 'customer', supplierId: null });
    expect((await driver.refusal(api.leaveTeam)).status).toBe(404);
  });

  test('no invitation leaves a supplier without its owner, or the marketplace without an admin', async () => {
    const [first, second, admin] = [
      await market().shop(),
      await market().shop(),
      await market().admin(),
    ];
    for (const [person, code] of [
      [first.owner, 'invalid_state'],
      [admin, 'last_admin'],
    ] as const) {
      const { id } = await second.owner.call(api.inviteMember, {
        phone: person.phone,
        role: 'driver',
      });
      expect((await person.refusal(api.acceptInvitation, { id })).code).toBe(code);
    }
    expect((await first.owner.refusal(api.removeMember, { id: first.owner.id })).cause).toBe(
      'sole_owner',
    );
    expect((await first.owner.refusal(api.removeMember, { id: second.driver.id })).status).toBe(
      404,
    );
  });
});
