import { randomUUID } from 'node:crypto';
import { api, dayAfter, indianDay, type Input, type Schedule } from '@water/core';
import type { Market, TestCustomer, TestShop } from './market';

export const MORNING = { open: '07:00', close: '09:00' };
export const EVENING = { open: '17:00', close: '19:00' };
export const withWindows = { deliveryWindows: [MORNING, EVENING] };

type Fields = Partial<Input<typeof api.requestSchedule>>;

export const todayIn = async (market: Market) => indianDay(await market.advance(0));

/** Moves the clock on to a time in India. */
export async function goTo(market: Market, day: string, time: string) {
  const now = await market.advance(0);
  return market.advance(Date.parse(`${day}T${time}+05:30`) - now.getTime());
}

/** Two cans every morning from the day after tomorrow, at the quoted total. */
export async function scheduleRequest(
  market: Market,
  { person, address }: TestCustomer,
  shop: TestShop,
  fields: Fields = {},
): Promise<Input<typeof api.requestSchedule>> {
  const items = fields.items ?? [{ productId: shop.product.id, qty: 2 }];
  const basket = { supplierId: shop.id, addressId: address.id, items };
  return {
    ...basket,
    window: MORNING,
    firstDay: fields.firstDay ?? dayAfter(await todayIn(market), 2),
    everyDays: 1,
    retryKey: randomUUID(),
    expectedTotalPaise: (await person.call(api.quoteSchedule, basket)).totalPaise,
    ...fields,
  };
}

/** The shop must offer the window. */
export async function requested(...given: Parameters<typeof scheduleRequest>): Promise<Schedule> {
  return given[1].person.call(api.requestSchedule, await scheduleRequest(...given));
}

export async function running(...given: Parameters<typeof scheduleRequest>): Promise<Schedule> {
  return given[2].owner.call(api.acceptSchedule, { id: (await requested(...given)).id });
}
