import { after, api, DAY, indianDay, limits, trustChecks } from '@water/core';
import { adminApi } from '@water/core/admin';
import { describe, expect, test } from 'vitest';
import { CONNAUGHT_PLACE, newPhone, NOIDA, photo } from '../../../test/support/market';
import { engines, useServer } from '../../../test/support/server';

const labReport = { lab: 'Shriram Institute', testedOn: indianDay(new Date()), tds: 90, ph: 7.2 };
const newPhoto = { ...photo, bytes: Uint8Array.of(...photo.bytes, 0) };
const bytesOf = async (reply: Promise<Response>) =>
  new Uint8Array(await (await reply).arrayBuffer());

describe.each(engines)('vetting on %s', (engine) => {
  const market = useServer({ engine });

  test('a supplier is invited, completes its file, is rejected, resubmits and is approved', async () => {
    const [admin, owner] = [await market().admin(), await market().person('Mohan Gupta')];
    const details = { name: '100% Neer', ...CONNAUGHT_PLACE, serviceRadiusKm: 3 };
    const { id } = await admin.call(adminApi.createSupplier, {
      ...details,
      ownerPhone: newPhone(),
    });
    const invitation = { id, ownerPhone: owner.phone };
    expect((await admin.call(adminApi.inviteOwner, invitation)).invitedOwnerPhone).toBe(
      owner.phone,
    );
    await market().join(owner);
    expect((await admin.refusal(adminApi.inviteOwner, invitation)).code).toBe('already_exists');
    expect(await owner.refusal(api.submitShop)).toMatchObject({
      code: 'profile_incomplete',
      missing: ['addressLine', 'carePhone', 'fssaiNumber', 'licencePhoto'],
    });
    const approval = { id, checks: ['licence' as const] };
    expect((await admin.refusal(adminApi.approveSupplier, approval)).code).toBe('invalid_state');

    const twin = await market().draftShop({ fssaiNumber: '13321001000123' });
    await owner.call(api.updateShop, {
      addressLine: '4 Janpath',
      carePhone: '011-2345 6789',
      fssaiNumber: '१३३२ 1001 000123',
    });
    await owner.call(api.uploadDocument, { kind: 'licence', upload: photo });
    await owner.call(api.submitShop);
    await twin.owner.call(api.submitShop);
    const first = await admin.call(adminApi.listSuppliers, { waiting: true, limit: 1 });
    const cursor = first.nextCursor ?? '';
    const second = await admin.call(adminApi.listSuppliers, { waiting: true, cursor });
    expect([...first.items, ...second.items]).toMatchObject([{ id }, { id: twin.id }]);
    expect((await admin.call(adminApi.listSuppliers, { q: '%' })).items).toMatchObject([{ id }]);
    const file = await admin.call(adminApi.rejectSupplier, { id, reason: 'Blurred photo' });
    expect(file.licenceSharedWith).toEqual([{ id: twin.id, name: twin.name }]);
    expect((await owner.call(api.getShop)).statusReason).toBe('Blurred photo');

    await owner.call(api.submitShop);
    const empty = await admin.refusal(adminApi.approveSupplier, { id, checks: ['upi'] });
    expect(empty).toMatchObject({ code: 'invalid_input', field: 'checks' });
    expect(await admin.call(adminApi.approveSupplier, approval)).toMatchObject({
      approved: true,
      statusReason: null,
      waitingSince: null,
      checks: ['licence'],
    });
    expect((await owner.call(api.listShopHistory)).items).toMatchObject([
      { kind: 'approved' },
      { kind: 'submitted', actorName: 'Mohan Gupta' },
      { kind: 'rejected', reason: 'Blurred photo' },
      { kind: 'submitted' },
      { kind: 'created' },
    ]);
  });

  test('the photo of a lab report that was never given is not kept', async () => {
    const [admin, { id, owner }] = [await market().admin(), await market().draftShop()];
    const paper = { id, kind: 'lab_report', stage: 'current' } as const;
    for (const step of [
      () => owner.call(api.submitShop),
      () => admin.call(adminApi.approveSupplier, { id, checks: [] }),
      () => admin.call(adminApi.approveChanges, { id, checks: [] }),
    ]) {
      await owner.call(api.uploadDocument, { kind: 'lab_report', upload: photo });
      await step();
      expect((await admin.refusal(adminApi.getSupplierDocument, paper)).status).toBe(404);
    }
  });

  test('a file that changes under the admin’s eyes is not approved', async () => {
    const [admin, { id, owner }] = [await market().admin(), await market().draftShop()];
    await owner.call(api.submitShop);
    const approveAfter = async (edit: () => Promise<unknown>) => {
      const { revision } = await admin.call(adminApi.getSupplierFile, { id });
      await edit();
      return (await admin.attempt(adminApi.approveSupplier, { id, revision, checks: [] })).ok;
    };
    const upload = { kind: 'licence', upload: newPhoto } as const;
    expect(await approveAfter(() => owner.call(api.uploadDocument, upload))).toBe(false);
    for (const edit of [{ upiId: 'other@upi' }, { addressLine: 'Elsewhere' }])
      expect(await approveAfter(() => owner.call(api.updateShop, edit))).toBe(false);
    expect(await approveAfter(() => owner.call(api.updateShop, { isOpen: false }))).toBe(true);
  });

  test('after approval vetted changes wait, and badges say only what is still true', async () => {
    const [admin, { id, owner }] = [
      await market().admin(),
      await market().draftShop({ labReport }),
    ];
    expect((await owner.refusal(api.submitShop)).missing).toEqual(['labReportPhoto']);
    await owner.call(api.uploadDocument, { kind: 'lab_report', upload: photo });
    await owner.call(api.submitShop);
    const before = await admin.call(adminApi.approveSupplier, { id, checks: [...trustChecks] });
    const licence = (stage: 'current' | 'requested') =>
      bytesOf(admin.fetch(adminApi.getSupplierDocument, { id, kind: 'licence', stage }));

    await owner.call(api.uploadDocument, { kind: 'licence', upload: newPhoto });
    const edit = { name: before.name, labReport, upiId: 'new@upi', freeFloors: 3 };
    const asked = await owner.call(api.updateShop, edit);
    expect(asked).toMatchObject({ upiId: before.upiId, freeFloors: 3, checks: trustChecks });
    expect(asked.requestedChanges).toEqual({ upiId: 'new@upi' });
    expect([await licence('current'), await licence('requested')]).toEqual([
      photo.bytes,
      newPhoto.bytes,
    ]);

    const now = await market().advance(DAY);
    const changed = await admin.call(adminApi.approveChanges, { id, checks: ['upi'] });
    expect(changed).toMatchObject({ upiId: 'new@upi', requestedChanges: null });
    expect(changed.checks).toEqual(['lab_report', 'address', 'upi']);
    expect(changed.checkDates.map(({ checkedAt }) => new Date(checkedAt) >= now)).toEqual([
      false,
      false,
      true,
    ]);
    expect(await licence('current')).toEqual(newPhoto.bytes);
    const moved = await owner.call(api.updateShop, { addressLine: '9 New Road' });
    expect(moved.checks).toEqual(['lab_report', 'upi']);
  });

  test('a request that is refused, withdrawn or set back changes nothing', async () => {
    const [admin, { id, owner }] = [await market().admin(), await market().shop()];
    const before = await owner.call(api.getShop);
    await owner.call(api.updateShop, { serviceRadiusKm: 25 });
    expect(await owner.call(api.updateShop, { serviceRadiusKm: 5 })).toEqual(before);
    await owner.call(api.uploadDocument, { kind: 'licence', upload: newPhoto });
    expect(await owner.call(api.withdrawChanges)).toEqual(before);
    await owner.call(api.updateShop, NOIDA);
    await admin.call(adminApi.rejectChanges, { id, reason: 'Outside Delhi' });
    expect(await owner.call(api.getShop)).toEqual({ ...before, statusReason: 'Outside Delhi' });
  });

  test('papers and vetted fields are the owner’s alone, and only photos are taken', async () => {
    const { owner, name } = await market().draftShop();
    const staff = await market().member(owner, 'supplier_staff');
    expect((await staff.call(api.updateShop, { name, isOpen: false })).isOpen).toBe(false);
    expect((await staff.refusal(api.updateShop, { upiId: 'mine@upi' })).status).toBe(403);
    expect((await staff.refusal(api.getDocument, { kind: 'licence' })).status).toBe(403);
    for (const [bytes, code] of [
      [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 'unsupported_type'],
      [Buffer.from('%PDF-1.7\n'), 'unsupported_type'],
      [Buffer.concat([photo.bytes], limits.photoBytes + 1), 'too_large'],
    ] as const) {
      const upload = { ...photo, bytes };
      expect((await owner.refusal(api.uploadDocument, { kind: 'licence', upload })).code).toBe(
        code,
      );
    }
    expect(await bytesOf(owner.fetch(api.getDocument, { kind: 'licence' }))).toEqual(photo.bytes);
  });

  test('a licence is warned of at 30 and 7 days, lapses, and starts afresh once renewed', async () => {
    const dayIn = async (days: number) => indianDay(after(await market().advance(0), days * DAY));
    const { id, owner } = await market().shop({ fssaiExpiresOn: await dayIn(31) });
    const noticesAfter = async (days: number) => {
      await market().advance(days * DAY);
      const { items } = await owner.call(api.listNotifications);
      await owner.call(api.markNotificationsRead);
      const fresh = items.filter(({ kind, readAt }) => !readAt && kind.startsWith('licence'));
      return fresh.map(({ kind }) => kind);
    };
    const steps = [
      [0],
      [1, 'licence_expires_in_30_days'],
      [22],
      [1, 'licence_expires_in_7_days'],
      [7],
      [1, 'licence_lapsed'],
    ] as const;
    for (const [days, ...notices] of steps) expect(await noticesAfter(days)).toEqual(notices);
    expect(
      (await owner.call(api.updateShop, { fssaiExpiresOn: await dayIn(5) })).licenceLapsed,
    ).toBe(true);
    await (await market().admin()).call(adminApi.approveChanges, { id, checks: ['licence'] });
    expect((await owner.call(api.getSupplier, { id })).checks).toEqual(['licence']);
    expect(await noticesAfter(0)).toEqual(['licence_expires_in_7_days']);
  });
});
