import { api, limits } from '@water/core';
import { and, desc, eq, lt, type SQL } from 'drizzle-orm';
import { sequenceBelow, toPage } from '../../platform/database/paging';
import { route } from '../../platform/http/route';
import { drafted, found, Refusal } from '../../platform/refusal';
import { addresses } from './tables';
import { lockUser } from './users';

function ownedBy(userId: string, id: string): SQL | undefined {
  return and(eq(addresses.id, id), eq(addresses.userId, userId));
}

export const addressRoutes = [
  route(api.listAddresses, async ({ db, user, query }) => {
    const rows = await db
      .select()
      .from(addresses)
      .where(
        and(eq(addresses.userId, user.id), lt(addresses.sequence, sequenceBelow(query.cursor))),
      )
      .orderBy(desc(addresses.sequence))
      .limit(query.limit + 1);
    return toPage(rows, query.limit, (row) => row.sequence);
  }),

  route(api.createAddress, ({ transact, user, body: { draftId, ...fields } }) =>
    transact(async (tx) => {
      await lockUser(tx, user.id);
      const [resent] = draftId
        ? await tx.db.update(addresses).set(fields).where(ownedBy(user.id, draftId)).returning()
        : [];
      if (resent) return resent;
      if ((await tx.db.$count(addresses, eq(addresses.userId, user.id))) >= limits.addresses) {
        throw new Refusal('limit_reached', `At most ${limits.addresses} addresses`, {
          cause: 'addresses',
          limit: limits.addresses,
        });
      }
      return drafted(
        await tx.db
          .insert(addresses)
          .values({ ...fields, id: draftId, userId: user.id })
          .onConflictDoNothing()
          .returning(),
      );
    }),
  ),

  route(api.updateAddress, async ({ db, user, params, body }) => {
    const [address] = await db
      .update(addresses)
      .set({ ...body, userId: user.id })
      .where(ownedBy(user.id, params.id))
      .returning();
    return found(address, 'address');
  }),

  route(api.deleteAddress, async ({ db, user, params }) => {
    const [address] = await db.delete(addresses).where(ownedBy(user.id, params.id)).returning();
    return found(address, 'address');
  }),
];
