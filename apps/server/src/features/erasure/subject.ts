import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { found } from '../../platform/refusal';
import { users } from '../accounts/tables';
import type { UserRow } from '../accounts/users';

/** The person whose data is counted, downloaded or erased. */
export interface Subject extends UserRow {
  /** The supplier that has no owner but them. */
  soleSupplierId: string | null;
}

/** For a query that reads `users`. */
export const soleSupplierId = sql`(case when ${users.isOwner} and not exists (
  select from ${users} partner
  where partner.supplier_id = ${users.supplierId} and partner.is_owner and partner.id <> ${users.id}
) then ${users.supplierId} end)`;

export async function readSubject(db: Db, userId: string): Promise<Subject> {
  const [subject] = await db
    // Nested, because Drizzle drops the table's name from a lone table's own select list.
    .select({ ...getTableColumns(users), soleSupplierId: sql<string | null>`${soleSupplierId}` })
    .from(users)
    .where(eq(users.id, userId));
  return found(subject, 'user');
}
