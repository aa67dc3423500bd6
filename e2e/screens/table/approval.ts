import { randomInt } from 'node:crypto';
import { api, DAY, indianDay } from '@water/core';
import { adminApi } from '@water/core/admin';
import type { Finder, ScreenGroup } from '../screen';
import { LONG_SHOP_NAME, withRequestedChanges } from './cast';

// prettier-ignore
export const approval: ScreenGroup = async (market) => {
  const admin = await market.admin();
  const reason = 'The photo of the licence is too blurred for us to read its number or its dates';
  const as = (await market.draftShop({ name: LONG_SHOP_NAME })).owner;
  const [pending, rejected] = [await market.draftShop(), await market.draftShop()];
  for (const { owner } of [pending, rejected]) await owner.call(api.submitShop);
  await admin.call(adminApi.rejectSupplier, { id: rejected.id, reason });
  const [changing, suspended] = [await market.shop(), await market.shop()];
  await withRequestedChanges(changing);
  await admin.call(adminApi.suspendSupplier, { id: suspended.id, reason });
  const expiring = await market.shop({ fssaiExpiresOn: indianDay(new Date(Date.now() + 5 * DAY)) });
  const staff = await market.member(changing.owner, 'supplier_staff');
  const path = '/shop/approval';
  const addReport = ({ page }: Finder) => page.getByRole('switch').click();
  const clash = async ({ page, tap }: Finder) => {
    await page.getByRole('textbox').nth(1).fill('Shop 14, Gali No. 3, Karol Bagh');
    await pending.owner.call(api.updateShop, { addressLine: `Plot ${randomInt(1e6)}, Patel Nagar` });
    await tap('common.save');
  };
  return [
    { name: 'orders, not submitted', as, path: '/shop/orders', shows: 'approval.standing.draft.title' },
    { name: 'draft', as, path, shows: 'approval.submit', loads: true },
    { name: 'details', as, path: `${path}/details`, shows: 'approval.details.phone', loads: true },
    { name: 'details, changed meanwhile', as: pending.owner, path: `${path}/details`, steps: clash, shows: 'common.conflict.mine' },
    { name: 'area', as, path: `${path}/area`, shows: 'approval.area.move' },
    { name: 'area, pin', as, path: `${path}/area`, steps: ({ tap }) => tap('approval.area.move'), shows: 'approval.area.placed' },
    { name: 'licence', as, path: `${path}/licence`, shows: 'approval.photo.camera' },
    { name: 'lab report', as, path: `${path}/lab`, steps: addReport, shows: 'approval.lab.tds' },
    { name: 'under review', as: pending.owner, path, shows: 'approval.standing.pending.title' },
    { name: 'rejected', as: rejected.owner, path, shows: 'approval.resubmit' },
    { name: 'changes waiting', as: changing.owner, path, shows: 'approval.changes.title' },
    { name: 'licence expiring', as: expiring.owner, path, shows: 'approval.renew' },
    { name: 'seen by staff', as: staff, path, shows: 'approval.ownerOnly' },
    { name: 'suspended', as: suspended.owner, path: '/shop/business', shows: 'approval.standing.suspended.title' },
  ];
};
