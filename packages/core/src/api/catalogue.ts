import { z } from 'zod';
import { limits } from '../limits';
import { productKinds } from '../pricing';
import { defineEndpoints } from './endpoint';
import * as field from './fields';

const stock = field.wholeNumber(0, limits.stock);

const productFields = z.object({
  brand: field.name,
  kind: z.enum(productKinds),
  sizeMl: field.wholeNumber(1, 100_000),
  unitPricePaise: field.wholeNumber(1, limits.unitPricePaise),
  inStock: stock,
  active: z.boolean(),
});

export const productInput = productFields.extend({ active: z.boolean().default(true) });

export const productSchema = productFields.extend({ id: field.id, supplierId: field.id });
export type Product = z.output<typeof productSchema>;

/** Repeats the stock as `expectedInStock`, so that a product read, edited and sent back undoes no accept. */
const ownProductSchema = productSchema.extend({ expectedInStock: stock });

export const catalogueEndpoints = defineEndpoints({
  listProducts: {
    method: 'GET',
    path: '/supplier/products',
    summary: 'My catalogue, inactive products too',
    access: 'staff',
    query: field.pageQuery,
    reply: field.pageOf(ownProductSchema),
  },
  getProduct: {
    method: 'GET',
    path: '/supplier/products/:id',
    summary: 'One of my products',
    access: 'staff',
    params: field.idParam,
    reply: ownProductSchema,
  },
  createProduct: {
    method: 'POST',
    path: '/supplier/products',
    summary: 'Add a product',
    access: 'staff',
    body: productInput.extend({ draftId: field.draftId }),
    reply: ownProductSchema,
  },
  updateProduct: {
    method: 'PATCH',
    path: '/supplier/products/:id',
    summary:
      'Edit a product. With `expectedInStock`, a stock edit is refused if the stock has moved since',
    access: 'staff',
    params: field.idParam,
    body: productFields.extend({ expectedInStock: stock, was: field.was }).partial(),
    reply: ownProductSchema,
  },
  deleteProduct: {
    method: 'DELETE',
    path: '/supplier/products/:id',
    summary: 'Delete a product; orders keep their own copy',
    access: 'staff',
    params: field.idParam,
    reply: ownProductSchema,
  },
});
