import { api, DAY, MINUTE } from '@water/core';
import { adminApi } from '@water/core/admin';
import { expect, test } from 'vitest';
import { CONNAUGHT_PLACE, newPhone } from '../../../test/support/market';
import { useServer } from '../../../test/support/server';

const market = useServer();
const business = { businessName: 'Gupta Water', addressLine: '4 Ring Road' };

async function invitationTexts(...phones: string[]) {
  await market().advance(MINUTE);
  return market().sms.sent.filter((sms) => sms.template === 'invited' && phones.includes(sms.phone))
    .length;
}

test('a request is declined with a reason, asked again, and granted once as an invitation', async () => {
  const [seller, admin] = [await market().person(), await market().admin()];
  const first = await seller.call(api.askToJoin, business);
  await admin.call(adminApi.declineJoinRequest, { id: first.id, reason: 'No licence' });
  expect((await seller.call(api.getJoinRequest)).request?.declineReason).toBe('No licence');
  expect((await admin.call(adminApi.listJoinRequests)).items).toEqual([]);

  const { id } = await seller.call(api.askToJoin, { ...business, note: 'Licensed now' });
  expect((await admin.call(adminApi.listJoinRequests)).items).toMatchObject([
    { id, phone: seller.phone },
  ]);
  const grant = {
    name: 'Gupta Water',
    ...CONNAUGHT_PLACE,
    serviceRadiusKm: 3,
    ownerPhone: seller.phone,
    joinRequestId: id,
  };
  const made = await admin.call(adminApi.createSupplier, grant);
  expect((await admin.call(adminApi.createSupplier, grant)).id).toBe(made.id);
  expect((await admin.refusal(adminApi.createSupplier, { ...grant, name: 'Twin' })).code).toBe(
    'invalid_state',
  );
  expect(await invitationTexts(seller.phone)).toBe(1);
  expect((await seller.call(api.getMe)).role).toBe('customer');
  expect((await market().join(seller)).user).toMatchObject({ supplierId: made.id, isOwner: true });
});

test('nobody can be pestered: one SMS from a supplier a day, and no repeat for 7 days after a no', async () => {
  const [{ owner }, person] = [await market().shop(), await market().person()];
  const offer = { phone: person.phone, role: 'driver' } as const;
  await owner.call(api.revokeInvitation, { id: (await owner.call(api.inviteMember, offer)).id });
  const { id } = await owner.call(api.inviteMember, offer);
  expect(await invitationTexts(person.phone)).toBe(1);
  await person.call(api.declineInvitation, { id });
  await market().advance(6 * DAY);
  expect((await owner.refusal(api.inviteMember, offer)).cause).toBe('invitation_declined');
  await market().advance(DAY);
  await owner.call(api.inviteMember, offer);
  expect(await invitationTexts(person.phone)).toBe(2);

  const crowd = Array.from({ length: 22 }, newPhone);
  await Promise.all(crowd.map((phone) => owner.call(api.inviteMember, { ...offer, phone })));
  expect(await invitationTexts(person.phone, ...crowd)).toBe(1 + 20);
});

test('only a draft can be corrected or deleted, and its people become customers', async () => {
  const [draft, live, admin] = [
    await market().draftShop(),
    await market().shop(),
    await market().admin(),
  ];
  await admin.call(adminApi.correctDraft, { id: draft.id, name: 'Jamuna Water' });
  expect((await draft.owner.call(api.getShop)).name).toBe('Jamuna Water');
  expect((await admin.refusal(adminApi.correctDraft, { id: live.id, name: 'X' })).code).toBe(
    'invalid_state',
  );

  await live.owner.call(api.inviteMember, { phone: newPhone(), role: 'driver' });
  expect((await admin.refusal(adminApi.deleteDraft, { id: live.id })).code).toBe('invalid_state');
  expect((await live.owner.call(api.listTeamInvitations)).items).toHaveLength(1);
  await admin.call(adminApi.deleteDraft, { id: draft.id });
  expect((await admin.refusal(adminApi.getSupplierFile, { id: draft.id })).code).toBe('not_found');
  for (const person of [draft.owner, draft.driver])
    expect(await person.call(api.getMe)).toMatchObject({ role: 'customer', isOwner: false });
});
