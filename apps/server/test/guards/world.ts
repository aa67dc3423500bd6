import { randomUUID } from 'node:crypto';
import { api } from '@water/core';
import { adminApi } from '@water/core/admin';
import { FIXED_SMS_CODE } from '../../src/modes/trial-config';
import { recordPayment } from '../support/books';
import { Market, newPhone, photo } from '../support/market';
import { running, scheduleRequest, withWindows } from '../support/schedules';

/** One delivery under way, with everyone who might have a view on it and one of everything to act on. */
export async function buildWorld(url: string, market = new Market(url)) {
  const admin = await market.admin();
  const [shop, otherShop, customer, otherCustomer] = await Promise.all([
    market.shop(withWindows),
    market.shop(),
    market.customer(),
    market.customer(),
  ]);
  const { owner, driver } = shop;
  const [staff, replacedDriver, removedDriver, otherAdmin, leaver] = await Promise.all([
    market.member(owner, 'supplier_staff'),
    market.member(owner, 'driver'),
    market.member(owner, 'driver'),
    market.person(),
    market.person(),
  ]);

  const delivered = await market.order(customer, shop, 'delivered');
  await driver.call(api.collectCash, { id: delivered.id });
  const handed = { driverId: driver.id, amountPaise: 1, entryId: randomUUID() };
  const [handover] = (await owner.call(api.recordHandover, handed)).handovers;
  const review = await customer.person.call(api.rateOrder, {
    id: delivered.id,
    stars: 4,
    text: 'Good',
  });
  await customer.person.call(api.reportProblem, { id: delivered.id, kind: 'other', text: 'Late' });
  await customer.person.call(api.addProblemPhoto, { id: delivered.id, upload: photo });
  const outsider = await market.customer();
  const unwelcome = await market.order(outsider, shop, 'delivered');
  const order = await market.order(customer, shop, 'out_for_delivery');
  for (const { id: driverId } of [replacedDriver, removedDriver])
    await owner.call(api.assignDriver, { id: order.id, driverId });
  await owner.call(api.removeMember, { id: removedDriver.id });
  await owner.call(api.assignDriver, { id: order.id, driverId: driver.id });
  await driver.call(api.startDelivery, { id: order.id });

  await admin.call(adminApi.inviteAdmin, { phone: otherAdmin.phone });
  await market.join(otherAdmin);
  await leaver.call(api.requestSmsCode, { phone: leaver.phone, purpose: 'deletion' });
  const coupon = {
    code: `C${order.number}`,
    kind: 'flat',
    value: 100,
    maxDiscountPaise: 100,
    perUserLimit: 1,
    validFrom: '2020-01-01T00:00:00Z',
    validTo: '2099-01-01T00:00:00Z',
  } as const;
  await admin.call(adminApi.createCoupon, coupon);

  return {
    market,
    people: {
      visitor: market.visitor,
      customer: customer.person,
      otherCustomer: otherCustomer.person,
      leaver,
      owner,
      staff,
      otherOwner: otherShop.owner,
      driver,
      replacedDriver,
      removedDriver,
      otherDriver: otherShop.driver,
      admin,
    },
    shop,
    address: customer.address,
    orderRequest: await market.orderRequest(customer, shop),
    order,
    schedule: await running(market, customer, shop),
    scheduleRequest: await scheduleRequest(market, customer, shop),
    review,
    handover: handover!,
    coupon,
    otherAdmin,
    platformPayment: await recordPayment(market, shop, 5_00),
    joinRequest: await outsider.person.call(api.askToJoin, {
      businessName: 'Rao Water',
      addressLine: 'Saket',
    }),
    block: await owner.call(api.blockCustomer, { id: unwelcome.id }),
    invitation: await owner.call(api.inviteMember, {
      phone: otherCustomer.person.phone,
      role: 'driver',
    }),
    adminInvitation: await admin.call(adminApi.inviteAdmin, { phone: newPhone() }),
    deletion: await leaver.call(api.requestDeletion, { code: FIXED_SMS_CODE }),
  };
}

export type World = Awaited<ReturnType<typeof buildWorld>>;
export type Actor = keyof World['people'];
