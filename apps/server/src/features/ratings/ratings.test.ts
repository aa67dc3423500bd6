import { api, DAY, MINUTE } from '@water/core';
import { adminApi } from '@water/core/admin';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { describeOnPostgres, engines, useServer } from '../../../test/support/server';

describe.each(engines)('ratings on %s', (engine) => {
  const market = useServer({ engine });

  async function rated(text: string) {
    const [shop, customer] = [await market().shop(), await market().customer()];
    const order = await market().order(customer, shop, 'delivered');
    const { person } = customer;
    const { id } = await person.call(api.rateOrder, { id: order.id, stars: 2, text });
    const shown = async (stars?: number) =>
      (await person.call(api.listReviews, { id: shop.id, stars })).items;
    const starCounts = async () => (await person.call(api.getSupplier, shop)).starCounts;
    return { shop, customer, person, order, id, shown, starCounts };
  }

  test('only its customer rates an order, once delivered, and edits for 7 days', async () => {
    const { shop, customer, person, order, id, shown, starCounts } = await rated('Late');
    const open = await market().order(customer, shop, 'out_for_delivery');
    const early = await person.refusal(api.rateOrder, { id: open.id, stars: 5 });
    expect(early.code).toBe('invalid_state');
    const edit = { id: order.id, stars: 5 };
    expect((await shop.owner.refusal(api.rateOrder, edit)).status).toBe(404);

    await market().advance(7 * DAY - MINUTE);
    expect(await person.call(api.rateOrder, edit)).toMatchObject({ id, stars: 5, text: null });
    expect(await starCounts()).toEqual([0, 0, 0, 0, 1]);
    expect(await shown(5)).toMatchObject([{ id, edited: true, authorName: 'Asha' }]);
    expect(await shown(2)).toEqual([]);
    await market().advance(MINUTE);
    expect((await person.refusal(api.rateOrder, edit)).cause).toBe('rating_closed');
  });

  test('its own supplier replies once, and phone numbers are masked both ways', async () => {
    const { shop, person, id, shown } = await rated('Ring 98765 43210');
    const reply = { id, text: 'Order direct on ९८७६५४३२१०' };
    const rival = await market().draftShop();
    expect((await rival.owner.refusal(api.replyToReview, reply)).status).toBe(404);
    await shop.owner.call(api.replyToReview, reply);
    expect((await shop.owner.refusal(api.replyToReview, reply)).cause).toBe('already_replied');
    expect(await shown()).toMatchObject([
      { text: 'Ring ••••••••••', reply: 'Order direct on ••••••••••' },
    ]);
    expect((await shop.owner.call(api.listShopReviews)).items).toEqual(await shown());
    expect((await person.call(api.listNotifications)).items[0]?.kind).toBe('review_replied');
  });

  test('its author reads the reply, care number and all, until an edit withdraws it', async () => {
    const { shop, person, order, id, shown } = await rated('Loved it');
    await shop.owner.call(api.updateShop, { carePhone: '011 2600 0011' });
    const text = 'Glad you loved it! Ring 011-26000011';
    await shop.owner.call(api.replyToReview, { id, text });
    await person.call(api.rateOrder, { id: order.id, stars: 2, text: 'Loved it' });
    expect(await person.call(api.getMyReview, order)).toMatchObject({ id, reply: text });

    await person.call(api.rateOrder, { id: order.id, stars: 1, text: 'Seal was broken' });
    expect(await shown()).toMatchObject([
      { text: 'Seal was broken', reply: null, repliedAt: null },
    ]);
    await shop.owner.call(api.replyToReview, { id, text: 'We will replace it' });
    expect(await shown()).toMatchObject([{ reply: 'We will replace it' }]);
  });

  test('hiding keeps the stars, voiding takes them, and an edit escapes neither', async () => {
    const { shop, person, order, id, shown, starCounts } = await rated('Abuse');
    const admin = await market().admin();
    const queue = async () => (await admin.call(adminApi.listAllReviews, { reported: true })).items;
    for (const reason of ['Rude', 'Very rude'])
      await shop.owner.call(api.reportReview, { id, reason });
    expect(await queue()).toMatchObject([{ id, reports: [{ reason: 'Very rude' }] }]);
    await admin.call(adminApi.dismissReports, { id });
    expect([await queue(), (await shown())[0]?.text]).toEqual([[], 'Abuse']);

    await shop.owner.call(api.reportReview, { id, reason: 'Still rude' });
    await admin.call(adminApi.hideReview, { id, reason: 'Abusive' });
    await person.call(api.rateOrder, { id: order.id, stars: 1, text: 'More abuse' });
    expect(await shown()).toMatchObject([
      { stars: 1, text: null, textHidden: true, authorName: null },
    ]);
    expect([await queue(), await starCounts()]).toEqual([[], [1, 0, 0, 0, 0]]);

    await admin.call(adminApi.voidReview, { id, reason: 'A rival wrote it' });
    await person.call(api.rateOrder, { id: order.id, stars: 3, text: 'Again' });
    const revived = await admin.refusal(adminApi.hideReview, { id, reason: 'Abusive' });
    expect(revived.code).toBe('invalid_state');
    expect([await shown(), await starCounts()]).toEqual([[], [0, 0, 0, 0, 0]]);
  });
});

describeOnPostgres('rating, editing, hiding and voiding at once', () => {
  const market = useServer();

  test('leaves the average, count and histogram equal to a recount', async () => {
    const [shop, customer] = [await market().shop(), await market().customer()];
    const admin = await market().admin();
    const step = fc.record({
      order: fc.nat(2),
      action: fc.constantFrom(1, 2, 3, 4, 5, 'hideReview', 'voidReview'),
    });
    const waves = fc.array(fc.array(step, { minLength: 8, maxLength: 12 }), {
      minLength: 2,
      maxLength: 3,
    });
    const property = fc.asyncProperty(waves, async (plan) => {
      const orders = await Promise.all(
        [0, 1, 2].map(() => market().order(customer, shop, 'delivered')),
      );
      const ratingIds: string[] = [];
      for (const wave of plan) {
        await Promise.all(
          wave.map(async ({ order, action }) => {
            if (typeof action === 'number') {
              const verdict = { id: orders[order].id, stars: action };
              ratingIds[order] = (await customer.person.call(api.rateOrder, verdict)).id;
            } else if (ratingIds[order]) {
              const ruling = { id: ratingIds[order], reason: 'Spam' };
              expect([200, 409]).toContain((await admin.fetch(adminApi[action], ruling)).status);
            }
          }),
        );
      }
      const all = await admin.call(adminApi.listAllReviews, { supplierId: shop.id, limit: 100 });
      const stars = all.items
        .filter((item) => item.moderation !== 'void')
        .map((item) => item.stars);
      expect(await customer.person.call(api.getSupplier, shop)).toMatchObject({
        ratingCount: stars.length,
        ratingAvg: stars.reduce((sum, given) => sum + given, 0) / (stars.length || 1),
        starCounts: [1, 2, 3, 4, 5].map((value) => stars.filter((given) => given === value).length),
      });
    });
    await fc.assert(property, { numRuns: 12, endOnFailure: true });
  });
});
