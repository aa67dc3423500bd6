import { api, type Deletion } from '@water/core';
import { adminApi } from '@water/core/admin';
import { FIXED_SMS_CODE } from '../../src/modes/trial-config';
import type { Person } from './client';
import type { Market, TestCustomer, TestShop } from './market';

export async function requestDeletion(person: Person): Promise<Deletion> {
  await person.call(api.requestSmsCode, { phone: person.phone, purpose: 'deletion' });
  return person.call(api.requestDeletion, { code: FIXED_SMS_CODE });
}

/** The person asks, an admin erases at once, and the last SMS goes out. */
export async function eraseAtOnce(market: Market, person: Person) {
  const { id } = await requestDeletion(person);
  const record = await (await market.admin()).call(adminApi.eraseNow, { id });
  await market.advance(1);
  return record;
}

/** Each `table.column` that holds one of the texts, whatever its case, with the text found. */
export async function tracesOf(market: Market, texts: string[]): Promise<string[]> {
  const cells = Object.entries(await market.dump()).flatMap(([table, rows]) =>
    rows.flatMap((row) =>
      Object.entries(row).map(
        ([column, value]) => [`${table}.${column}`, JSON.stringify(value).toLowerCase()] as const,
      ),
    ),
  );
  const hits = texts.flatMap((text) =>
    cells.filter(([, value]) => value.includes(text.toLowerCase())).map(([at]) => `${at}: ${text}`),
  );
  return [...new Set(hits)];
}

/** Pays for an order that the supplier then rejects, which leaves a refund due. */
export async function leaveRefundOpen(
  market: Market,
  customer: TestCustomer,
  shop: TestShop,
  reason = 'No cans left',
) {
  const { id } = await market.order(customer, shop, 'placed', { paymentMethod: 'upi' });
  await shop.owner.call(api.confirmPayment, { id });
  return shop.owner.call(api.rejectOrder, { id, reason });
}
