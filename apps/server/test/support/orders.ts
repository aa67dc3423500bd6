import { randomUUID } from 'node:crypto';
import { api, DAY, type Endpoint, type Input, type Order } from '@water/core';
import { adminApi } from '@water/core/admin';
import type { Attempt, Person } from './client';
import type { Market, TestShop } from './market';

export function wrongCode({ deliveryCode }: Pick<Order, 'deliveryCode'>): string {
  return deliveryCode === '1111' ? '2222' : '1111';
}

/** A new entry of the order's own code, or of `code`. */
export function entryFor(order: Order, code = order.deliveryCode as string) {
  return { id: order.id, code, entryId: randomUUID() };
}

export const wrongEntryFor = (order: Order) => entryFor(order, wrongCode(order));

/** Returns each refusal. */
export async function enterWrongCodes(driver: Person, order: Order, times: number) {
  const refusals = [];
  for (let made = 0; made < times; made++)
    refusals.push(await driver.refusal(api.enterCode, wrongEntryFor(order)));
  return refusals;
}

/** The kinds of the person's notifications about an order, oldest first. */
export async function noticesOf(person: Person, { id }: Pick<Order, 'id'>) {
  const { items } = await person.call(api.listNotifications, { limit: 100 });
  return items.flatMap(({ orderId, kind }) => (orderId === id ? [kind] : [])).reverse();
}

export async function stockOf({ owner, product }: TestShop, { id } = product) {
  return (await owner.call(api.getProduct, { id })).inStock;
}

/** ₹10 off, once for each customer, valid for a month, unless told otherwise. Returns its code. */
export async function newCoupon(
  market: Market,
  fields: Partial<Input<typeof adminApi.createCoupon>> = {},
) {
  const now = (await market.advance(0)).getTime();
  const admin = await market.admin();
  const coupon = await admin.call(adminApi.createCoupon, {
    code: `SAVE${randomUUID().slice(0, 8)}`,
    kind: 'flat',
    value: 10_00,
    maxDiscountPaise: 10_00,
    validFrom: new Date(now - DAY).toISOString(),
    validTo: new Date(now + 30 * DAY).toISOString(),
    perUserLimit: 1,
    ...fields,
  });
  return coupon.code;
}

/** How many attempts succeeded (`ok`), and how many got each refusal. */
export function tally(attempts: Attempt<Endpoint>[]) {
  const counts: Record<string, number> = {};
  for (const attempt of attempts) {
    const outcome = attempt.ok ? 'ok' : attempt.refused.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

export function atOnce<Result>(times: number, start: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: times }, (_, index) => start(index)));
}
