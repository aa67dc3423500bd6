import { withRequestedChanges, withWrongCodes, arrangeCast } from './screens/table/cast';
import { expect, expectAccessible, test } from './support';

test('the back office’s other pages and its dialogs are accessible', async ({
  market,
  openOffice,
}) => {
  const cast = await arrangeCast(market);
  await withWrongCodes(cast, 5);
  await withRequestedChanges(cast.shop);
  const office = await openOffice();
  const pages = {
    'suppliers/create': 'Owner',
    orders: cast.shop.name,
    locks: cast.shop.driver.user.name,
    coupons: 'Create',
    admins: 'Invite an admin',
    [`suppliers/${cast.shop.id}/show`]: 'Requested changes',
  };
  for (const [link, shows] of Object.entries(pages)) {
    await test.step(link, async () => {
      await office.goto(`/office/#/${link}`);
      await expect(office.getByRole('main').getByText(shows).first()).toBeVisible();
      await expectAccessible(office);
    });
  }
  await office.getByRole('button', { name: 'Approve the changes' }).click();
  await expect(office.getByRole('dialog')).toBeVisible();
  await expectAccessible(office);
});
