import { api, DAY, deletionDays, ERASED_MARK } from '@water/core';
import { adminApi } from '@water/core/admin';
import { expect, test } from 'vitest';
import type { Person } from '../../../test/support/client';
import { eraseAtOnce, requestDeletion, tracesOf } from '../../../test/support/deletion';
import { photo } from '../../../test/support/market';
import { useServer } from '../../../test/support/server';

const market = useServer();
const downloadOf = async (person: Person) => (await person.fetch(api.downloadMyData)).json();

/** With an admin, and each party's words start with `mark`. */
async function arrange(mark: string) {
  const [shop, customer] = [await market().shop(), await market().customer()];
  const [{ person }, staff] = [customer, await market().member(shop.owner, 'supplier_staff')];
  const { id } = await market().order(customer, shop, 'delivered');
  await person.call(api.reportProblem, { id, kind: 'behaviour', text: `${mark} report` });
  await person.call(api.addProblemPhoto, { id, upload: photo });
  await staff.call(api.answerProblem, { id, refundPaise: 0, text: `${mark} answer` });
  await person.call(api.escalateProblem, { id, text: `${mark} objection` });
  await person.call(api.reportChat, { id, reason: `${mark} chat` });
  await staff.call(api.reportChat, { id, reason: `${mark} retort` });
  return { id, shop, person, staff, admin: await market().admin() };
}

test('an open problem holds erasure back, which then takes every word and the photo', async () => {
  const { id, person, admin } = await arrange('Quokka');
  expect(await downloadOf(person)).toMatchObject({
    problems: [{ orderId: id, text: 'Quokka report', objection: 'Quokka objection' }],
    problemPhotos: [{ orderId: id }],
    chatReports: [{ reason: 'Quokka chat' }],
  });
  expect((await person.call(api.previewDeletion)).open).toMatchObject([{ waitsFor: 'problem' }]);
  await requestDeletion(person);
  await market().advance((deletionDays.due + 1) * DAY);
  expect((await person.call(api.getDeletion)).status).toBe('pending');

  await admin.call(adminApi.decideProblem, { id, upheld: true, reason: 'Quokka reason' });
  await market().advance(DAY);
  expect(await tracesOf(market(), ['Quokka', person.id])).toEqual([]);
  expect(await admin.call(api.getProblem, { id })).toMatchObject({
    outcome: 'upheld',
    hasPhoto: false,
  });
});

test('a problem outlives its customer, for an admin to close without storing words in it', async () => {
  const { id, person, admin } = await arrange('Numbat');
  await eraseAtOnce(market(), person);
  await admin.call(adminApi.decideProblem, { id, upheld: false, reason: 'Asha has gone' });
  expect(await admin.call(adminApi.getProblemFile, { id })).toMatchObject({
    customerPhone: null,
    problem: { outcome: 'dismissed', text: null, reason: null },
  });
});

test('staff and drivers take their own words and links with them', async () => {
  const { id, shop, person, staff } = await arrange('Bilby');
  expect((await downloadOf(staff)).problemAnswers).toMatchObject([{ answer: 'Bilby answer' }]);
  for (const member of [staff, shop.driver]) await eraseAtOnce(market(), member);
  const theirs = ['Bilby answer', 'Bilby retort', staff.id, shop.driver.id];
  expect(await tracesOf(market(), theirs)).toEqual([]);
  expect(await person.call(api.getProblem, { id })).toMatchObject({
    text: 'Bilby report',
    answer: ERASED_MARK,
  });
});
