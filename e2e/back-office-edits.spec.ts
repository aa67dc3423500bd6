import { api } from '@water/core';
import { adminApi } from '@water/core/admin';
import { newCoupon } from '../apps/server/test/support/orders';
import { CONNECTION_ERRORS, expect, newPhone, type Page, test } from './support';
import { button } from './support/screen';
import { loseNextReply } from './support/signal';

const open = (office: Page, name: string) => office.getByRole('menuitem', { name }).click();

test('an admin’s open form undoes nothing of another’s, and shows a real conflict', async ({
  market,
  openOffice,
  guard,
}) => {
  guard.allow(CONNECTION_ERRORS);
  const other = await market.admin();
  const code = await newCoupon(market);
  const office = await openOffice();
  const [save, fee] = [button(office, 'Save'), office.getByLabel('Platform fee')];

  await open(office, 'Settings');
  await office.getByLabel('legal name').fill('Jal Bazaar');
  await other.call(adminApi.updateSettings, { platformFeePaise: 9_00, servedCities: [] });
  await loseNextReply(office, adminApi.updateSettings);
  await save.click();
  await expect(office.getByText('This may have been done')).toBeVisible();
  await save.click();
  await expect(fee).toHaveValue('₹9');
  expect(await other.call(adminApi.getSettings)).toMatchObject({
    operatorName: 'Jal Bazaar',
    platformFeePaise: 9_00,
    servedCities: [],
  });

  await fee.fill('6');
  await other.call(adminApi.updateSettings, { platformFeePaise: 8_00 });
  await save.click();
  await expect(office.getByRole('dialog')).toContainText(/Saved now.*₹8.*Yours.*₹6/);
  await button(office, 'Keep editing').click();
  await save.click();
  await button(office, 'Replace it with mine').click();
  await expect(fee).toHaveValue('₹6');
  expect((await other.call(adminApi.getSettings)).platformFeePaise).toBe(6_00);

  await open(office, 'Coupons');
  await office.getByRole('row', { name: code }).click();
  await office.getByLabel('Name shown at checkout').fill('Summer');
  const switchedOff = await other.call(adminApi.updateCoupon, { code, active: false });
  await save.click();
  await expect(office.getByRole('row', { name: code })).toContainText('Switched off');
  expect(await other.call(adminApi.getCoupon, { code })).toEqual({
    ...switchedOff,
    title: 'Summer',
  });
});

test('a lost reply or a second click doubles nothing, and no request is refused unseen', async ({
  market,
  openOffice,
  guard,
}) => {
  guard.allow(CONNECTION_ERRORS);
  const [shop, admin] = [await market.shop(), await market.admin()];
  await shop.owner.call(api.updateShop, { serviceRadiusKm: 20 });
  const office = await openOffice();

  await office.goto('/office/#/suppliers/create');
  await office.getByLabel('Business name').fill('Tiwn Springs');
  await office.getByLabel("Owner's mobile number").fill(newPhone());
  await office.getByLabel('Latitude').fill('28.63');
  await office.getByLabel('Longitude').fill('77.21');
  await loseNextReply(office, adminApi.createSupplier);
  await button(office, 'Create and invite the owner').click();
  await expect(office.getByText('This may have been done')).toBeVisible();
  await office.getByLabel('Business name').fill('Twin Springs');
  await button(office, 'Create and invite the owner').click();
  await expect(button(office, 'Invite an owner')).toBeVisible();
  expect((await admin.call(adminApi.listSuppliers, { q: 'springs' })).items).toMatchObject([
    { name: 'Twin Springs' },
  ]);

  const dialog = office.getByRole('dialog');
  const ask = async (action: string) => {
    await button(office, action).click();
    await dialog.getByLabel('Reason').fill('Because');
    return dialog.getByRole('button', { name: action });
  };
  await office.goto(`/office/#/suppliers/${shop.id}/show`);
  const refuse = await ask('Refuse the changes');
  await shop.owner.call(api.updateShop, { serviceRadiusKm: 6 });
  await refuse.click();
  await expect(dialog).toContainText('edits since you opened its file');
  await button(office, 'Cancel').click();

  const suspend = await ask('Suspend');
  await loseNextReply(office, adminApi.suspendSupplier);
  await suspend.dblclick();
  await expect(dialog.getByRole('alert')).toBeVisible();
  await suspend.click();
  await expect(dialog).toContainText('Your earlier try may have done it');
  await button(office, 'Cancel').click();
  await expect(button(office, 'Reinstate')).toBeVisible();
});
