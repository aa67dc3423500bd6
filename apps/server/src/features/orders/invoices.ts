import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { prepared } from '../../platform/database/prepared';
import { only } from '../../platform/database/rows';
import type { Tx } from '../../platform/services';
import { users } from '../accounts/tables';
import { settings } from '../settings/tables';
import { suppliers } from '../suppliers/tables';
import { invoices, orders } from './tables';

type Heading = typeof invoices.$inferSelect;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it
const selectTodaysHeading = (db: Db) =>
  db
    .select({
      orderId: orders.id,
      customerName: users.name,
      supplierAddress: suppliers.addressLine,
      operatorName: settings.operatorName,
    })
    .from(orders)
    .innerJoin(suppliers, eq(suppliers.id, orders.supplierId))
    .leftJoin(users, eq(users.id, orders.customerId))
    .crossJoin(settings)
    .where(eq(orders.id, sql.placeholder('orderId')));

const insertHeading = prepared((db) => db.insert(invoices).select(selectTodaysHeading(db)));

export async function issueInvoice(tx: Tx, orderId: string): Promise<void> {
  await insertHeading(tx.db).execute({ orderId });
}

/** As issued or, for an order that has not been delivered, as things stand today. */
export async function invoiceHeading(db: Db, orderId: string): Promise<Heading> {
  const [issued] = await db.select().from(invoices).where(eq(invoices.orderId, orderId));
  return issued ?? only(await selectTodaysHeading(db).execute({ orderId }));
}
