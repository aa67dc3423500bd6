import { api, DAY, formatPhone, MINUTE } from '@water/core';
import { adminApi } from '@water/core/admin';
import { describe, expect, test } from 'vitest';
import { Client, type Person, signIn } from '../../../test/support/client';
import { eraseAtOnce, tracesOf } from '../../../test/support/deletion';
import { newPhone } from '../../../test/support/market';
import { useServer } from '../../../test/support/server';
import { FIXED_SMS_CODE as code } from '../../modes/trial-config';

describe('an account unused for 90 days', () => {
  const market = useServer();

  async function withCodeFor(phone: string) {
    const device = new Client(market().url);
    await device.call(api.requestSmsCode, { phone });
    return device;
  }

  async function submit(path: string, form: Record<string, string>) {
    const sending = { method: 'POST', body: new URLSearchParams(form) };
    return (await fetch(`${market().url}/delete-my-data/${path}`, sending)).text();
  }

  test('shows its number’s new holder nothing, and is erased once they start fresh', async () => {
    const old = await market().customer({ name: 'Meenakshi Iyer', line: '5 Private Lane' });
    const { phone, id } = old.person;
    const { number } = await market().order(old, await market().shop(), 'delivered');
    await market().advance(400 * DAY);
    const textsBefore = market().sms.sent.length;

    await submit('code', { phone });
    const pages = [
      await submit('confirm', { phone, code }),
      await submit('confirm', { phone, code, withdraw: 'yes' }),
    ];
    for (const page of pages) expect(page).toContain('Is this your account?');
    await market().advance(MINUTE);
    const device = await withCodeFor(phone);
    expect(await device.refusal(api.verifySmsCode, { phone, code })).toMatchObject({
      code: 'confirm_name',
    });
    const { user, ...tokens } = await device.call(api.verifySmsCode, {
      phone,
      code,
      startFresh: true,
    });
    device.tokens = tokens;
    expect(user).toMatchObject({ name: '', phone, deletionRequestedAt: null });
    for (const route of [
      api.listOrders,
      api.listAddresses,
      api.listNotifications,
      api.downloadMyData,
    ])
      await device.call(route);
    expect([...device.received, ...pages].join()).not.toMatch(
      new RegExp(`Meenakshi|Private Lane|${id}|\\b${number}\\b`),
    );

    await market().advance(7 * DAY);
    expect(await tracesOf(market(), ['Meenakshi', 'Private Lane', id])).toEqual([]);
    expect(await device.call(api.getMe)).toMatchObject({ id: user.id, phone });
    const templates = market()
      .sms.sent.slice(textsBefore)
      .map(({ template }) => template);
    expect(templates).toEqual(['deletion_code', 'sign_in_code']);
  });

  test('opens by its given name in either script, on a device it knows, or if it was used meanwhile', async () => {
    const [byName, inHindi, inUse] = [
      await market().person('Dr. Sunita Rao'),
      await market().person('Sunita Rao'),
      await market().person(),
    ];
    const phone = newPhone();
    const known = await withCodeFor(phone);
    const { deviceToken, user, ...tokens } = await known.call(api.verifySmsCode, { phone, code });
    await new Client(market().url, tokens).call(api.updateMe, { name: 'Kabir' });
    await market().advance(60 * DAY);
    await inUse.refresh();
    await market().advance(31 * DAY);

    expect((await signIn(market().url, byName.phone, { name: ' SUNEETA ' })).id).toBe(byName.id);
    expect((await signIn(market().url, inHindi.phone, { name: 'सुनीता राव' })).id).toBe(inHindi.id);
    expect((await signIn(market().url, inUse.phone, { startFresh: true })).id).toBe(inUse.id);
    await known.call(api.requestSmsCode, { phone, deviceToken });
    expect((await known.call(api.verifySmsCode, { phone, code, deviceToken })).user.id).toBe(
      user.id,
    );
  });

  test('allows five names a day, however they are sent, and none without the code', async () => {
    const { phone, id } = await market().person('Sunita Rao');
    await market().advance(91 * DAY);
    const now = await market().advance(1);
    await market().advance(DAY - (now.getTime() % DAY));
    const device = await withCodeFor(phone);
    expect(
      (await device.refusal(api.verifySmsCode, { phone, code: '000000', name: 'Sunita' })).code,
    ).toBe('sms_code_wrong');
    const guesses = ['Rao', 'Sent', 'Anita', 'Sunil', 'S', 'Asha', 'Ravi'];
    const refusals = await Promise.all(
      guesses.map((name) => device.refusal(api.verifySmsCode, { phone, code, name })),
    );
    expect(refusals.filter((refused) => refused.code === 'confirm_name')).toHaveLength(5);
    expect((await device.refusal(api.verifySmsCode, { phone, code, name: 'Sunita' })).code).toBe(
      'rate_limited',
    );
    await market().advance(DAY);
    expect((await signIn(market().url, phone, { name: 'Sunita' })).id).toBe(id);
  });

  test('can be deleted on the public page by its name, or given up there', async () => {
    const [mine, theirs] = [await market().person(), await market().person()];
    await market().advance(91 * DAY);
    for (const { phone } of [mine, theirs]) await submit('code', { phone });
    expect(await submit('confirm', { phone: mine.phone, code, name: 'Usha' })).toContain(
      'not the name',
    );
    expect(await submit('confirm', { phone: mine.phone, code, name: 'asha' })).toContain(
      'Scheduled',
    );
    expect(await submit('confirm', { phone: theirs.phone, code, startFresh: 'yes' })).toContain(
      'The number is free',
    );
    expect((await signIn(market().url, theirs.phone)).id).not.toBe(theirs.id);
  });
});

