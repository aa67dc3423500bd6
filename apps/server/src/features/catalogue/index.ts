import { catalogueEndpoints as api, type Product } from '@water/core';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { createProduct, deleteProduct, listProducts, readProduct, updateProduct } from './products';

function forEditing(product: Product): Product & { expectedInStock: number } {
  return { ...product, expectedInStock: product.inStock };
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
    route(api.createProduct, ({ transact, user, body }) =>
      transact((tx) => createProduct(tx, user.supplierId, body)).then(forEditing),
    ),
    route(api.updateProduct, ({ transact, user, params, body }) =>
      transact((tx) => updateProduct(tx, user.supplierId, params.id, body)).then(forEditing),
    ),
    route(api.deleteProduct, ({ transact, user, params }) =>
      transact(({ db }) => deleteProduct(db, user.supplierId, params.id)).then(forEditing),
    ),
  ],
};
