import { api } from '@water/core';
import { NOIDA } from '../apps/server/test/support/market';
import { atOnce } from '../apps/server/test/support/orders';
import { expect, expectAccessible, test } from './support';

test('the dashboard charts a week with its figures, maps unmet searches, and suppliers sort', async ({
  market,
  openOffice,
}) => {
  const [busy, customer] = [await market.shop({ name: 'Busy Water' }), await market.customer()];
  await market.shop({ name: 'Idle Water' });
  await market.order(customer, busy, 'delivered');
  await atOnce(5, () => customer.person.call(api.searchSuppliers, NOIDA));
  await market.advance(0);
  const office = await openOffice();
  for (const [name, figure] of [
    ['Sales', '₹45'],
    ['Where suppliers deliver', '5'],
  ]) {
    const panel = office.getByRole('region', { name });
    await panel.getByText('Show the figures').click();
    await expect(panel.getByRole('cell').last()).toHaveText(figure);
  }
  await expectAccessible(office);

  await office.getByRole('menuitem', { name: 'Suppliers' }).click();
  const top = office.getByRole('row').nth(1);
  await expect(top).toContainText('Idle Water');
  await office.getByText('Orders, 90 days').click();
  await expect(top).toContainText('Busy Water');
  await expect(office.getByRole('link', { name: 'Create a supplier' })).toBeInViewport({
    ratio: 1,
  });
});
