import { randomUUID } from 'node:crypto';
import { api, DAY, MINUTE, indianDay } from '@water/core';
import { adminApi } from '@water/core/admin';
import { describe, expect, test } from 'vitest';
import { leaveRefundOpen, tracesOf } from '../../../test/support/deletion';
import { forgettingOn, mention } from '../../../test/support/forgetting';
import { newPhone, photo } from '../../../test/support/market';
import { Markers } from '../../../test/support/markers';
import { problemAt } from '../../../test/support/problems';
import {
  EVENING,
  goTo,
  running,
  scheduleRequest,
  withWindows,
} from '../../../test/support/schedules';
import { engines, useServer } from '../../../test/support/server';
import { FIXED_SMS_CODE } from '../../modes/trial-config';
import { makeAdmin } from '../team/first-admin';

describe.each(engines)('erasure on %s leaves no trace of', (engine) => {
  const market = useServer({ engine });
  const { coverage, say, ping, reviewed, expectForgotten } = forgettingOn(market);

  test('a customer', async () => {
    const mark = new Markers();
    const admin = await market().admin();
    const shop = await market().shop();
    const customer = await market().customer({
      label: mark.text('label'),
      line: mark.text('line'),
      landmark: mark.text('landmark'),
      receiverName: mark.text('receiver'),
      note: mark.text('note'),
      pincode: '110001',
      ...mark.point(),
    });
    const { person } = customer;
    mark.plant(customer.address.id);
    mark.plant(person.phone);
    const moving = { phone: newPhone(), purpose: 'change_phone' } as const;
    await person.call(api.requestSmsCode, moving);
    await person.call(api.changePhone, { ...moving, code: FIXED_SMS_CODE });
    await person.call(api.updateMe, { name: mark.text('Invoiced') });
    const regular = await market().shop(withWindows);
    const schedule = await running(market(), customer, regular);
    await goTo(market(), schedule.firstDay, '06:00:01');
    const change = await scheduleRequest(market(), customer, regular, { window: EVENING });
    await person.call(api.changeSchedule, { ...change, id: schedule.id });
    const now = (await market().advance(1)).getTime();
    const { code: couponCode } = await admin.call(adminApi.createCoupon, {
      code: 'FIVE',
      kind: 'flat',
      value: 5_00,
      maxDiscountPaise: 5_00,
      minOrderPaise: 0,
      perUserLimit: 1,
      validFrom: new Date(now - DAY).toISOString(),
      validTo: new Date(now + DAY).toISOString(),
      active: true,
    });

    const lender = await market().shop({ canDepositPaise: 150_00 });
    const lent = await market().order(customer, lender, 'delivered', { emptiesReturned: 0 });
    await lender.driver.call(api.collectCash, { id: lent.id });

    const retryKey = mark.text('key');
    const { id } = await market().order(customer, shop, 'delivered', { couponCode, retryKey });
    for (const speaker of [person, shop.owner, shop.driver])
      await say(speaker, id, mark.text('chat'));
    const review = await person.call(api.rateOrder, { id, stars: 2, text: mark.text('review') });
    await shop.owner.call(api.replyToReview, { id: review.id, text: mark.text('reply') });
    await admin.call(adminApi.hideReview, { id: review.id, reason: mark.text('hidden') });
    await shop.owner.call(api.reportReview, { id: review.id, reason: mark.text('reported') });
    await person.call(api.reportProblem, { id, kind: 'other', text: mark.text('problem') });
    await person.call(api.addProblemPhoto, { id, upload: photo });
    await shop.owner.call(api.answerProblem, { id, refundPaise: 0, text: mark.text('answer') });
    await person.call(api.escalateProblem, { id, text: mark.text('objection') });
    await admin.call(adminApi.decideProblem, { id, upheld: true, reason: mark.text('upheld') });
    await person.call(api.reportChat, { id, reason: mark.text('abuse') });

    const refunded = await leaveRefundOpen(market(), customer, shop, mark.text('rejected'));
    await person.call(api.setRefundUpiId, { id: refunded.id, upiId: `${mark.text('upi')}@bank` });
    await shop.owner.call(api.markRefundSent, { id: refunded.id, utr: mark.utr() });

    const failed = await market().order(customer, shop, 'accepted');
    await admin.call(api.failOrder, { id: failed.id, reason: mark.text('failed') });
    const claimed = await market().order(customer, shop, 'placed', { paymentMethod: 'upi' });
    await person.call(api.claimPayment, { id: claimed.id, utr: mark.utr() });
    const dismissed = await market().order(customer, shop, 'placed', { paymentMethod: 'upi' });
    await person.call(api.claimPayment, { id: dismissed.id });
    await person.call(api.cancelOrder, { id: dismissed.id });
    await admin.call(adminApi.settleClaim, {
      id: dismissed.id,
      upheld: false,
      reason: mark.text('dismissed'),
    });
    const declined = await leaveRefundOpen(market(), customer, shop);
    await admin.call(adminApi.settleRefund, {
      id: declined.id,
      status: 'declined',
      reason: mark.text('declined'),
    });
    const underWay = await market().order(customer, shop, 'out_for_delivery');
    await ping(shop.driver, underWay.id, mark);
    await shop.driver.call(api.cannotDeliver, { id: underWay.id, reason: mark.text('setback') });

    const asked = await person.call(api.askToJoin, {
      businessName: mark.text('business'),
      addressLine: mark.text('premises'),
      note: mark.text('pitch'),
    });
    await admin.call(adminApi.declineJoinRequest, { id: asked.id, reason: mark.text('notyet') });
    await person.call(api.hideSupplier, { id: shop.id });
    await shop.owner.call(api.blockCustomer, { id });

    await expectForgotten(person, mark, () =>
      admin.call(adminApi.suspendCustomer, { id: person.id, reason: mark.text('barred') }),
    );
    const statusOf = async (order: { id: string }) =>
      (await shop.owner.call(api.getOrder, { id: order.id })).status;
    expect([await statusOf(claimed), await statusOf(underWay)]).toEqual(['cancelled', 'failed']);
    expect((await admin.call(api.getOrder, { id: refunded.id })).refund).toEqual({
      status: 'sent',
      cause: 'undelivered',
      reason: null,
      amountPaise: refunded.totalPaise,
      upiId: null,
      utr: null,
    });
  });

  test('a driver, whose open order goes back to the supplier', async () => {
    const mark = new Markers();
    const shop = await market().shop();
    const customer = await market().customer();
    await shop.owner.call(api.updateShop, withWindows);
    const schedule = await running(market(), customer, shop);
    await shop.owner.call(api.setUsualDriver, { id: schedule.id, driverId: shop.driver.id });
    await problemAt(market(), customer, shop, 'open');
    const { id } = await market().order(customer, shop, 'out_for_delivery');
    const failing = await market().order(customer, shop, 'accepted');
    await ping(shop.driver, id, mark);
    const door = await market().order(customer, shop, 'out_for_delivery');
    await ping(shop.driver, door.id, mark);
    await shop.driver.call(api.enterCode, {
      id: door.id,
      code: door.deliveryCode!,
      entryId: randomUUID(),
    });
    await shop.driver.call(api.collectCash, { id: door.id });
    const handed = { driverId: shop.driver.id, amountPaise: 1, entryId: randomUUID() };
    const [mistake] = (await shop.owner.call(api.recordHandover, handed)).handovers;
    await shop.owner.call(api.reverseHandover, { id: mistake.id, reason: mark.text('mistake') });
    const handedOn = await market().order(customer, shop, 'accepted');
    const relief = await market().member(shop.owner, 'driver');
    await shop.owner.call(api.assignDriver, { id: handedOn.id, driverId: relief.id });
    await say(shop.driver, id, mark.text('chat'));
    await say(customer.person, id, 'Ring twice');

    await expectForgotten(shop.driver, mark, async () => {
      await say(shop.owner, id, mention(shop.driver));
      await shop.owner.call(api.failOrder, { id: failing.id, reason: mention(shop.driver) });
    });
    expect(await shop.owner.call(api.getOrder, { id })).toMatchObject({
      driverId: null,
      closedAt: null,
    });
    const { items } = await customer.person.call(api.listMessages, { id });
    expect(items.map(({ text }) => text)).toEqual([
      'Spoke to [erased] on [erased] today',
      'Ring twice',
    ]);
  });

  test('a member of staff', async () => {
    const mark = new Markers();
    const shop = await market().shop();
    const staff = await market().member(shop.owner, 'supplier_staff');
    const { id } = await market().order(await market().customer(), shop);
    await say(staff, id, mark.text('chat'));
    // Unseen in the app, the order is announced to them by SMS.
    await market().advance(MINUTE);
    await staff.call(api.rejectOrder, { id, reason: mark.text('rejected') });
    const review = await reviewed(shop, 'Quick and polite');
    await staff.call(api.replyToReview, { id: review.id, text: mark.text('reply') });
    const troubled = await problemAt(market(), await market().customer(), shop, 'open');
    await staff.call(api.answerProblem, {
      id: troubled.id,
      refundPaise: 0,
      text: mark.text('answer'),
    });
    await shop.owner.call(api.updateShop, { carePhone: staff.phone });

    await expectForgotten(staff, mark);
    expect((await shop.owner.call(api.getShop)).status).toBe('approved');
    expect((await shop.owner.call(api.listShopReviews)).items).toMatchObject([
      { text: 'Quick and polite', reply: null },
    ]);
  });

  test('a sole owner, whose supplier is suspended', async () => {
    const mark = new Markers();
    const admin = await market().admin();
    const shop = await market().shop({
      carePhone: mark.plant(newPhone()),
      upiId: `${mark.text('upi')}@bank`,
    });
    const customer = await market().customer();
    await market().order(customer, shop, 'delivered', { paymentMethod: 'upi' });
    const open = await market().order(customer, shop, 'accepted');
    const testedOn = indianDay(await market().advance(0));
    const labReport = { lab: mark.text('lab'), testedOn, tds: 90, ph: 7 };
    await shop.owner.call(api.updateShop, { labReport });
    await shop.owner.call(api.uploadDocument, { kind: 'lab_report', upload: photo });
    await admin.call(adminApi.approveChanges, { id: shop.id, checks: ['lab_report'] });
    await shop.owner.call(api.updateShop, { name: 'Another name' });
    await admin.call(adminApi.rejectChanges, { id: shop.id, reason: mark.text('refused') });
    await shop.owner.call(api.updateShop, { upiId: `${mark.text('newupi')}@bank` });
    await shop.owner.call(api.uploadDocument, { kind: 'licence', upload: photo });

    await expectForgotten(shop.owner, mark);
    expect(await admin.call(adminApi.getSupplierFile, { id: shop.id })).toMatchObject({
      status: 'suspended',
      name: shop.name,
    });
    expect(await tracesOf(market(), [shop.id])).not.toContain(
      `supplier_documents.supplier_id: ${shop.id}`,
    );
    expect((await customer.person.call(api.getOrder, { id: open.id })).status).toBe('failed');
  });

  test('an admin', async () => {
    const mark = new Markers();
    const phone = newPhone();
    const admin = await market().person('Kiran Rao', phone);
    const shop = await market().shop();
    await shop.owner.call(api.inviteMember, { phone, role: 'driver' });
    await market().join(admin);
    const appoint = () => market().services.transact((tx) => makeAdmin(tx, phone));
    await appoint();
    await (await market().admin()).call(adminApi.removeAdmin, { id: admin.id });
    await appoint();
    const review = await reviewed(shop, 'Rude');
    await admin.call(adminApi.hideReview, { id: review.id, reason: mark.text('hidden') });
    const { id } = await market().order(await market().customer(), shop, 'accepted');
    await admin.call(api.failOrder, { id, reason: mark.text('failed') });
    await admin.call(adminApi.suspendSupplier, { id: shop.id, reason: mark.text('suspended') });

    await expectForgotten(admin, mark);
  });

  test('anyone, in any personal column: plant a marker above in each that is listed', () => {
    expect([...coverage.unproven]).toEqual([]);
  });
});
