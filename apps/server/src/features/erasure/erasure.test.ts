import { api, DAY, deletionSteps, HOUR, MINUTE } from '@water/core';
import { adminApi } from '@water/core/admin';
import { describe, expect, test } from 'vitest';
import { signIn } from '../../../test/support/client';
import {
  eraseAtOnce,
  leaveRefundOpen,
  requestDeletion,
  tracesOf,
} from '../../../test/support/deletion';
import { newPhone } from '../../../test/support/market';
import { engines, useServer } from '../../../test/support/server';
import { openSocket } from '../../../test/support/socket';
import { FIXED_SMS_CODE } from '../../modes/trial-config';
import { makeAdmin } from '../team/first-admin';

const code = FIXED_SMS_CODE;

describe.each(engines)('with no admin, on %s', (engine) => {
  const market = useServer({ engine });
  const statusOf = async ({ receipt }: { receipt: string }) =>
    (await market().visitor.call(api.checkReceipt, { receipt })).status;
  const nearDeadline = async () =>
    (await market().visitor.call(api.getHealth)).deletionsNearDeadline;

  test('erasure runs on day 7, or when the last refund closes, or on day 23; never once withdrawn', async () => {
    const shop = await market().shop();
    const [idle, withdrawing] = [await market().person(), await market().person('Kiran Bedi')];
    const [waiting, refunded, repaid] = [
      await market().customer(),
      await market().customer(),
      await market().customer(),
    ];
    const order = await market().order(waiting, shop, 'accepted');
    await leaveRefundOpen(market(), refunded, shop);
    const { id } = await leaveRefundOpen(market(), repaid, shop);
    const requests: { receipt: string }[] = [];
    for (const person of [idle, repaid.person, waiting.person, refunded.person, withdrawing])
      requests.push(await requestDeletion(person));
    const statuses = () => Promise.all(requests.map(statusOf));

    await market().advance(7 * DAY - HOUR);
    expect(await statuses()).toEqual(Array(5).fill('pending'));
    await withdrawing.call(api.withdrawDeletion);
    await market().advance(HOUR);
    expect(await statuses()).toEqual(['completed', 'pending', 'pending', 'pending', 'withdrawn']);

    await repaid.person.call(api.setRefundUpiId, { id, upiId: 'asha@bank' });
    await shop.owner.call(api.markRefundSent, { id });
    await repaid.person.call(api.markRefundReceived, { id });
    await market().advance(1);
    expect(await statuses()).toEqual(['completed', 'completed', 'pending', 'pending', 'withdrawn']);
    expect(await nearDeadline()).toBe(0);

    await market().advance(16 * DAY - HOUR);
    expect(await nearDeadline()).toBe(2);
    expect(await (await market().admin()).call(adminApi.getAttention)).toMatchObject({
      deletions: 2,
      deletionsNearDeadline: 2,
    });
    await market().advance(HOUR);
    expect(await statuses()).toEqual([...Array(4).fill('completed'), 'withdrawn']);
    expect(await nearDeadline()).toBe(0);
    expect(await shop.owner.call(api.getOrder, { id: order.id })).toMatchObject({
      status: 'failed',
      closeCause: 'account_erased',
    });
    expect(await withdrawing.call(api.getMe)).toMatchObject({
      name: 'Kiran Bedi',
      deletionRequestedAt: null,
    });
  });
});

