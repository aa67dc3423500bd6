import { api } from '@water/core';
import { adminApi } from '@water/core/admin';
import { describe, expect, it } from 'vitest';
import { noticesOf } from '../../../test/support/orders';
import { useServer } from '../../../test/support/server';

describe('the record of a payment says what happened', () => {
  const market = useServer();
  const reason = 'The bank shows no such credit';

  async function upiOrder(stage: 'placed' | 'delivered' = 'placed') {
    const [shop, customer] = [await market().shop(), await market().customer()];
    const order = await market().order(customer, shop, stage, { paymentMethod: 'upi' });
    const admin = await market().admin();
    return { owner: shop.owner, shop, person: customer.person, admin, order, id: order.id };
  }

  async function refundDue() {
    const made = await upiOrder();
    const { owner, person, id } = made;
    await owner.call(api.confirmPayment, { id });
    await person.call(api.cancelOrder, { id });
    await person.call(api.setRefundUpiId, { id, upiId: 'first@bank' });
    return made;
  }

  it('a refund went to the id that was paid, and the supplier hears of each id once', async () => {
    const { owner, person, order, id } = await refundDue();
    await person.call(api.setRefundUpiId, { id, upiId: 'second@bank' });
    await person.call(api.setRefundUpiId, { id, upiId: 'second@bank' });
    await owner.call(api.markRefundSent, { id, upiId: 'first@bank' });
    expect((await person.call(api.getOrder, { id })).refund?.upiId).toBe('first@bank');
    const told = await noticesOf(owner, order);
    expect(told.filter((kind) => kind === 'refund_upi_id_given')).toHaveLength(2);
  });

  it('a refund that never arrived is booked back, and a stale decision is refused', async () => {
    const { owner, admin, id } = await refundDue();
    await owner.call(api.markRefundSent, { id, utr: '800000000001' });
    const stale = { id, reason, status: 'declined', from: 'due' } as const;
    expect((await admin.refusal(adminApi.settleRefund, stale)).code).toBe('invalid_state');
    const again = await admin.call(adminApi.settleRefund, { id, reason, status: 'due' });
    expect(again.refund).toMatchObject({ utr: null, reason: null });
    await owner.call(api.markRefundSent, { id });
    const { items } = await admin.call(api.listOrderMoney, { id });
    expect(items.map(({ kind, amountPaise }) => `${kind} ${amountPaise}`)).toEqual([
      'upi_received 4500',
      'refund_sent 4500',
      'refund_sent -4500',
      'refund_sent 4500',
    ]);
  });

  it('a declined refund reaches both sides, with its reason', async () => {
    const { owner, person, admin, order, id } = await refundDue();
    await admin.call(adminApi.settleRefund, { id, reason, status: 'declined' });
    for (const side of [person, owner]) {
      expect(await noticesOf(side, order)).toContain('refund_declined');
      expect((await side.call(api.getOrder, { id })).refund?.reason).toBe(reason);
    }
  });

  it('a dismissed claim reaches the customer once, with its reason', async () => {
    const { person, admin, order, id } = await upiOrder();
    await person.call(api.claimPayment, { id });
    await person.call(api.cancelOrder, { id });
    await admin.call(adminApi.settleClaim, { id, reason, upheld: false });
    await admin.call(adminApi.settleClaim, { id, reason, upheld: false });
    expect(await noticesOf(person, order)).toEqual(['payment_claim_dismissed']);
    expect((await person.call(api.getOrder, { id })).dismissalReason).toBe(reason);
  });

  it('a wrong UTR can be cleared, by either side, and one that is left out stands', async () => {
    const utr = '900000000001';
    const [kept, cleared] = [await upiOrder(), await upiOrder()];
    for (const { person, id } of [kept, cleared]) await person.call(api.claimPayment, { id, utr });
    const { id, person, owner } = cleared;
    expect((await person.call(api.claimPayment, { id, utr: null })).upiRef).toBeNull();
    await person.call(api.claimPayment, { id, utr });
    expect((await kept.owner.call(api.confirmPayment, { id: kept.id })).upiRef).toBe(utr);
    expect(await owner.call(api.confirmPayment, { id, utr: null })).toMatchObject({
      paymentStatus: 'paid',
      upiRef: null,
    });
  });

  it('an issued invoice outlasts new names and a new address', async () => {
    const { owner, person, admin, id } = await upiOrder('delivered');
    const issued = await person.call(api.getInvoice, { id });
    await person.call(api.updateMe, { name: 'Asha Kapoor' });
    await owner.call(api.updateShop, { addressLine: '9 Pusa Road' });
    await admin.call(adminApi.updateSettings, { operatorName: 'Another Operator' });
    expect(issued).toMatchObject({
      customerName: 'Asha Verma',
      supplierAddress: '4 Panchkuian Road',
    });
    expect(await person.call(api.getInvoice, { id })).toEqual(issued);
  });
});
