import { catalogueEndpoints as api, type Product } from '@water/core';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import type { Member } from '../../platform/principal';
import type { Transact, Tx } from '../../platform/services';
import { announceAccountChange } from '../../platform/sockets/broadcast';
import { createProduct, deleteProduct, listProducts, readProduct, updateProduct } from './products';

function forEditing(product: Product): Product & { expectedInStock: number } {
  return { ...product, expectedInStock: product.inStock };
}

function changeCatalogue(
  { transact, user }: { transact: Transact; user: Member },
  change: (tx: Tx, supplierId: string) => Promise<Product>,
): Promise<ReturnType<typeof forEditing>> {
  return transact(async (tx) => {
    announceAccountChange(tx, `supplier:${user.supplierId}`);
    return forEditing(await change(tx, user.supplierId));
  });
}

export const catalogue: Feature = {
  routes: [
    route(api.listProducts, async ({ db, user, query }) => {
      const page = await listProducts(db, user.supplierId, query);
      return { ...page, items: page.items.map(forEditing) };
    }),
    route(api.getProduct, ({ db, user, params }) =>
      readProduct(db, user.supplierId, params.id).then(forEditing),
    ),
    route(api.createProduct, (call) =>
      changeCatalogue(call, (tx, supplierId) => createProduct(tx, supplierId, call.body)),
    ),
    route(api.updateProduct, (call) =>
      changeCatalogue(call, (tx, supplierId) =>
        updateProduct(tx, supplierId, call.params.id, call.body),
      ),
    ),
    route(api.deleteProduct, (call) =>
      changeCatalogue(call, ({ db }, supplierId) => deleteProduct(db, supplierId, call.params.id)),
    ),
  ],
};
