import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { prepared } from '../../platform/database/prepared';
import { problems } from '../problems/tables';
import { chatReports } from './tables';

const id = sql.placeholder('id');

const selectOpenings = prepared((db) =>
  db
    .select({ orderId: chatReports.orderId })
    .from(chatReports)
    .where(eq(chatReports.orderId, id))
    .unionAll(
      db
        .select({ orderId: problems.orderId })
        .from(problems)
        .where(and(eq(problems.orderId, id), eq(problems.escalation, 'customer'))),
    ),
);

/** Only a party's own act opens a chat: a problem that reaches an admin by itself does not. */
export async function isOpenToAdmins(db: Db, orderId: string): Promise<boolean> {
  return (await selectOpenings(db).execute({ id: orderId })).length > 0;
}
