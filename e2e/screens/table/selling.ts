import { api, firstOfMonth, indianDay } from '@water/core';
import { recordPayment } from '../../../apps/server/test/support/books';
import { leaveRefundOpen } from '../../../apps/server/test/support/deletion';
import { newPhone } from '../../../apps/server/test/support/market';
import type { ScreenGroup } from '../screen';
import { arrangeCast, LONG_REASON, underWay, withReview, withWrongCodes } from './cast';

// prettier-ignore
export const selling: ScreenGroup = async (market) => {
  const cast = await arrangeCast(market);
  const { shop, customer, order } = cast;
  const as = shop.owner;
  const idle = (await market.shop()).owner;
  const small = await market.shop();
  const taken = await market.order(customer, small, 'accepted');
  await market.member(as, 'driver');
  const bare = (await market.shop({ products: [] })).owner;
  await as.call(api.inviteMember, { phone: newPhone(), role: 'supplier_staff' });
  await withReview(cast, true);
  const delivered = await withReview(cast, false);
  const refunded = await leaveRefundOpen(market, customer, shop, LONG_REASON);
  await customer.person.call(api.setRefundUpiId, { id: refunded.id, upiId: 'venkatalakshmi.raghunathan@okicici' });
  const [moving, locked] = [await underWay(cast), await withWrongCodes(cast, 5)];
  const [placed, claimed] = [await order(), await order('placed', 'upi')];
  await customer.person.call(api.claimPayment, { id: claimed.id, utr: '123456789012' });
  await recordPayment(market, shop, 4_00, LONG_REASON);
  const today = indianDay(new Date());
  const pathOf = ({ id }: { id: string }) => `/shop/order/${id}`;
  return [
    { name: 'orders', as, path: '/shop/orders', shows: 'shop.groups.toDo', loads: true },
    { name: 'orders, past', as, path: '/shop/orders', steps: ({ text }) => text('shop.views.past').click(), shows: 'orders.status.rejected' },
    { name: 'orders, empty', as: idle, path: '/shop/orders', shows: 'shop.noActive' },
    { name: 'orders, nothing on sale', as: bare, path: '/shop/orders', shows: 'shop.nothingOnSale' },
    { name: 'order, to confirm payment', as, path: pathOf(claimed), steps: ({ tap }) => tap('shop.credit.button'), shows: 'shop.credit.confirm' },
    { name: 'order, new', as, path: pathOf(placed), shows: 'shop.accept', loads: true },
    { name: 'order, to reject', as, path: pathOf(placed), steps: ({ tap }) => tap('shop.reject.button'), shows: 'shop.reject.confirm' },
    { name: 'order, on its way', as, path: pathOf(moving), shows: 'shop.driver.change' },
    { name: 'order, drivers', as, path: pathOf(moving), steps: ({ tap }) => tap('shop.driver.change'), shows: 'shop.driver.current' },
    { name: 'order, no other driver', as: small.owner, path: pathOf(taken), steps: ({ tap }) => tap('shop.driver.change'), shows: 'shop.driver.noOther' },
    { name: 'order, to fail', as, path: pathOf(moving), steps: ({ tap }) => tap('shop.fail.button'), shows: 'shop.fail.goods' },
    { name: 'order, locked', as, path: pathOf(locked), shows: 'shop.attempts.outcome.locked' },
    { name: 'order, to refund', as, path: pathOf(refunded), steps: ({ tap }) => tap('shop.refund.button'), shows: 'shop.refund.confirm' },
    { name: 'order, to record cash', as, path: pathOf(delivered), steps: ({ tap }) => tap('shop.cash.button'), shows: 'shop.cash.confirm' },
    { name: 'order, money', as, path: pathOf(refunded), shows: 'shop.money.title' },
    { name: 'order, delivered', as, path: pathOf(delivered), shows: 'shop.attempts.outcome.delivered' },
    { name: 'catalogue', as, path: '/shop/catalogue', shows: 'catalogue.soldOut', loads: true },
    { name: 'catalogue, empty', as: bare, path: '/shop/catalogue', shows: 'catalogue.empty' },
    { name: 'product', as, path: `/shop/product/${shop.products[1].id}`, shows: 'catalogue.remove.button', loads: true },
    { name: 'product, blank', as, path: '/shop/product/new', steps: ({ tap }) => tap('common.save'), shows: 'catalogue.priceInvalid' },
    { name: 'business', as, path: '/shop/business', shows: 'business.team.about', loads: true },
    { name: 'books', as, path: '/shop/books', shows: 'books.statement.fees', loads: true },
    { name: 'books, invoices', as, path: `/shop/books/invoices?from=${firstOfMonth(today)}&to=${today}`, shows: 'books.invoices.title', loads: true },
    { name: 'books, payments', as, path: '/shop/books/payments', shows: 'books.payments.byYou', loads: true },
    { name: 'books, no payments', as: idle, path: '/shop/books/payments', shows: 'books.payments.none' },
    { name: 'settings', as, path: '/shop/settings', shows: 'business.hours.title', loads: true },
    { name: 'settings, a day', as, path: '/shop/settings', steps: ({ text }) => text('browse.supplier.allDay').click(), shows: 'business.hours.everyDay' },
    { name: 'team', as, path: '/shop/team', shows: 'business.team.invited', loads: true },
    { name: 'team, invite', as, path: '/shop/team', steps: ({ tap }) => tap('business.team.invite'), shows: 'business.team.send' },
    { name: 'reviews', as, path: '/shop/reviews', shows: 'business.reviews.reply', loads: true },
    { name: 'reviews, reply', as, path: '/shop/reviews', steps: ({ text }) => text('business.reviews.reply').click(), shows: 'business.reviews.post' },
    { name: 'reviews, empty', as: idle, path: '/shop/reviews', shows: 'browse.reviews.none' },
    { name: 'profile', as, path: '/shop/profile', shows: 'account.yourData' },
  ];
};
