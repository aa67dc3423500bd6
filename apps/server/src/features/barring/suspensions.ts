import { field } from '@water/core';
import { adminApi } from '@water/core/admin';
import { desc, eq, isNotNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import { readCursor, toPage } from '../../platform/database/paging';
import { only } from '../../platform/database/rows';
import { route } from '../../platform/http/route';
import { Refusal } from '../../platform/refusal';
import { markRepeat } from '../../platform/repeats';
import type { Tx } from '../../platform/services';
import { announceAccountChange } from '../../platform/sockets/broadcast';
import { users } from '../accounts/tables';
import { lockUser, type UserRow } from '../accounts/users';
import { notify } from '../notifications/notify';

const cursorKey = z.tuple([field.instantInput, field.id]);

/** A reason suspends, or replaces the reason of a suspension. Null lifts it. */
async function setSuspension(tx: Tx, id: string, reason: string | null): Promise<UserRow> {
  const user = await lockUser(tx, id);
  if (user.role !== 'customer')
    throw new Refusal('invalid_state', 'Only a customer can be suspended');
  if (user.suspensionReason === reason) {
    markRepeat(tx);
    return user;
  }
  const suspendedAt = reason === null ? null : (user.suspendedAt ?? tx.now);
  const rows = await tx.db
    .update(users)
    .set({ suspendedAt, suspensionReason: reason })
    .where(eq(users.id, id))
    .returning();
  await notify(tx, { userId: id }, suspendedAt ? 'account_suspended' : 'account_reinstated');
  announceAccountChange(tx, `user:${id}`);
  return only(rows);
}

export const suspensionRoutes = [
  route(adminApi.suspendCustomer, ({ transact, params, body }) =>
    transact((tx) => setSuspension(tx, params.id, body.reason)),
  ),

  route(adminApi.reinstateCustomer, ({ transact, params }) =>
    transact((tx) => setSuspension(tx, params.id, null)),
  ),

  route(adminApi.listSuspendedCustomers, async ({ db, query }) => {
    const last = readCursor(query.cursor, cursorKey);
    const rows = await db
      .select()
      .from(users)
      .where(
        last
          ? sql`${isNotNull(users.suspendedAt)}
              and (${users.suspendedAt}, ${users.id}) < (${last[0]}::timestamptz, ${last[1]}::uuid)`
          : isNotNull(users.suspendedAt),
      )
      .orderBy(desc(users.suspendedAt), desc(users.id))
      .limit(query.limit + 1);
    return toPage(rows, query.limit, ({ suspendedAt, id }) => [suspendedAt, id]);
  }),
];
