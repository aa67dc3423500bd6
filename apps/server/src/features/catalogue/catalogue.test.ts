import { randomUUID } from 'node:crypto';
import { api, limits } from '@water/core';
import { describe, expect, test } from 'vitest';
import { describeOnPostgres, engines, useServer } from '../../../test/support/server';
import { products } from './tables';

describe.each(engines)('the catalogue on %s', (engine) => {
  const market = useServer({ engine });

  test('an edit from a stale view cannot undo an accept', async () => {
    const shop = await market().shop({ products: [{ inStock: 10 }] });
    const { id } = shop.product;
    await market().order(await market().customer(), shop, 'accepted');
    const stale = { ...shop.product, unitPricePaise: 45_00 };
    expect(await shop.owner.refusal(api.updateProduct, stale)).toMatchObject({
      code: 'stock_changed',
      inStock: 9,
    });
    expect(await shop.owner.call(api.updateProduct, { id })).toEqual({
      ...shop.product,
      inStock: 9,
      expectedInStock: 9,
    });
    await shop.owner.call(api.updateProduct, { ...stale, inStock: undefined });
    expect(await shop.owner.call(api.getProduct, { id })).toMatchObject({
      unitPricePaise: 45_00,
      inStock: 9,
    });
    const fresh = { id, inStock: 30, expectedInStock: 9 };
    expect((await shop.owner.call(api.updateProduct, fresh)).inStock).toBe(30);
  });

  test('a resent draft is one product, and no other supplier can save over it', async () => {
    const [{ owner, product }, rival] = [await market().draftShop(), await market().draftShop()];
    const draft = { ...product, brand: 'Kinly', draftId: randomUUID() };
    await owner.call(api.createProduct, draft);
    await owner.call(api.createProduct, { ...draft, brand: 'Kinley' });
    expect((await rival.owner.refusal(api.createProduct, draft)).field).toBe('draftId');
    expect((await owner.call(api.listProducts)).items).toMatchObject([
      { id: product.id },
      { id: draft.draftId, brand: 'Kinley' },
    ]);
  });

  test('a resent draft undoes no accept, and still takes a corrected stock', async () => {
    const shop = await market().shop();
    const draft = { ...shop.product, brand: 'Kinley', inStock: 10, draftId: randomUUID() };
    await shop.owner.call(api.createProduct, draft);
    const items = [{ productId: draft.draftId, qty: 3 }];
    await market().order(await market().customer(), shop, 'accepted', { items });
    const stocks = [];
    for (const inStock of [10, 25, 25, 2])
      stocks.push((await shop.owner.call(api.createProduct, { ...draft, inStock })).inStock);
    expect(stocks).toEqual([7, 22, 22, 0]);
  });

  test('a brand and size is listed once, however it is spelt, added or renamed', async () => {
    const { owner, products: made } = await market().draftShop({
      products: [{ brand: 'Rail Neer' }, {}],
    });
    const twin = { code: 'already_exists', cause: 'same_product', productId: made[0].id };
    expect(
      await owner.refusal(api.createProduct, { ...made[0], brand: 'railneer ' }),
    ).toMatchObject(twin);
    expect(
      await owner.refusal(api.updateProduct, { id: made[1].id, brand: 'RAIL-NEER' }),
    ).toMatchObject(twin);
    await owner.call(api.updateProduct, { id: made[0].id, brand: 'RailNeer' });
    const bottle = { ...made[0], kind: 'bottle', sizeMl: 1000 } as const;
    const outcomes = await Promise.all(
      [1, 2, 3].map(() => owner.attempt(api.createProduct, bottle)),
    );
    expect(outcomes.filter(({ ok }) => ok)).toHaveLength(1);
  });

  test('an edit leaves an inactive product inactive, and another supplier’s is not found', async () => {
    const shop = await market().draftShop({ products: [{ active: false }] });
    const { id } = shop.product;
    expect((await shop.owner.call(api.updateProduct, { id, inStock: 5 })).active).toBe(false);
    const rival = await market().draftShop();
    for (const endpoint of [api.getProduct, api.updateProduct, api.deleteProduct])
      expect((await rival.owner.refusal(endpoint, { id })).status).toBe(404);
  });

  test('stock comes back for what is still sold, though another line was deleted', async () => {
    const shop = await market().shop({ products: [{}, { brand: 'Kinley' }] });
    const items = shop.products.map(({ id }) => ({ productId: id, qty: 3 }));
    const order = await market().order(await market().customer(), shop, 'accepted', { items });
    await shop.owner.call(api.deleteProduct, shop.product);
    await shop.owner.call(api.failOrder, { id: order.id, reason: 'Van broke down' });
    expect((await shop.owner.call(api.listProducts)).items).toEqual([shop.products[1]]);
  });

  test('the last place goes to one of two additions, and the list pages through all', async () => {
    const { owner, product } = await market().draftShop();
    const { id, ...copy } = product;
    await market()
      .services.db.insert(products)
      .values(Array.from({ length: limits.products - 2 }, () => copy));
    const outcomes = await Promise.all(
      ['Kinley', 'Bailley'].map((brand) => owner.attempt(api.createProduct, { ...copy, brand })),
    );
    expect(outcomes.flatMap((outcome) => (outcome.ok ? [] : outcome.refused))).toMatchObject([
      { code: 'limit_reached', limit: limits.products },
    ]);
    const seen = new Set<string>();
    let cursor: string | undefined;
    do {
      const page = await owner.call(api.listProducts, { cursor, limit: 100 });
      for (const item of page.items) seen.add(item.id);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    expect(seen.size).toBe(limits.products);
  });
});

describeOnPostgres('catalogue edits at the same moment', () => {
  const market = useServer();

  test('leave the card with the cheapest price', async () => {
    const shop = await market().shop({ products: [{}, {}, {}, {}, {}, {}] });
    for (let round = 1; round <= 8; round++) {
      await Promise.all(
        shop.products.map(({ id }, index) =>
          shop.owner.call(api.updateProduct, { id, unitPricePaise: round * 100_00 + index }),
        ),
      );
      const { lat, lon } = await shop.owner.call(api.getShop);
      const { items } = await shop.owner.call(api.searchSuppliers, { lat, lon });
      expect(items[0]?.startingPricePaise).toBe(round * 100_00);
    }
  });
});
