import { api } from '@water/core';
import { expect, test } from 'vitest';
import type { Person } from '../../../test/support/client';
import { useServer } from '../../../test/support/server';
import { openSocket } from '../../../test/support/socket';

const market = useServer();

const inboxOf = async (person: Person) => (await person.call(api.listNotifications)).items;

test('a member who is removed is told by whom, and the team of one who leaves is told who', async () => {
  const [shop, rival] = [await market().shop({ name: 'Neer Jal' }), await market().shop()];
  const [removed, poached] = [
    await market().member(shop.owner, 'supplier_staff'),
    await market().member(shop.owner, 'driver', 'Imran Khan'),
  ];
  await shop.owner.call(api.removeMember, { id: removed.id });
  expect(await inboxOf(removed)).toMatchObject([
    { kind: 'team_removed', supplierName: 'Neer Jal', readAt: null, fromEarlierRole: false },
  ]);

  await shop.driver.call(api.leaveTeam);
  await rival.owner.call(api.inviteMember, { phone: poached.phone, role: 'driver' });
  await market().join(poached);
  expect((await inboxOf(shop.owner)).filter(({ kind }) => kind === 'team_left')).toMatchObject([
    { personName: 'Imran Khan' },
    { personName: 'Ravi Kumar' },
  ]);
});

test('a supplier is told once of each edit to a review', async () => {
  const [shop, customer] = [await market().shop(), await market().customer()];
  const { id } = await market().order(customer, shop, 'delivered');
  const rate = (stars: number) => customer.person.call(api.rateOrder, { id, stars });
  await rate(5);
  for (const stars of [1, 1]) await rate(stars);
  expect((await inboxOf(shop.owner)).filter(({ kind }) => kind === 'review_edited')).toMatchObject([
    { orderId: id, facts: { stars: 1 } },
  ]);
});

test('an invitee’s app hears that the invitation was taken back', async () => {
  const [{ owner }, invitee] = [await market().shop(), await market().person()];
  const { id } = await owner.call(api.inviteMember, { phone: invitee.phone, role: 'driver' });
  const socket = await openSocket(invitee);
  await owner.call(api.revokeInvitation, { id });
  expect(await socket.next('account:changed')).toEqual({});
  await socket.close();
});
