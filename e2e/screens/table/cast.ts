// Names and texts as long as real ones get, to find what they would break.
import { api, type Order, trackRecordRules, trustChecks, after, DAY, indianDay } from '@water/core';
import { adminApi } from '@water/core/admin';
import type { Person } from '../../../apps/server/test/support/client';
import {
  type Market,
  photo,
  type TestCustomer,
  type TestShop,
} from '../../../apps/server/test/support/market';
import { enterWrongCodes } from '../../../apps/server/test/support/orders';
import { openSocket } from '../../../apps/server/test/support/socket';

export const LONG_SHOP_NAME = 'Shri Lakshminarayan Packaged Drinking Water Suppliers & Sons';
export const LONG_REASON = 'The van broke down near the Minto Road bridge, and no other is free';

export interface Cast {
  shop: TestShop;
  customer: TestCustomer;
  /** Twelve cans and two bottles. */
  order(stage?: Parameters<Market['order']>[2], paymentMethod?: 'cash' | 'upi'): Promise<Order>;
}

export async function arrangeCast(market: Market): Promise<Cast> {
  const shop = await market.shop({
    name: LONG_SHOP_NAME,
    upiId: 'lakshminarayan.packaged.water@okhdfcbank',
    emptiesTerms: 'One empty can back for each full one, or a deposit of ₹150 a can.',
    products: [
      { brand: 'Himalayan Natural Mineral Premium', unitPricePaise: 112_50, inStock: 900 },
      { brand: 'Kinley', kind: 'bottle', sizeMl: 1000, unitPricePaise: 20_00 },
      { brand: 'Bisleri', inStock: 3 },
      { brand: 'गंगाजल', inStock: 0 },
    ],
  });
  shop.driver.user = await shop.driver.call(api.updateMe, {
    name: 'Mohammed Shahabuddin Ansari Qureshi',
  });
  const customer = await market.customer({
    name: 'Venkatalakshmi Subramaniam Raghunathan',
    label: 'Grandmother’s flat',
    line: 'Flat 1204, Tower B, Kasturba Gandhi Cooperative Group Housing Society, Barakhamba Road',
    landmark: 'Behind the Modern School playground, opposite gate 3',
    floor: 12,
  });
  const items = [12, 2].map((qty, index) => ({ productId: shop.products[index].id, qty }));
  return {
    shop,
    customer,
    order: (stage, paymentMethod = 'cash') =>
      market.order(customer, shop, stage, { items, paymentMethod }),
  };
}

export async function withWrongCodes({ shop, order }: Cast, times: number): Promise<Order> {
  const started = await order('out_for_delivery');
  await enterWrongCodes(shop.driver, started, times);
  return started;
}

/** Locked three times, which leaves no new code to ask for. */
export async function lockedForGood(cast: Cast): Promise<Order> {
  let order = await withWrongCodes(cast, 5);
  while (order.codeReissuesLeft > 0) {
    order = await cast.customer.person.call(api.reissueCode, { id: order.id });
    await enterWrongCodes(cast.shop.driver, order, 5);
  }
  return order;
}

/** Has every badge, a lab report, and orders enough for a track record. */
export async function trustedShop(market: Market): Promise<TestShop> {
  const shop = await market.draftShop({
    name: 'Aravalli Springs',
    fssaiExpiresOn: '2099-03-31',
    labReport: {
      lab: 'National Capital Water and Food Testing Laboratory',
      brand: 'Bisleri',
      testedOn: indianDay(after(await market.advance(0), -40 * DAY)),
      tds: 118,
      ph: 7.2,
    },
  });
  await shop.owner.call(api.uploadDocument, { kind: 'lab_report', upload: photo });
  await shop.owner.call(api.submitShop);
  const admin = await market.admin();
  await admin.call(adminApi.approveSupplier, { id: shop.id, checks: [...trustChecks] });
  for (let made = 0; made < trackRecordRules.minOrders; made++)
    await market.order(await market.customer(), shop, 'delivered');
  return shop;
}

export async function withReview({ shop, customer, order }: Cast, replied: boolean) {
  const delivered = await order('delivered');
  const { id } = await customer.person.call(api.rateOrder, {
    id: delivered.id,
    stars: replied ? 3 : 5,
    text: 'Sealed cans, carried up twelve floors without a fuss. समय पर आए और कैन साफ़ थे।',
  });
  if (replied) await shop.owner.call(api.replyToReview, { id, text: 'Thank you. Do order again.' });
  return delivered;
}

/** Out for delivery, with the driver on the map and a word from each party in the chat. */
export async function underWay({ shop, customer, order }: Cast): Promise<Order> {
  const started = await order('out_for_delivery');
  const orderId = started.id;
  const lines: [Person, string][] = [
    [customer.person, 'The bell is broken, so please knock, and leave the cans by the kitchen.'],
    [shop.owner, 'Noted.'],
    [shop.driver, 'दस मिनट में पहुँच रहा हूँ'],
  ];
  for (const [person, text] of lines) {
    const socket = await openSocket(person);
    await socket.send('chat:send', { orderId, text });
    if (person === shop.driver) {
      const at = new Date().toISOString();
      await socket.send('driver:ping', { orderId, lat: 28.637, lon: 77.218, at });
    }
    await socket.close();
  }
  return started;
}

export async function withRequestedChanges({ owner }: TestShop): Promise<void> {
  await owner.call(api.updateShop, { name: LONG_SHOP_NAME, serviceRadiusKm: 12.5 });
  await owner.call(api.uploadDocument, { kind: 'licence', upload: photo });
}
