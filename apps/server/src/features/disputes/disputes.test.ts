import { api, DAY, HOUR, limits, MINUTE, type ProblemKind, trackRecordRules } from '@water/core';
import { adminApi } from '@water/core/admin';
import { expect, test } from 'vitest';
import { photo } from '../../../test/support/market';
import { entryFor, noticesOf } from '../../../test/support/orders';
import { problemAt, type ProblemStage } from '../../../test/support/problems';
import { useServer } from '../../../test/support/server';

const market = useServer();
const said = { kind: 'seal', text: 'The seal was broken' } as const;

async function arrange(stage: ProblemStage, kind?: ProblemKind) {
  const [shop, customer] = [await market().shop(), await market().customer()];
  const { id, totalPaise } = await problemAt(market(), customer, shop, stage, kind);
  const { person } = customer;
  const read = () => person.call(api.getProblem, { id });
  const admin = await market().admin();
  return { id, totalPaise, shop, customer, person, owner: shop.owner, admin, read };
}

test('a delivered order takes one report, for 3 days', async () => {
  const [shop, customer] = [await market().shop(), await market().customer()];
  const { person } = customer;
  const underWay = await market().order(customer, shop, 'out_for_delivery');
  expect(await person.refusal(api.reportProblem, { id: underWay.id, ...said })).toMatchObject({
    code: 'invalid_state',
  });
  const { id } = await market().order(customer, shop, 'delivered');
  const late = await market().order(customer, shop, 'delivered');
  await market().advance(3 * DAY - MINUTE);
  const { problem } = await person.call(api.reportProblem, { id, ...said });
  expect(problem).toMatchObject({ status: 'open', kind: 'seal' });
  expect(await person.refusal(api.reportProblem, { id, ...said, kind: 'taste' })).toMatchObject({
    cause: 'problem_reported',
  });
  await market().advance(MINUTE);
  expect(await person.refusal(api.reportProblem, { id: late.id, ...said })).toMatchObject({
    cause: 'problem_too_late',
  });

  expect(await noticesOf(shop.owner, { id })).toContain('problem_reported');
  for (const party of [person, shop.owner])
    expect((await party.call(api.listOrders, { view: 'problems' })).items).toMatchObject([{ id }]);
  expect((await shop.driver.call(api.listOrders, { view: 'problems' })).items).toEqual([]);
  expect((await shop.driver.call(api.getOrder, { id })).problem).toBeNull();
});

test('an answer refunds up to what was paid, and changes neither invoice nor fee', async () => {
  const { id, totalPaise, person, owner, read } = await arrange('open');
  const invoice = await person.call(api.getInvoice, { id });
  const tooMuch = { id, refundPaise: totalPaise + 1, text: 'Sorry' };
  expect(await owner.refusal(api.answerProblem, tooMuch)).toMatchObject({
    field: 'refundPaise',
    limit: totalPaise,
  });
  const { refund } = await owner.call(api.answerProblem, { ...tooMuch, refundPaise: totalPaise });
  expect(refund).toMatchObject({ status: 'due', cause: 'problem', amountPaise: totalPaise });
  await person.call(api.acceptAnswer, { id });
  expect(await read()).toMatchObject({ status: 'closed', outcome: 'accepted', dueAt: null });
  expect(await person.refusal(api.escalateProblem, { id })).toMatchObject({
    cause: 'problem_moved_on',
  });
  expect(await person.call(api.getInvoice, { id })).toEqual(invoice);
});

test('cash that nobody recorded cannot be refunded until it is', async () => {
  const [shop, customer] = [await market().shop(), await market().customer()];
  const { id } = await market().order(customer, shop, 'delivered');
  await customer.person.call(api.reportProblem, { id, ...said });
  const answer = { id, refundPaise: 1, text: 'Sorry' };
  expect(await shop.owner.refusal(api.answerProblem, answer)).toMatchObject({ limit: 0 });
  await shop.owner.call(api.collectCash, { id });
  expect((await shop.owner.call(api.answerProblem, answer)).refund?.amountPaise).toBe(1);
});

test('declining a doubled payment’s refund leaves the problem’s', async () => {
  const [shop, customer] = [await market().shop(), await market().customer()];
  const order = await market().order(customer, shop, 'out_for_delivery');
  const [{ id }, second] = [order, await market().member(shop.owner, 'driver')];
  await shop.driver.call(api.collectCash, { id });
  await shop.owner.call(api.assignDriver, { id, driverId: second.id });
  await second.call(api.collectCash, { id });
  await second.call(api.enterCode, entryFor(order));
  await customer.person.call(api.reportProblem, { id, ...said });
  const answered = await shop.owner.call(api.answerProblem, {
    id,
    refundPaise: 10_00,
    text: 'Sorry',
  });
  expect(answered.refund).toMatchObject({
    status: 'review',
    amountPaise: order.totalPaise + 10_00,
  });
  const admin = await market().admin();
  const ruling = { id, from: 'review', status: 'declined', reason: 'Paid once' } as const;
  const { refund } = await admin.call(adminApi.settleRefund, ruling);
  expect(refund).toMatchObject({ status: 'due', amountPaise: 10_00 });
});

