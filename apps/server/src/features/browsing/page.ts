import { indianDay, type Product, type SupplierPage } from '@water/core';
import { and, eq, not, sql } from 'drizzle-orm';
import { packed } from '../../platform/database/packed';
import { prepared } from '../../platform/database/prepared';
import { found } from '../../platform/refusal';
import type { Scope } from '../../platform/services';
import { isBlockedBy } from '../blocks/conditions';
import { products } from '../catalogue/tables';
import { ownTrackRecord, profileColumns, profileOf } from './profile';
import { maskBrand, maskPhones } from '../suppliers/mask';
import { isListed } from '../suppliers/reach';
import { suppliers } from '../suppliers/tables';
import { trackRecords } from '../track-record/tables';

/** Cans first, then cheapest first. */
const activeProducts = sql<Product[]>`(
  select coalesce(json_agg(product order by kind desc, "unitPricePaise", id), '[]') from (
    select ${products.id}, ${products.supplierId} as "supplierId", ${products.brand}, ${products.kind},
      ${products.sizeMl} as "sizeMl", ${products.unitPricePaise} as "unitPricePaise",
      ${products.inStock} as "inStock", ${products.active}
    from ${products} where ${products.supplierId} = ${suppliers.id} and ${products.active}
  ) as product)`;

const viewer = sql.placeholder('viewerId');

const selectPage = prepared((db) =>
  db
    .select({
      supplier: packed({
        ...profileColumns,
        products: activeProducts,
        hidden: isBlockedBy('customer', viewer),
      }),
    })
    .from(suppliers)
    .leftJoin(trackRecords, ownTrackRecord)
    .where(
      and(
        eq(suppliers.id, sql.placeholder('id')),
        isListed(sql.placeholder('today')),
        not(isBlockedBy('supplier', viewer)),
      ),
    ),
);

export async function readSupplierPage(
  { db, now }: Scope,
  id: string,
  viewerId: string,
): Promise<SupplierPage> {
  const [row] = await selectPage(db).execute({ id, viewerId, today: indianDay(now) });
  const supplier = found(row?.supplier, 'supplier');
  const { addressLine, emptiesTerms, carePhone } = supplier;
  return {
    ...profileOf(supplier, now),
    hidden: supplier.hidden,
    addressLine: maskPhones(addressLine, carePhone),
    emptiesTerms: maskPhones(emptiesTerms, carePhone),
    products: supplier.products.map(maskBrand),
  };
}
