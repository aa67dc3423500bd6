import { randomUUID } from 'node:crypto';
import { api, formatPhone, MINUTE, socketCloseCodes } from '@water/core';
import { adminApi } from '@water/core/admin';
import { expect } from 'vitest';
import { FIXED_SMS_CODE } from '../../src/modes/trial-config';
import { type Person, signIn } from './client';
import { tracesOf } from './deletion';
import type { TestShop } from './market';
import { Coverage, type Markers } from './markers';
import type { TestServer } from './server';
import { openSocket } from './socket';

/** How others might write of the person. */
export const mention = ({ user, phone }: Person) =>
  `Spoke to ${user.name.toUpperCase()} on ${formatPhone(phone)} today`;

/** The steps that the markers test takes for every role. */
export function forgettingOn(market: () => TestServer) {
  const coverage = new Coverage();

  async function say(person: Person, orderId: string, text: string) {
    const socket = await openSocket(person);
    expect(
      await socket.send('chat:send', { orderId, text, clientId: randomUUID() }),
    ).toBeUndefined();
    await socket.close();
  }

  async function ping(driver: Person, orderId: string, mark: Markers) {
    const socket = await openSocket(driver);
    const at = (await market().advance(1)).toISOString();
    expect(
      await socket.send('driver:ping', { orderId, at, heading: 90, ...mark.point() }),
    ).toBeUndefined();
    await socket.close();
  }

  async function reviewed(shop: TestShop, text: string) {
    const customer = await market().customer();
    const { id } = await market().order(customer, shop, 'delivered');
    return customer.person.call(api.rateOrder, { id, stars: 4, text });
  }

  /** Gives the person what every role can have, erases them, and searches all rows and logs. */
  async function expectForgotten(person: Person, mark: Markers, before?: () => Promise<unknown>) {
    const admin = await market().admin();
    const [name, pushToken] = [mark.text('Name'), mark.text('push')];
    await person.call(api.updateMe, { name: mark.text('Earlier') });
    person.user = await person.call(api.updateMe, { name, pushToken });
    const elsewhere = await market().shop();
    await elsewhere.owner.call(api.inviteMember, { phone: person.phone, role: 'driver' });
    const { id } = await reviewed(elsewhere, 'Fine');
    await person.call(api.reportReview, { id, reason: mark.text('report') });
    await admin.call(adminApi.suspendSupplier, { id: elsewhere.id, reason: mention(person) });
    await before?.();
    const socket = await openSocket(person);

    await person.call(api.requestSmsCode, { phone: person.phone, purpose: 'deletion' });
    await person.call(api.requestSmsCode, { phone: person.phone, purpose: 'change_phone' });
    // The receipt's SMS then waits in the outbox.
    market().sms.down = true;
    const request = await person.call(api.requestDeletion, { code: FIXED_SMS_CODE });
    const national = person.phone.slice(3);
    const personal = [...mark.planted, national, formatPhone(person.phone)];
    const planted = await tracesOf(market(), [...personal, person.id]);
    expect(personal.filter((text) => !planted.some((hit) => hit.endsWith(text)))).toEqual([]);

    const held = await market().dump();
    const record = await admin.call(adminApi.eraseNow, { id: request.id });
    market().sms.down = false;
    await market().advance(MINUTE);
    coverage.record(planted, held, await market().dump());

    expect(await tracesOf(market(), [...personal, person.id])).toEqual([]);
    expect(await tracesOf(market(), ['Spoke to [erased] on [erased] today'])).not.toEqual([]);
    const logs = market().logs.join('').toLowerCase();
    expect(personal.filter((text) => logs.includes(text.toLowerCase()))).toEqual([]);
    const texts = market().sms.sent.filter(({ phone }) => phone === person.phone);
    expect(texts.at(-1)).toMatchObject({
      template: 'deletion_completed',
      values: { receipt: record.receipt },
    });

    expect(await socket.closed).toBe(socketCloseCodes.signInEnded);
    expect((await person.fetch(api.getMe)).status).toBe(401);
    expect(await person.refusal(api.refreshTokens, person.tokens)).toMatchObject({
      code: 'account_erased',
    });
    const reborn = await signIn(market().url, person.phone);
    expect(reborn.id).not.toBe(person.id);
    expect(reborn.user).toMatchObject({ name: '', role: 'customer', deletionRequestedAt: null });
    expect((await reborn.call(api.listOrders)).items).toEqual([]);
    expect((await reborn.call(api.listAddresses)).items).toEqual([]);
  }

  return { coverage, say, ping, reviewed, expectForgotten };
}
