import { catalogueEndpoints as api } from '@water/core';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { createProduct, deleteProduct, listProducts, readProduct, updateProduct } from './products';

export const catalogue: Feature = {
  routes: [
    route(api.listProducts, ({ db, user, query }) => listProducts(db, user.supplierId, query)),
    route(api.getProduct, ({ db, user, params }) => readProduct(db, user.supplierId, params.id)),
    route(api.createProduct, ({ transact, user, body }) =>
      transact(({ db }) => createProduct(db, user.supplierId, body)),
    ),
    route(api.updateProduct, ({ transact, user, params, body }) =>
      transact(({ db }) => updateProduct(db, user.supplierId, params.id, body)),
    ),
    route(api.deleteProduct, ({ transact, user, params }) =>
      transact(({ db }) => deleteProduct(db, user.supplierId, params.id)),
    ),
  ],
};
