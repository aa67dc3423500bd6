import { randomUUID } from 'node:crypto';
import { api, limits } from '@water/core';
import { expect, test } from 'vitest';
import { useServer } from '../../../test/support/server';

const market = useServer();

test('an edit changes only what it names, and only for its owner', async () => {
  const { person, address } = await market().customer({ landmark: 'Blue gate', floor: 3 });
  const stranger = await market().person();
  expect((await stranger.refusal(api.updateAddress, { id: address.id, floor: 9 })).status).toBe(
    404,
  );
  expect((await stranger.refusal(api.deleteAddress, { id: address.id })).status).toBe(404);
  expect(await person.call(api.updateAddress, { id: address.id, hasLift: true })).toEqual({
    ...address,
    hasLift: true,
  });
  expect(await person.refusal(api.updateAddress, { id: address.id, floor: 41 })).toMatchObject({
    code: 'invalid_input',
    field: 'floor',
    limit: 40,
  });
});

test('a resent draft is one address, and nobody else can save over it', async () => {
  const { person, address } = await market().customer();
  const draft = { ...address, isDefault: false, draftId: randomUUID() };
  await person.call(api.createAddress, draft);
  await person.call(api.createAddress, { ...draft, floor: 7 });
  const stranger = await market().person();
  expect((await stranger.refusal(api.createAddress, draft)).field).toBe('draftId');
  expect((await person.call(api.listAddresses)).items).toEqual([
    { ...address, id: draft.draftId, isDefault: false, floor: 7 },
    address,
  ]);
});

test('addresses saved at once stop at the limit, and all fit one page', async () => {
  const { person, address } = await market().customer();
  const saves = await Promise.all(
    Array.from({ length: 35 }, () => person.attempt(api.createAddress, address)),
  );
  expect(saves.filter(({ ok }) => !ok)).toHaveLength(6);
  expect(await person.refusal(api.createAddress, address)).toMatchObject({
    code: 'limit_reached',
    limit: limits.addresses,
  });
  expect(await person.call(api.listAddresses)).toMatchObject({
    items: { length: limits.addresses },
    nextCursor: null,
  });
});

test('the first address is the default until another is made it, and there is always one', async () => {
  const { person, address: home } = await market().customer();
  const add = (label: string) =>
    person.call(api.createAddress, { ...home, label, isDefault: undefined });
  const defaults = async () =>
    (await person.call(api.listAddresses)).items.filter((it) => it.isDefault).map((it) => it.label);
  const [work, parents] = [await add('Work'), await add('Parents')];
  await person.call(api.updateAddress, { id: home.id, isDefault: false });
  expect(await defaults()).toEqual(['Home']);

  await Promise.all(
    [work, parents].map(({ id }) => person.call(api.updateAddress, { id, isDefault: true })),
  );
  expect(await defaults()).toHaveLength(1);
  await person.call(api.updateAddress, { id: parents.id, isDefault: true });
  await person.call(api.deleteAddress, home);
  expect(await defaults()).toEqual(['Parents']);
  await person.call(api.deleteAddress, parents);
  expect(await defaults()).toEqual(['Work']);
});
