import { api } from '@water/core';
import { adminApi } from '@water/core/admin';
import type { ScreenGroup } from '../screen';

/** Blocking, and the way in for a seller. */
// prettier-ignore
export const trust: ScreenGroup = async (market) => {
  const [shop, customer, admin] = [await market.shop(), await market.customer(), await market.admin()];
  const { id } = await market.order(customer, shop, 'delivered');
  const [as, waiting, declined] = [customer.person, await market.person(), await market.person()];
  const business = { businessName: 'Gupta Water Suppliers', addressLine: '4 Ring Road, Lajpat Nagar' };
  await as.call(api.hideSupplier, { id: shop.id });
  await shop.owner.call(api.blockCustomer, { id });
  await waiting.call(api.askToJoin, business);
  const request = await declined.call(api.askToJoin, business);
  await admin.call(adminApi.declineJoinRequest, { id: request.id, reason: 'We need an FSSAI licence.' });
  await admin.call(adminApi.suspendCustomer, { id: declined.id, reason: 'Forty orders to doors that do not exist.' });
  return [
    { name: 'hidden suppliers', as, path: '/hidden', shows: 'trust.hidden.undo' },
    { name: 'hidden suppliers, none', as: waiting, path: '/hidden', shows: 'trust.hidden.none' },
    { name: 'suspended', as: declined, path: '/profile', shows: 'trust.suspended.title' },
    { name: 'sell with us', as, path: '/sell', shows: 'trust.sell.how' },
    { name: 'sell with us, waiting', as: waiting, path: '/sell', shows: 'trust.sell.waiting' },
    { name: 'sell with us, declined', as: declined, path: '/sell', shows: 'trust.sell.declined' },
    { name: 'blocked customers', as: shop.owner, path: '/shop/blocked', shows: 'trust.blocked.undo' },
    { name: 'link and QR code', as: shop.owner, path: '/shop/share', shows: 'trust.share.how' },
  ];
};
