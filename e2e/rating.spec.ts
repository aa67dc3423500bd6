import { api } from '@water/core';
import { CONNECTION_ERRORS, expect, test } from './support';
import { button, field, row, shown, tapTwice } from './support/screen';
import { loseNextReply } from './support/signal';

test('the notice of a reply leads to it, and changed stars are not lost on Back', async ({
  market,
  openApp,
}) => {
  const [shop, customer] = [await market.shop(), await market.customer()];
  const { id } = await market.order(customer, shop, 'delivered');
  const rating = await customer.person.call(api.rateOrder, { id, stars: 5, text: 'Loved it' });
  await shop.owner.call(api.replyToReview, { id: rating.id, text: 'Glad you loved it' });
  const phone = await openApp(customer.person, { path: '/inbox' });
  await row(phone, /replied/).click();
  await expect(phone.getByText('Glad you loved it')).toBeInViewport();

  await row(phone, /^Your rating/).click();
  await phone.getByRole('radio', { name: '1 star' }).click();
  await button(phone, 'Back').click();
  await button(phone, 'Keep editing').click();
  await tapTwice(button(phone, 'Save'));
  await button(phone, 'Not now').click();
  await expect(row(phone, /^Your rating 1/)).toBeVisible();
  await expect(phone.getByText('Glad you loved it')).toHaveCount(0);
});

test('a rating survives a lost reply, and shows on a second device', async ({
  market,
  openApp,
  guard,
}) => {
  guard.allow(CONNECTION_ERRORS);
  const [shop, customer] = [await market.shop(), await market.customer()];
  const { id } = await market.order(customer, shop, 'delivered');
  const path = `/order/${id}/rate`;
  const phone = await openApp(customer.person, { path });
  const tablet = await openApp(customer.person, { path });
  await phone.getByRole('radio', { name: '4 stars' }).click();
  await tablet.getByRole('radio', { name: '3 stars' }).click();
  await field(phone, 'Review').fill('On time');
  await loseNextReply(phone, { ...api.rateOrder, path: `/orders/${id}/rating` });
  await button(phone, 'Send rating').click();
  await expect(button(phone, 'Save')).toBeVisible();

  await expect(field(tablet, 'Review')).toHaveValue('On time');
  await button(tablet, 'Save').click();
  await expect(shown(tablet, 'toast')).toContainText('Thank you');
  const { items } = await customer.person.call(api.listReviews, { id: shop.id });
  expect(items).toMatchObject([{ stars: 3, text: 'On time' }]);
});