test('the supplier’s silence goes to an admin, and the customer’s is acceptance', async () => {
  const [ignored, answered] = [await arrange('open'), await arrange('answered')];
  const { dueAt } = await ignored.read();
  await market().advance(24 * HOUR - MINUTE);
  expect((await ignored.read()).status).toBe('open');
  await market().advance(HOUR);
  expect(await ignored.read()).toMatchObject({
    status: 'with_admin',
    escalation: 'supplier_silent',
    escalatedAt: dueAt,
  });
  const late = { id: ignored.id, refundPaise: 0, text: 'Sorry' };
  expect((await ignored.owner.refusal(api.answerProblem, late)).cause).toBe('problem_moved_on');
  expect((await answered.read()).status).toBe('answered');
  await market().advance(2 * DAY);
  expect(await answered.read()).toMatchObject({ outcome: 'unopposed', refundPaise: 10_00 });
  expect(await noticesOf(answered.person, answered)).toContain('problem_unopposed');
});

test('an admin’s refund includes the supplier’s, which stands whatever is decided', async () => {
  const { id, person, owner, admin, read } = await arrange('with_admin');
  await person.call(api.setRefundUpiId, { id, upiId: 'asha@upi' });
  await owner.call(api.markRefundSent, { id });
  const decision = { id, upheld: true, refundPaise: 25_00, reason: 'The photo shows it' };
  const { refund } = await admin.call(adminApi.decideProblem, decision);
  expect(refund).toMatchObject({ status: 'due', amountPaise: 15_00 });
  expect(await read()).toMatchObject({ outcome: 'upheld', refundPaise: 25_00 });
  expect((await owner.call(api.getProblem, { id })).reason).toBe(decision.reason);

  const other = await arrange('with_admin');
  const dismissal = { ...decision, id: other.id, upheld: false };
  expect((await admin.refusal(adminApi.decideProblem, dismissal)).field).toBe('refundPaise');
  const dismissed = await admin.call(adminApi.decideProblem, { ...dismissal, refundPaise: 0 });
  expect(dismissed).toMatchObject({
    problem: { outcome: 'dismissed' },
    refund: { amountPaise: 10_00 },
  });
});

test('three customers doubting the water in 7 days go to the head of the queue', async () => {
  const ordinary = await arrange('with_admin', 'other');
  const serious = await arrange('with_admin', 'seal');
  const { shop, customer, owner, admin, ...stale } = await arrange('answered', 'taste');
  await market().advance(7 * DAY);
  const doubt = async (stage: ProblemStage, kind: ProblemKind, by = market().customer()) =>
    problemAt(market(), await by, shop, stage, kind);
  const regular = market().customer();
  const [answered, again] = [
    await doubt('answered', 'seal', regular),
    await doubt('open', 'taste', regular),
  ];
  const unrelated = await doubt('open', 'behaviour', Promise.resolve(customer));
  const accepting = await market().customer();
  const accepted = await problemAt(market(), accepting, shop, 'answered', 'seal');
  await accepting.person.call(api.acceptAnswer, { id: accepted.id });
  const third = await doubt('open', 'taste');
  expect(third.problem?.status).toBe('with_admin');

  const queue: string[] = [];
  for (let cursor: string | null | undefined; cursor !== null;) {
    const page = await admin.call(adminApi.listProblems, {
      status: 'with_admin',
      limit: 2,
      cursor,
    });
    queue.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  const ours = [answered, again, third, serious, ordinary].map(({ id }) => id);
  const others = [stale, unrelated, accepted].map(({ id }) => id);
  expect(queue.filter((id) => [...ours, ...others].includes(id))).toEqual(ours);

  const side = await owner.call(api.answerProblem, {
    id: third.id,
    refundPaise: 0,
    text: 'New lot',
  });
  expect(side.problem).toMatchObject({ status: 'with_admin', dueAt: null });
});

test('only upheld problems show in the public record', async () => {
  const { shop, customer, person, admin, id } = await arrange('answered');
  await person.call(api.acceptAnswer, { id });
  for (const upheld of [true, false]) {
    const sent = await problemAt(market(), customer, shop, 'with_admin');
    await admin.call(adminApi.decideProblem, { id: sent.id, upheld, reason: 'Looked into it' });
  }
  for (let made = 3; made < trackRecordRules.minOrders; made++)
    await market().order(await market().customer(), shop, 'delivered');
  await market().advance(1);
  expect((await person.call(api.getSupplier, { id: shop.id })).trackRecord?.problemRate).toBe(0.1);
});

test('a photo has the papers’ limits, and cannot be swapped', async () => {
  const { id, person, owner, read } = await arrange('open');
  const send = (bytes: Uint8Array) =>
    person.refusal(api.addProblemPhoto, { id, upload: { ...photo, bytes } });
  expect((await send(Buffer.from('<svg onload="alert(1)"/>'))).code).toBe('unsupported_type');
  expect((await send(new Uint8Array(limits.photoBytes + 1))).code).toBe('too_large');
  expect((await read()).hasPhoto).toBe(false);
  await person.call(api.addProblemPhoto, { id, upload: photo });
  const shown = await owner.fetch(api.getProblemPhoto, { id });
  expect(new Uint8Array(await shown.arrayBuffer())).toEqual(photo.bytes);
  expect((await send(photo.bytes.with(45, 0))).cause).toBe('problem_has_photo');
});

test('a customer with an open problem cannot become staff', async () => {
  const { person, owner } = await arrange('open');
  const { id } = await owner.call(api.inviteMember, { phone: person.phone, role: 'driver' });
  expect((await person.refusal(api.acceptInvitation, { id })).cause).toBe('open_problems');
});