describe('changing my number', () => {
  const market = useServer();

  async function askFor(person: Person, phone: string) {
    await person.call(api.requestSmsCode, { phone, purpose: 'change_phone' });
    return { phone, code };
  }

  test('needs a code sent to the new one, ends my other sign-ins and tells the old one', async () => {
    const person = await market().person();
    const [old, phone] = [person.phone, newPhone()];
    const otherDevice = await signIn(market().url, old);
    expect(await person.refusal(api.updateMe, { phone })).toMatchObject({
      status: 400,
      field: 'phone',
    });
    expect((await person.refusal(api.changePhone, { phone, code })).code).toBe('sms_code_expired');

    expect(await person.call(api.changePhone, await askFor(person, phone))).toMatchObject({
      id: person.id,
      phone,
    });
    expect((await person.call(api.getMe)).phone).toBe(phone);
    expect((await otherDevice.refusal(api.getMe)).status).toBe(401);
    await market().advance(1);
    expect(market().sms.sent.at(-1)).toMatchObject({ phone: old, template: 'phone_changed' });
    expect((await signIn(market().url, old)).id).not.toBe(person.id);
  });

  test('is refused for a number in use, and takes over one whose account has long been unused', async () => {
    const [person, other] = [await market().person(), await market().person()];
    const inUse = { ...(await askFor(person, other.phone)), startFresh: true };
    expect((await person.refusal(api.changePhone, inUse)).cause).toBe('number_taken');
    await market().advance(91 * DAY);
    const returned = await signIn(market().url, person.phone, { name: 'Asha' });
    const unused = await askFor(returned, other.phone);
    expect((await returned.refusal(api.changePhone, unused)).code).toBe('confirm_name');
    expect((await returned.call(api.changePhone, { ...unused, startFresh: true })).phone).toBe(
      other.phone,
    );
  });

  test('leaves the old number for erasure to find, except in what was written since', async () => {
    const [shop, before, since] = [
      await market().shop(),
      await market().shop(),
      await market().shop(),
    ];
    const staff = await market().member(shop.owner, 'supplier_staff');
    const admin = await market().admin();
    const reason = `Ring ${formatPhone(staff.phone)}`;
    await shop.owner.call(api.updateShop, { carePhone: staff.phone });
    await admin.call(adminApi.suspendSupplier, { id: before.id, reason });
    staff.user = await staff.call(api.changePhone, await askFor(staff, newPhone()));
    await market().advance(1);
    await admin.call(adminApi.suspendSupplier, { id: since.id, reason });

    await eraseAtOnce(market(), staff);
    expect(await shop.owner.call(api.getShop)).toMatchObject({ carePhone: null });
    expect((await before.owner.call(api.getShop)).statusReason).toBe('Ring [erased]');
    expect((await since.owner.call(api.getShop)).statusReason).toBe(reason);
  });
});
