import { api, MINUTE, SECOND } from '@water/core';
import { adminApi } from '@water/core/admin';
import { describe, expect, it } from 'vitest';
import type { MovableClock } from '../../platform/clock';
import { noticesOf } from '../../../test/support/orders';
import { engines, useServer } from '../../../test/support/server';

describe.each(engines)('payments on %s', (engine) => {
  const market = useServer({ engine });
  const reason = 'Checked with both';

  async function orderAt(
    stage: Parameters<ReturnType<typeof market>['order']>[2],
    paymentMethod: 'upi' | 'cash' = 'upi',
  ) {
    const [shop, customer] = [await market().shop(), await market().customer()];
    const order = await market().order(customer, shop, stage, { paymentMethod });
    const { id } = order;
    const read = () => customer.person.call(api.getOrder, { id });
    const moneyList = async () => (await shop.owner.call(api.listOrders, { view: 'money' })).items;
    return { ...shop, shop, customer, person: customer.person, order, id, read, moneyList };
  }

  it('treats "I have paid" as a claim: one alert, nothing paid, and the 10 minutes run on', async () => {
    const { owner, person, order, id, read, moneyList } = await orderAt('placed');
    expect(order.payeeUpiId).toBe('yamuna@upi');
    await person.call(api.claimPayment, { id });
    const claimed = await person.call(api.claimPayment, { id, utr: '१२३४ ५६७८ ९०१२' });
    expect(claimed).toMatchObject({ paymentStatus: 'pending', upiRef: '123456789012' });
    expect(await noticesOf(owner, order)).toEqual(['order_placed', 'payment_claimed']);
    expect(await owner.refusal(api.acceptOrder, { id })).toMatchObject({
      code: 'invalid_state',
      cause: 'payment_pending',
    });
    expect((await person.refusal(api.confirmPayment, { id })).status).toBe(403);

    await market().advance(10 * MINUTE - 30 * SECOND);
    expect((await read()).status).toBe('placed');
    await market().advance(30 * SECOND);
    expect(await read()).toMatchObject({
      status: 'cancelled',
      paymentStatus: 'failed',
      refund: null,
    });
    expect(await noticesOf(person, order)).toEqual(['order_cancelled_unpaid']);
    expect(await moneyList()).toMatchObject([{ id }]);
  });

  it('gives a confirmed order the full 15 minutes, and refunds it if it then expires', async () => {
    const { owner, id, read } = await orderAt('placed');
    await owner.call(api.confirmPayment, { id });
    await market().advance(14 * MINUTE);
    expect(await read()).toMatchObject({ status: 'placed', paymentStatus: 'paid' });
    await market().advance(MINUTE);
    expect(await read()).toMatchObject({ status: 'expired', refund: { status: 'due' } });
  });

  it('makes one refund of a late confirmation, also before the sweep has run', async () => {
    const { owner, person, order, id } = await orderAt('placed');
    (market().services.clock as MovableClock).advance(10 * MINUTE);
    await owner.call(api.confirmPayment, { id });
    expect(await owner.call(api.confirmPayment, { id })).toMatchObject({
      status: 'cancelled',
      paymentStatus: 'paid',
      refund: { status: 'due', amountPaise: 45_00 },
    });
    expect((await noticesOf(person, order)).join()).toBe(
      'order_cancelled_unpaid,payment_confirmed,refund_due',
    );
  });

  it('refuses a UTR that has paid for an order, but not one that was only claimed', async () => {
    const [first, second] = [await orderAt('placed'), await orderAt('placed')];
    const utr = '900000000001';
    await second.person.call(api.claimPayment, { id: second.id, utr });
    await first.owner.call(api.confirmPayment, { id: first.id, utr });
    const { id, owner, person } = second;
    expect((await person.refusal(api.claimPayment, { id, utr })).code).toBe('utr_used');
    expect((await owner.refusal(api.confirmPayment, { id })).code).toBe('utr_used');
    const paid = await owner.call(api.confirmPayment, { id, utr: '900000000002' });
    expect(paid).toMatchObject({ paymentStatus: 'paid', upiRef: '900000000002' });
  });

  it('takes the refund of a paid, rejected order from due to sent to received', async () => {
    const { owner, person, order, id, moneyList } = await orderAt('placed');
    await owner.call(api.confirmPayment, { id });
    await owner.call(api.rejectOrder, { id, reason: 'No cans' });
    expect(await moneyList()).toMatchObject([{ id, refund: { status: 'due' } }]);
    expect((await owner.refusal(api.markRefundSent, { id })).cause).toBe('no_refund_upi_id');
    expect((await person.refusal(api.markRefundReceived, { id })).code).toBe('invalid_state');
    await person.call(api.setRefundUpiId, { id, upiId: ' Asha@OkBank ' });
    await owner.call(api.markRefundSent, { id, utr: '800000000001' });
    await owner.call(api.markRefundSent, { id });
    expect((await person.refusal(api.setRefundUpiId, { id, upiId: 'other@bank' })).status).toBe(
      409,
    );
    expect((await person.call(api.markRefundReceived, { id })).refund).toEqual({
      status: 'received',
      cause: 'undelivered',
      reason: null,
      amountPaise: 45_00,
      upiId: 'asha@okbank',
      utr: '800000000001',
    });
    expect((await noticesOf(person, order)).join()).toBe(
      'payment_confirmed,order_rejected,refund_due,refund_sent',
    );
    expect(await moneyList()).toEqual([]);
  });

  it.each(['before', 'after'])('refunds cash collected %s the order fails', async (when) => {
    const { owner, driver, id, read } = await orderAt('out_for_delivery', 'cash');
    if (when === 'before') await driver.call(api.collectCash, { id });
    await owner.call(api.failOrder, { id, reason, goodsReturned: true });
    expect((await driver.call(api.collectCash, { id })).refund).toBeNull();
    expect((await read()).refund).toMatchObject({ status: 'due', amountPaise: 45_00 });
  });

  it('keeps cash and UPI actions to their own orders, and cash to started ones', async () => {
    const [cash, upi] = [await orderAt('accepted', 'cash'), await orderAt('out_for_delivery')];
    const refusals = [
      await cash.driver.refusal(api.collectCash, { id: cash.id }),
      await cash.person.refusal(api.claimPayment, { id: cash.id }),
      await cash.owner.refusal(api.confirmPayment, { id: cash.id }),
      await upi.driver.refusal(api.collectCash, { id: upi.id }),
    ];
    expect(refusals.map(({ code }) => code)).toEqual(Array(4).fill('invalid_state'));
  });

  it.each(['due', 'declined'] as const)(
    'leaves the refund to an admin when the goods did not come back: %s',
    async (status) => {
      const { owner, person, id, moneyList } = await orderAt('out_for_delivery');
      const admin = await market().admin();
      const failed = await admin.call(api.failOrder, { id, reason, goodsReturned: false });
      expect(failed.refund?.status).toBe('review');
      await person.call(api.setRefundUpiId, { id, upiId: 'asha@okbank' });
      expect((await owner.refusal(api.markRefundSent, { id })).code).toBe('invalid_state');
      const settled = await admin.call(adminApi.settleRefund, { id, status, reason });
      expect(settled.refund?.status).toBe(status);
      expect(await moneyList()).toHaveLength(status === 'due' ? 1 : 0);
    },
  );

  it.each([true, false])(
    'lets an admin rule once on an ignored claim: upheld %s',
    async (upheld) => {
      const { person, id } = await orderAt('placed');
      const admin = await market().admin();
      const ruling = { id, upheld, reason };
      await market().advance(10 * MINUTE);
      expect((await admin.refusal(adminApi.settleClaim, ruling)).code).toBe('invalid_state');
      await person.call(api.claimPayment, { id });
      expect(await admin.call(adminApi.settleClaim, ruling)).toMatchObject({
        status: 'cancelled',
        paymentStatus: upheld ? 'paid' : 'failed',
        claimDismissed: !upheld,
        refund: upheld ? { status: 'due' } : null,
      });
      const reversal = await admin.refusal(adminApi.settleClaim, { ...ruling, upheld: !upheld });
      expect(reversal.code).toBe('invalid_state');
    },
  );
});
