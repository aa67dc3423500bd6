import { api, dayAfter } from '@water/core';
import { requested, running, withWindows } from '../../../apps/server/test/support/schedules';
import type { ScreenGroup } from '../screen';
import { arrangeCast } from './cast';

// prettier-ignore
export const schedules: ScreenGroup = async (market) => {
  const { shop, customer, order } = await arrangeCast(market);
  const [as, { owner }] = [customer.person, shop];
  await owner.call(api.updateShop, withWindows);
  await order('delivered');
  const dearer = await running(market, customer, shop);
  await owner.call(api.updateProduct, { id: shop.product.id, unitPricePaise: 120_00 });
  const { id, firstDay } = await running(market, customer, shop, { everyDays: 2 });
  await as.call(api.skipScheduleDay, { id, day: dayAfter(firstDay, 2) });
  const asked = await requested(market, customer, shop, { everyDays: null, weekdays: ['mon', 'thu'] });
  await market.advance(0);
  return [
    { name: 'my usual', as, path: '/home', shows: 'schedules.usual.again' },
    { name: 'this month', as, path: '/history', shows: 'schedules.month' },
    { name: 'mine', as, path: '/schedules', shows: 'schedules.standing.requested', loads: true },
    { name: 'running', as, path: `/schedules/${id}`, shows: 'schedules.days.restore', loads: true },
    { name: 'price rose', as, path: `/schedules/${dearer.id}`, shows: 'schedules.rise.message' },
    { name: 'changing', as, path: `/schedules/${id}/change`, shows: 'schedules.change.hint', loads: true },
    { name: 'booking, with no cart', as, path: '/schedules/new', shows: 'schedules.howToStart' },
    { name: 'supplier’s plan', as: owner, path: '/shop/schedules', shows: 'schedules.shop.accept', loads: true },
    { name: 'to answer', as: owner, path: `/shop/schedules/${asked.id}`, shows: 'schedules.shop.accept', loads: true },
  ];
};
