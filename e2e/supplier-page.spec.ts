import { api, everyDay } from '@water/core';
import { trustedShop } from './screens/table/cast';
import { expect, expectAccessible, test } from './support';
import { cardOf } from './support/home';
import { shown } from './support/screen';

test('a supplier’s page has its name, its checks by the products, one time, and folded days', async ({
  market,
  openApp,
}) => {
  const shop = await trustedShop(market);
  const allDay = everyDay({ open: '00:00', close: '00:00' });
  await shop.owner.call(api.updateShop, { hours: { ...allDay, sun: [] } });
  const phone = await openApp((await market.customer({ name: 'Dr. Anita Rao' })).person);
  await expect(phone.getByText('Namaste, Anita')).toBeVisible();
  const minutes = /^\d+ min$/;
  const onCard = await cardOf(phone, shop.name).getByText(minutes).textContent();
  await cardOf(phone, shop.name).click();

  await expect(phone.getByRole('heading', { name: shop.name, level: 1 })).toBeVisible();
  await expect(shown(phone, 'trust')).toBeInViewport({ ratio: 1 });
  await expect(shown(phone, 'trust')).toContainText(/FSSAI licence.*Lab report.*TDS \d+/);
  await expect(phone.getByTestId('product').first()).toBeInViewport({ ratio: 1 });
  await expect(shown(phone, 'hours')).toHaveText('Monday – SaturdayOpen 24 hoursSundayClosed');
  await expectAccessible(phone);
  await shown(phone, 'trust').click();
  await expect(phone.getByTestId('checks').getByText(/^Checked on/)).toHaveCount(4);
  await expect(phone.getByText(minutes).filter({ visible: true })).toHaveText([onCard ?? '']);
});
