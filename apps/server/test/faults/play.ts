import { randomUUID } from 'node:crypto';
import { api, type Endpoint, type Input, type OrderStatus, type Reply } from '@water/core';
import { expect } from 'vitest';
import { FIXED_SMS_CODE } from '../../src/modes/trial-config';
import { Person } from '../support/client';
import { newPhone, type TestCustomer, type TestShop } from '../support/market';
import type { Fleet } from './fleet';

const endings = [
  'delivered',
  'delivered',
  'cancelled',
  'delivered',
  'rejected',
  'delivered',
  'failed',
] as const;

/** Takes one order to its end. Returns what the servers acknowledged. */
export async function playOrder(
  fleet: Fleet,
  serial: number,
  { person, address }: TestCustomer,
  shop: TestShop,
): Promise<[string, OrderStatus]> {
  const must = async <E extends Endpoint>(
    caller: Person,
    endpoint: E,
    input: Input<E>,
  ): Promise<Reply<E>> => {
    const outcome = await fleet.insist(caller, endpoint, input);
    if (!outcome.ok) throw new Error(`${endpoint.path}: ${JSON.stringify(outcome.refused)}`);
    return outcome.reply;
  };
  // If the reply to a move was lost, the resend finds the order already moved.
  const move = async <E extends Endpoint>(caller: Person, endpoint: E, input: Input<E>) => {
    const outcome = await fleet.insist(caller, endpoint, input);
    if (!outcome.ok) expect(outcome.refused.code).toBe('invalid_state');
  };

  const basket = {
    supplierId: shop.id,
    addressId: address.id,
    items: [{ productId: shop.product.id, qty: 1 + (serial % 3) }],
    couponCode: serial % 2 ? 'FAULT' : null,
    emptiesReturned: serial % 4,
  };
  const { totalPaise } = await must(person, api.quoteOrder, basket);
  const { id, deliveryCode } = await must(person, api.placeOrder, {
    ...basket,
    paymentMethod: 'cash',
    expectedTotalPaise: totalPaise,
    retryKey: randomUUID(),
  });
  const ending = endings[serial % endings.length];
  if (ending === 'cancelled') await move(person, api.cancelOrder, { id });
  else if (ending === 'rejected') await move(shop.owner, api.rejectOrder, { id, reason: 'No van' });
  else {
    await move(shop.owner, api.acceptOrder, { id });
    await move(shop.owner, api.assignDriver, { id, driverId: shop.driver.id });
    await move(shop.driver, api.startDelivery, { id });
    if (ending === 'failed')
      await move(shop.owner, api.failOrder, {
        id,
        reason: 'Nobody home',
        goodsReturned: serial % 4 < 2,
      });
    else {
      await must(shop.driver, api.enterCode, { id, code: deliveryCode!, entryId: randomUUID() });
      await must(shop.driver, api.collectCash, { id, entryId: randomUUID() });
      const handover = { driverId: shop.driver.id, amountPaise: 10_00, entryId: randomUUID() };
      // A driver who has just paid deposits back may hold too little.
      const handed = await fleet.insist(shop.owner, api.recordHandover, handover);
      if (!handed.ok) expect(handed.refused.cause).toBe('more_cash_than_held');
      await must(person, api.rateOrder, { id, stars: 1 + (serial % 5) });
    }
  }
  return [id, ending];
}

/** Signs a new customer up next door. A lost reply spends the SMS code, so it may take another number. */
export async function playSignUp(fleet: Fleet, neighbour: TestCustomer): Promise<TestCustomer> {
  const phone = newPhone();
  await fleet.insist(neighbour.person, api.requestSmsCode, { phone });
  const entry = { phone, code: FIXED_SMS_CODE };
  const verified = await fleet.insist(neighbour.person, api.verifySmsCode, entry);
  if (!verified.ok) {
    expect(verified.refused.code).toBe('sms_code_expired');
    return playSignUp(fleet, neighbour);
  }
  const person = new Person(neighbour.person.url, verified.reply, verified.reply.user);
  await fleet.insist(person, api.updateMe, { name: 'Asha Verma' });
  const { label, line, lat, lon, floor, hasLift } = neighbour.address;
  const saved = await fleet.insist(person, api.createAddress, {
    label,
    line,
    lat,
    lon,
    floor,
    hasLift,
  });
  if (!saved.ok) throw new Error(JSON.stringify(saved.refused));
  return { person, address: saved.reply };
}
