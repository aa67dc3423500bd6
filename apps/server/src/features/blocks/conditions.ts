import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { isAvailable } from '../suppliers/reach';
import { blocks } from './tables';

// Each speaks of a row of `suppliers`. They name their tables, which Drizzle leaves out of the select
// list of a query with no join.

type Given = SQLWrapper | string;

export function isBlockedBy(madeBy: 'supplier' | 'customer', customerId: Given): SQL<boolean> {
  return sql`exists (select from ${blocks} as block where block.customer_id = ${customerId}
    and block.supplier_id = suppliers.id and block.made_by = ${sql.raw(`'${madeBy}'`)})`;
}

/** Where this fails, the refusal is `supplier_unavailable`. A customer may order from one they hid. */
export function isAvailableTo(customerId: Given, today: Given): SQL<boolean> {
  return sql`(${isAvailable(today)} and not ${isBlockedBy('supplier', customerId)})`;
}

/** Neither blocked nor hidden. The customer's list is read once for a whole search. */
export function isShownTo(customerId: Given): SQL<boolean> {
  return sql`suppliers.id <> all(array(
    select block.supplier_id from ${blocks} as block where block.customer_id = ${customerId}))`;
}
