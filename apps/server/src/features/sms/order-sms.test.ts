import { api, DAY, MINUTE, SECOND } from '@water/core';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { newPhone } from '../../../test/support/market';
import { engines, useServer } from '../../../test/support/server';
import { trialConfig } from '../../modes/trial-config';
import type { SmsTemplateName } from '../../platform/sms-gateway';
import { queueOrderSms } from './order-sms';

const rateLimits = { ...trialConfig('standin').rateLimits, orderSmsPerDay: 4 };

describe.each(engines)('order SMS on %s', (engine) => {
  const market = useServer({ engine, config: { rateLimits } });
  const newDay = async () => market().advance(DAY - (+(await market().advance(0)) % DAY));
  const tell = (phone: string, order: number, template: SmsTemplateName = 'order_placed') =>
    market().services.transact((tx) =>
      queueOrderSms(tx, {
        phone,
        template,
        language: 'en',
        values: { order: String(order) },
        validMinutes: 15,
      }),
    );
  const sentTo = (phone: string) => market().sms.sent.filter((sms) => sms.phone === phone);

  test('a recipient gets one in 2 minutes, which sums up what waits', async () => {
    await newDay();
    const phone = newPhone();
    await tell(phone, 1);
    await market().advance(0);
    for (const order of [2, 3, 4, 5, 5]) await tell(phone, order);
    await market().advance(MINUTE);
    expect(sentTo(phone)).toMatchObject([{ template: 'order_placed', values: { order: '1' } }]);

    await market().advance(MINUTE);
    await tell(phone, 6);
    await tell(phone, 6, 'order_cancelled');
    await market().advance(2 * MINUTE);
    expect(sentTo(phone).slice(1)).toMatchObject([
      { template: 'orders_summary', values: { count: '4', order: '5' } },
      { template: 'order_cancelled', values: { order: '6' } },
    ]);
    await market().advance(2 * MINUTE);
    expect(JSON.stringify(await market().dump())).not.toContain(phone);
  });

  test('an outage ends in one message, without the stale news, and uses up nothing', async () => {
    const quiet = vi.spyOn(console, 'error').mockImplementation(() => undefined);
    onTestFinished(() => quiet.mockRestore());
    await newDay();
    const phone = newPhone();
    market().sms.down = true;
    for (const order of [1, 2, 3]) {
      await tell(phone, order);
      await market().advance(4 * MINUTE);
    }
    await market().advance(3 * MINUTE);
    market().sms.down = false;
    await market().advance(3 * MINUTE);
    expect(sentTo(phone)).toMatchObject([{ values: { count: '2', order: '3' } }]);
    expect((await market().visitor.call(api.getHealth)).smsToday.orders.sent).toBe(1);
  });

  test("none goes past the day's allowance, whose use shows in health", async () => {
    await newDay();
    const phones = Array.from({ length: 6 }, newPhone);
    for (const phone of phones) {
      await tell(phone, 1);
      await market().advance(SECOND);
    }
    expect(phones.map((phone) => sentTo(phone).length)).toEqual([1, 1, 1, 1, 0, 0]);
    const { smsToday } = await market().visitor.call(api.getHealth);
    expect(smsToday.orders).toEqual({ sent: 4, allowance: 4 });
  });
});
