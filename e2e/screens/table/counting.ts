import { randomUUID } from 'node:crypto';
import { api } from '@water/core';
import type { ScreenGroup } from '../screen';
import { arrangeCast } from './cast';

// prettier-ignore
export const counting: ScreenGroup = async (market) => {
  const { shop, order } = await arrangeCast(market);
  const { owner: as, driver } = shop;
  await as.call(api.updateShop, { canDepositPaise: 150_00 });
  const [paid, unpaid] = [await order('delivered'), await order('delivered')];
  await driver.call(api.collectCash, { id: paid.id, emptiesReturned: 9 });
  await as.call(api.recordHandover, { driverId: driver.id, amountPaise: 500_00, entryId: randomUUID() });
  for (const stage of ['placed', 'placed', 'accepted', 'accepted', 'out_for_delivery'] as const) await order(stage);
  return [
    { name: 'orders, several ticked', as, path: '/shop/orders', steps: ({ tap }) => tap('round.take.selectAll'), shows: 'round.take.cancel' },
    { name: 'round, to load', as: driver, path: '/driver/tasks', shows: 'round.startAll' },
    { name: 'money and empties', as: driver, path: `/driver/order/${unpaid.id}/code`, shows: 'cans.takenBack' },
    { name: 'day sheet', as, path: '/shop/day-sheet', shows: 'cans.sheet.holds', loads: true },
    { name: 'day sheet, handover', as, path: '/shop/day-sheet', steps: ({ tap }) => tap('cans.sheet.record'), shows: 'cans.sheet.amount' },
    { name: 'cans with customers', as, path: '/shop/cans', shows: 'cans.holders.title', loads: true },
  ];
};