describe('a deletion request', () => {
  const market = useServer();

  test('needs a fresh code for deletion, is made once, and stops new orders until withdrawn', async () => {
    const shop = await market().shop();
    const customer = await market().customer();
    const { person } = customer;
    const basket = await market().orderRequest(customer, shop);
    expect((await person.refusal(api.getDeletion)).code).toBe('not_found');
    expect((await person.refusal(api.requestDeletion, { code })).code).toBe('sms_code_expired');
    await person.call(api.requestSmsCode, { phone: person.phone, purpose: 'deletion' });
    expect((await person.refusal(api.requestDeletion, { code: '000000' })).code).toBe(
      'sms_code_wrong',
    );

    const request = await person.call(api.requestDeletion, { code });
    expect(Date.parse(request.dueAt) - Date.parse(request.requestedAt)).toBe(7 * DAY);
    expect(Date.parse(request.backupsCleanAt) - Date.parse(request.requestedAt)).toBe(30 * DAY);
    expect(await person.call(api.requestDeletion, { code })).toEqual(request);
    expect(await person.call(api.getDeletion)).toEqual(request);
    expect((await person.refusal(api.placeOrder, basket)).code).toBe('deletion_pending');
    await market().advance(1);
    expect(
      market().sms.sent.filter(({ values }) => values.receipt === request.receipt),
    ).toMatchObject([{ phone: person.phone, template: 'deletion_requested' }]);

    const { id, ...receipt } = request;
    const typed = ` ${request.receipt.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o')} `;
    expect(
      await (await market().visitor.fetch(api.checkReceipt, { receipt: typed })).json(),
    ).toEqual(receipt);
    expect((await person.refusal(api.checkReceipt, { receipt: '0'.repeat(16) })).status).toBe(404);
    expect((await person.refusal(api.checkReceipt, { receipt: '0'.repeat(17) })).status).toBe(400);

    const withdrawn = await person.call(api.withdrawDeletion);
    expect(deletionSteps(withdrawn, new Date()).map(({ step }) => step)).toEqual([
      'requested',
      'withdrawn',
    ]);
    expect((await (await market().admin()).refusal(adminApi.eraseNow, { id })).code).toBe(
      'invalid_state',
    );
    expect((await person.call(api.placeOrder, basket)).status).toBe('placed');
  });

  test('leaves invoices, ratings and other people’s data as they were', async () => {
    const shop = await market().shop();
    const [leaving, staying] = [await market().customer({ floor: 5 }), await market().customer()];
    const ids: string[] = [];
    for (const [customer, stars] of [
      [leaving, 1],
      [staying, 5],
      [leaving, 4],
    ] as const) {
      const { id } = await market().order(customer, shop, 'delivered');
      await customer.person.call(api.rateOrder, { id, stars, text: `${stars} from Asha Verma` });
      if (customer === leaving) ids.push(id);
    }
    const invoices = () => Promise.all(ids.map((id) => shop.owner.call(api.getInvoice, { id })));
    const theRest = async () => [
      await staying.person.call(api.getSupplier, { id: shop.id }),
      await staying.person.call(api.listOrders),
      await staying.person.call(api.listAddresses),
      await staying.person.call(api.getMe),
    ];
    await market().advance(1);
    const [before, restBefore] = [await invoices(), await theRest()];
    const { counts } = await leaving.person.call(api.previewDeletion);

    const record = await eraseAtOnce(market(), leaving.person);

    const anonymous = {
      customerName: 'Deleted customer',
      customerErased: true,
      addressSnapshot: null,
    };
    expect(await invoices()).toEqual(before.map((invoice) => ({ ...invoice, ...anonymous })));
    expect(await theRest()).toEqual(restBefore);
    expect((await staying.person.call(api.listReviews, { id: shop.id })).items).toMatchObject([
      { stars: 4, text: null, authorName: null },
      { stars: 5, text: '5 from Asha Verma', authorName: 'Asha' },
      { stars: 1, text: null, authorName: null },
    ]);
    // Asking adds an SMS code to the technical records.
    const shown = counts.filter(({ kind }) => kind !== 'records');
    expect(shown).toContainEqual({ kind: 'orders', count: 2 });
    expect(record.counts.filter(({ kind }) => kind !== 'records')).toEqual(shown);
    expect(record).toMatchObject({ name: null, phone: null, trigger: 'admin' });
    expect(await (await market().admin()).call(adminApi.eraseNow, { id: record.id })).toEqual(
      record,
    );
  });

  test('is queued by deadline for admins alone, with what it waits on', async () => {
    const admin = await market().admin();
    const shop = await market().shop();
    const customer = await market().customer();
    const open = await market().order(customer, shop, 'accepted');
    const refund = await leaveRefundOpen(market(), customer, shop);
    const ids = [];
    for (const person of [customer.person, shop.driver, shop.owner])
      ids.push((await requestDeletion(person)).id);

    const first = await admin.call(adminApi.listDeletions, { limit: 2 });
    const rest = await admin.call(adminApi.listDeletions, { cursor: first.nextCursor as string });
    expect([...first.items, ...rest.items.slice(0, 1)]).toMatchObject([
      { id: ids[0], role: 'customer', name: 'Asha Verma', openOrders: 1, openRefunds: 1 },
      { id: ids[1], role: 'driver', openOrders: 1, openRefunds: 0 },
      { id: ids[2], role: 'supplier_staff', openOrders: 1, openRefunds: 1 },
    ]);
    const { receipt } = await shop.driver.call(api.getDeletion);
    expect((await admin.call(adminApi.listDeletions, { receipt })).items).toMatchObject([
      { id: ids[1] },
    ]);
    expect(await admin.call(adminApi.getDeletionRecord, { id: ids[2] as string })).toMatchObject({
      soleOwner: true,
      open: [
        { number: open.number, refundStatus: null },
        { number: refund.number, refundStatus: 'due' },
      ],
    });
    expect((await shop.owner.refusal(adminApi.eraseNow, { id: ids[0] as string })).status).toBe(
      403,
    );
  });

  test('is refused to the last admin, and a successor may erase themselves', async () => {
    const admin = await market().admin();
    await expect(requestDeletion(admin)).rejects.toThrow('last_admin');
    const phone = newPhone();
    await market().services.transact((tx) => makeAdmin(tx, phone));
    const successor = await signIn(market().url, phone);
    const { id } = await requestDeletion(successor);
    await market().advance(MINUTE);
    await expect(requestDeletion(admin)).rejects.toThrow('last_admin');
    expect((await successor.call(adminApi.eraseNow, { id })).status).toBe('completed');
  });

  test('keeps the number for a day at most when the last SMS cannot be sent', async () => {
    const person = await market().person();
    const { id } = await requestDeletion(person);
    market().sms.down = true;
    await (await market().admin()).call(adminApi.eraseNow, { id });
    await market().advance(DAY - 5 * MINUTE);
    expect(await tracesOf(market(), [person.phone])).toEqual([
      `outgoing_sms.phone: ${person.phone}`,
    ]);
    await market().advance(5 * MINUTE);
    expect(await tracesOf(market(), [person.phone])).toEqual([]);
    market().sms.down = false;
  });

  test('comes with a download that holds my data, and no secret or other person', async () => {
    const shop = await market().shop();
    const customer = await market().customer({ line: '7 Hailey Lane' });
    const { person } = customer;
    await person.call(api.updateMe, { pushToken: 'my-push-token' });
    const { id, invoiceNumber, totalPaise } = await market().order(customer, shop, 'delivered');
    for (const [speaker, text] of [
      [person, 'Ring twice'],
      [shop.driver, 'At the gate'],
    ] as const) {
      const socket = await openSocket(speaker);
      await socket.send('chat:send', { orderId: id, text });
      await socket.close();
    }

    const mine = (await person.call(api.downloadMyData)) as string;
    expect(JSON.parse(mine)).toMatchObject({
      account: [{ name: 'Asha Verma', phone: person.phone }],
      addresses: [{ line: '7 Hailey Lane' }],
      invoices: [{ invoiceNumber, totalPaise, items: [{ brand: 'Bisleri' }] }],
      messages: [{ text: 'Ring twice' }],
    });
    expect(mine).not.toMatch(/my-push-token|hash|nonce|Ravi|Mohan|At the gate/i);
    for (const other of [shop.driver, shop.owner]) {
      const theirs = await other.call(api.downloadMyData);
      expect(theirs).toContain(other.phone);
      expect(theirs).not.toMatch(
        new RegExp(`Asha|Hailey|Ring twice|${person.id}|${person.phone.slice(3)}`),
      );
    }
  });
});
