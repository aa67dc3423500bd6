import { api } from '@water/core';
import { adminApi } from '@water/core/admin';
import { CONNAUGHT_PLACE, expect, test } from './support';
import { addCans, placeButton } from './support/customer';
import { cardOf, expectListed, kmNorth } from './support/home';
import { button, shown, tab } from './support/screen';

test('a slow reply never shows the old door’s prices under the new one', async ({
  market,
  openApp,
}) => {
  await market.shop();
  const { person } = await market.customer();
  const office = { label: 'Office', line: '3 Janpath', floor: 5, hasLift: false };
  await person.call(api.createAddress, { ...office, ...CONNAUGHT_PLACE });
  const phone = await openApp(person);
  await expect(phone.getByTestId('can-total')).toHaveText('₹45');
  let answer = () => {};
  const answered = new Promise<void>((resolve) => (answer = resolve));
  await phone.route('**/suppliers?*', (route) => answered.then(() => route.fallback()));
  await button(phone, /^Delivering to/).click();
  await phone.getByRole('radio', { name: /^Office/ }).click();
  await expect(button(phone, /^Delivering to: Office/)).toBeVisible();
  await expectListed(phone, []);
  answer();
  await expect(phone.getByTestId('can-total')).toHaveText('₹85');
});

test('offline, the map shows nobody for a search that was not answered', async ({
  market,
  openWithSignal,
}) => {
  const shop = await market.shop();
  const [phone, signal] = await openWithSignal((await market.customer()).person);
  await button(phone, 'Show map').click();
  await expectListed(phone, [shop.name]);
  await signal.lose();
  await phone.getByRole('searchbox').fill('Kinley');
  await expect(button(phone, 'Try again')).toBeVisible();
  await expectListed(phone, []);
});

test('what the cart or a supplier’s page learns, Home and the reviews show', async ({
  market,
  openApp,
}) => {
  const shop = await market.shop();
  const neighbour = await market.customer();
  const rate = async (text: string) => {
    const { id } = await market.order(neighbour, shop, 'delivered');
    await neighbour.person.call(api.rateOrder, { id, stars: 4, text });
  };
  await rate('First');
  const phone = await openApp((await market.customer()).person);
  const card = cardOf(phone, shop.name);
  await card.click();
  await expect(phone.getByTestId('review')).toHaveCount(1);
  await button(phone, 'Back').click();
  await rate('Second');
  await card.click();
  await expect(phone.getByTestId('review')).toHaveCount(2);
  await addCans(phone, 1);

  await shop.owner.call(api.updateShop, { isOpen: false });
  await placeButton(phone).click();
  await button(phone, 'Find another supplier').click();
  await expect(card).toContainText('Closed');
  await expect(card).toContainText('2 ratings');

  await (await market.admin()).call(adminApi.suspendSupplier, { id: shop.id, reason: 'Papers' });
  await tab(phone, 'Cart').click();
  await expect(shown(phone, 'checkout-problem')).toContainText('not taking orders');
  await tab(phone, 'Home').click();
  await expectListed(phone, []);
});

test('a rejected order offers other suppliers, and no Reorder', async ({ market, openApp }) => {
  const shop = await market.shop();
  await market.shop({ name: 'Ganga Jal', ...kmNorth(2) });
  const customer = await market.customer();
  const { id } = await market.order(customer, shop);
  await shop.owner.call(api.rejectOrder, { id, reason: 'No driver today' });
  const phone = await openApp(customer.person, { path: `/order/${id}` });
  await expectListed(phone, ['Ganga Jal']);
  await expect(button(phone, 'Reorder')).toHaveCount(0);
  await button(phone, 'Other suppliers').click();
  await phone.waitForURL('**/home');
  await tab(phone, 'Orders').click();
  await expect(phone.getByTestId('order-card')).toContainText('Other suppliers');
});
