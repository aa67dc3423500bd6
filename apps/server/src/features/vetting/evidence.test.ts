import { addMonths, api, DAY, daysBetween, indianDay, type LabReport } from '@water/core';
import { adminApi } from '@water/core/admin';
import { expect, test } from 'vitest';
import { CONNAUGHT_PLACE, photo } from '../../../test/support/market';
import { useServer } from '../../../test/support/server';

const market = useServer();
const today = async () => indianDay(await market().advance(0));

async function applyWith(figures: Partial<LabReport>) {
  const labReport = {
    lab: 'City Lab',
    brand: 'Bisleri',
    testedOn: await today(),
    tds: 90,
    ph: 7,
    ...figures,
  };
  const shop = await market().draftShop({ labReport });
  await shop.owner.call(api.uploadDocument, { kind: 'lab_report', upload: photo });
  await shop.owner.call(api.submitShop);
  return shop;
}

test.each([
  [{ tds: 501 }, 'TDS'],
  [{ ph: 5.9 }, 'pH'],
  [{ ph: 8.6 }, 'pH'],
  [{ testedOn: '2023-05-01' }, '6 months'],
])(
  'a lab report with %o cannot be ticked, and its supplier can be approved without',
  async (figures, why) => {
    const [{ id }, admin] = [await applyWith(figures), await market().admin()];
    const refusal = await admin.refusal(adminApi.approveSupplier, { id, checks: ['lab_report'] });
    expect(refusal.message).toContain(why);
    expect((await admin.call(adminApi.approveSupplier, { id, checks: [] })).status).toBe(
      'approved',
    );
  },
);

test('a lab badge lapses after 6 months and two warnings, and the supplier stays listed', async () => {
  const testedOn = addMonths(await today(), -4);
  const { id, owner } = await applyWith({ testedOn, tds: 500, ph: 8.5 });
  await (
    await market().admin()
  ).call(adminApi.approveSupplier, { id, checks: ['licence', 'lab_report'] });
  const on = async (daysFromLast: number) => {
    await market().advance(
      (daysBetween(await today(), addMonths(testedOn, 6)) + daysFromLast) * DAY,
    );
    const [latest] = (await owner.call(api.listNotifications)).items;
    const { items } = await owner.call(api.searchSuppliers, CONNAUGHT_PLACE);
    return [latest.kind, items.find((card) => card.id === id)?.checks];
  };
  const both = ['licence', 'lab_report'];
  expect(await on(-31)).toEqual(['supplier_approved', both]);
  expect(await on(-30)).toEqual(['lab_badge_ends_in_30_days', both]);
  expect(await on(0)).toEqual(['lab_badge_ends_in_7_days', both]);
  expect(await on(1)).toEqual(['lab_badge_lapsed', ['licence']]);
});

test('a licence comes up for a new check after a year, and keeps its badge meanwhile', async () => {
  const [{ id }, admin] = [await market().shop(), await market().admin()];
  const isQueued = async () =>
    (await admin.call(adminApi.listLicenceChecks)).items.some((row) => row.id === id);
  for (let step = 0; step < 5; step++) {
    await market().advance(73 * DAY);
    expect(await isQueued()).toBe(false);
  }
  await market().advance(2 * DAY);
  expect(await isQueued()).toBe(true);
  expect((await admin.call(api.getSupplier, { id })).checks).toEqual(['licence']);
  expect((await admin.call(adminApi.getAttention)).licenceChecks).toBeGreaterThan(0);
  const { checkDates } = await admin.call(adminApi.confirmLicence, { id });
  expect(indianDay(new Date(checkDates[0].checkedAt))).toBe(await today());
  expect(await isQueued()).toBe(false);
});
