import { api } from '@water/core';
import { adminApi } from '@water/core/admin';
import { leaveRefundOpen } from '../../../apps/server/test/support/deletion';
import { entryFor, newCoupon } from '../../../apps/server/test/support/orders';
import type { Finder, ScreenGroup } from '../screen';
import {
  arrangeCast,
  lockedForGood,
  LONG_REASON,
  underWay,
  withReview,
  withWrongCodes,
} from './cast';
import { tapUnanswered } from './steps';

// prettier-ignore
export const ordering: ScreenGroup = async (market) => {
  const cast = await arrangeCast(market);
  const { shop, customer, order } = cast;
  const as = customer.person;
  const newcomer = await market.person();
  await newCoupon(market, { code: 'SUMMERSPECIAL', kind: 'percent', value: 10, minOrderPaise: 30_00, isPublic: true });
  const refunded = await leaveRefundOpen(market, customer, shop, LONG_REASON);
  const cancelled = await order('placed', 'upi');
  await as.call(api.cancelOrder, { id: cancelled.id });
  const refused = await order();
  await shop.owner.call(api.rejectOrder, { id: refused.id, reason: 'No driver today' });
  await market.shop({ name: 'Ganga Jal' });
  const rated = await withReview(cast, true);
  const [accepted, moving] = [await order('accepted'), await underWay(cast)];
  const [wrong, locked] = [await withWrongCodes(cast, 2), await withWrongCodes(cast, 5)];
  const [renewed, spent] = [await withWrongCodes(cast, 5), await lockedForGood(cast)];
  await as.call(api.reissueCode, { id: renewed.id });
  const [placed, unpaid, claimed] = [await order(), await order('placed', 'upi'), await order('placed', 'upi')];
  await as.call(api.claimPayment, { id: claimed.id, utr: '123456789012' });
  // A customer has at most 10 orders open.
  const absent = await market.customer();
  const [missed, far] = [await market.order(absent, shop, 'out_for_delivery'), await order('out_for_delivery')];
  await shop.driver.call(api.cannotDeliver, { id: missed.id, reason: 'Nobody is at home' });
  await shop.driver.call(api.enterCode, { ...entryFor(far), position: { lat: 28.5, lon: 77.1 } });
  const delivered = await order('delivered', 'upi');
  await shop.owner.call(api.updateProduct, { id: shop.products[1].id, active: false });
  const supplier = `/supplier/${shop.id}`;
  const fillCart = async ({ tap }: Finder) => {
    await tap('browse.supplier.addSpoken');
    await tap('browse.supplier.toCart');
  };
  const useCoupon = async (finder: Finder) => {
    await fillCart(finder);
    await finder.tap('checkout.coupon.useSpoken');
  };
  const placeAtNewPrice = async (finder: Finder) => {
    await fillCart(finder);
    await finder.text('checkout.cart.placeFor').waitFor();
    const admin = await market.admin();
    const { platformFeePaise } = await admin.call(adminApi.getSettings);
    await admin.call(adminApi.updateSettings, { platformFeePaise: platformFeePaise + 1_00 });
    await finder.tap('checkout.cart.placeFor');
  };
  const placeUnanswered = (finder: Finder) => fillCart(finder).then(() => tapUnanswered(finder, 'checkout.cart.placeFor', api.placeOrder));
  const changeAddress = (finder: Finder) => fillCart(finder).then(() => finder.page.getByTestId('deliver-to').filter({ visible: true }).click());
  return [
    { name: 'cart, empty', as, path: '/cart', shows: 'checkout.cart.emptyTitle' },
    { name: 'cart', as, path: supplier, steps: fillCart, shows: 'checkout.cart.placeFor', loads: true },
    { name: 'cart, coupon', as, path: supplier, steps: useCoupon, shows: 'checkout.coupon.saved' },
    { name: 'cart, no address', as: newcomer, path: supplier, steps: fillCart, shows: 'checkout.address.none' },
    { name: 'cart, addresses', as, path: supplier, steps: changeAddress, shows: 'checkout.address.another' },
    { name: 'cart, new price', as, path: supplier, steps: placeAtNewPrice, shows: 'checkout.priceChange.title' },
    { name: 'cart, no answer', as, path: supplier, steps: placeUnanswered, shows: 'checkout.unanswered.title' },
    { name: 'cart, reordered', as, path: '/history', steps: ({ tap }) => tap('checkout.reorder.action'), shows: 'checkout.reorder.changed' },
    { name: 'home, open order', as, path: '/home', shows: 'checkout.order.seeWithCode' },
    { name: 'history', as, path: '/history', shows: 'checkout.reorder.action', loads: true },
    { name: 'history, empty', as: newcomer, path: '/history', shows: 'checkout.history.emptyTitle' },
    { name: 'order, unpaid', as, path: `/order/${unpaid.id}`, shows: 'checkout.order.headline.unpaid' },
    { name: 'pay', as, path: `/order/${unpaid.id}/pay`, shows: 'checkout.pay.openApp', loads: true },
    { name: 'pay, claim', as, path: `/order/${unpaid.id}/pay`, steps: ({ tap }) => tap('checkout.pay.claim'), shows: 'checkout.claim.send' },
    { name: 'pay, confirmed', as, path: `/order/${delivered.id}/pay`, shows: 'checkout.pay.settled.upi' },
    { name: 'order, UPI pending', as, path: `/order/${claimed.id}`, shows: 'checkout.payment.claimed.title' },
    { name: 'order, placed', as, path: `/order/${placed.id}`, shows: 'checkout.order.headline.placed' },
    { name: 'order, accepted', as, path: `/order/${accepted.id}`, shows: 'checkout.order.headline.accepted' },
    { name: 'order, on its way', as, path: `/order/${moving.id}`, shows: 'checkout.order.headline.out_for_delivery', loads: true },
    { name: 'someone else', as, path: `/order/${moving.id}/someone-else`, shows: 'door.sendMessage', loads: true },
    { name: 'order, nobody home', as: absent.person, path: `/order/${missed.id}`, shows: 'checkout.order.headline.setback' },
    { name: 'order, code typed far away', as, path: `/order/${far.id}`, shows: 'door.didItCome' },
    { name: 'order, wrong codes', as, path: `/order/${wrong.id}`, shows: 'checkout.code.wrong_other' },
    { name: 'order, locked', as, path: `/order/${locked.id}`, shows: 'checkout.code.renew' },
    { name: 'order, new code', as, path: `/order/${renewed.id}`, shows: 'checkout.code.renewed' },
    { name: 'order, locked for good', as, path: `/order/${spent.id}`, shows: 'checkout.code.lockedForGood' },
    { name: 'order, cancelled', as, path: `/order/${cancelled.id}`, shows: 'checkout.payment.missed.title' },
    { name: 'order, delivered', as, path: `/order/${rated.id}`, shows: 'checkout.order.headline.delivered' },
    { name: 'order, refund due', as, path: `/order/${refunded.id}`, shows: 'checkout.refund.due.message' },
    { name: 'order, turned down', as, path: `/order/${refused.id}`, shows: 'checkout.reorder.openNow' },
    { name: 'order, gone', as, path: `/order/${as.id}`, shows: 'common.notFound' },
    { name: 'rate', as, path: `/order/${delivered.id}/rate`, shows: 'checkout.rate.send', loads: true },
    { name: 'invoice', as, path: `/invoice/${delivered.id}`, shows: 'checkout.invoice.soldThrough', loads: true },
  ];
};
