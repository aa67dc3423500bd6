import { api, limits } from '@water/core';
import { and, desc, eq, lt, type SQL } from 'drizzle-orm';
import { sequenceBelow, toPage } from '../../platform/database/paging';
import { route } from '../../platform/http/route';
import { drafted, found, Refusal } from '../../platform/refusal';
import { changesOf } from '../../platform/repeats';
import type { Tx } from '../../platform/services';
import { announceAccountChange } from '../../platform/sockets/broadcast';
import { type AddressRow, addresses } from './tables';
import { lockUser } from './users';

function ownedBy(userId: string, id: string): SQL | undefined {
  return and(eq(addresses.id, id), eq(addresses.userId, userId));
}

/** A user's changes take turns, which keeps one default, and their other devices hear of each. */
async function beginChange(tx: Tx, userId: string): Promise<void> {
  await lockUser(tx, userId);
  announceAccountChange(tx, `user:${userId}`);
}

async function makeDefault({ db }: Tx, address: AddressRow): Promise<AddressRow> {
  const theDefault = and(eq(addresses.userId, address.userId), eq(addresses.isDefault, true));
  await db.update(addresses).set({ isDefault: false }).where(theDefault);
  await db.update(addresses).set({ isDefault: true }).where(eq(addresses.id, address.id));
  return { ...address, isDefault: true };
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

  route(api.createAddress, ({ transact, user, body: { draftId, isDefault, ...fields } }) =>
    transact(async (tx) => {
      await beginChange(tx, user.id);
      const [resent] = draftId
        ? await tx.db.update(addresses).set(fields).where(ownedBy(user.id, draftId)).returning()
        : [];
      if (resent) return isDefault ? makeDefault(tx, resent) : resent;
      const count = await tx.db.$count(addresses, eq(addresses.userId, user.id));
      if (count >= limits.addresses) {
        throw new Refusal('limit_reached', `At most ${limits.addresses} addresses`, {
          cause: 'addresses',
          limit: limits.addresses,
        });
      }
      const address = drafted(
        await tx.db
          .insert(addresses)
          .values({ ...fields, id: draftId, userId: user.id })
          .onConflictDoNothing()
          .returning(),
      );
      return isDefault || count === 0 ? makeDefault(tx, address) : address;
    }),
  ),

  route(api.updateAddress, ({ transact, user, params, body: { isDefault, ...fields } }) =>
    transact(async (tx) => {
      await beginChange(tx, user.id);
      const [row] = await tx.db.select().from(addresses).where(ownedBy(user.id, params.id));
      const before = found(row, 'address');
      const changes = changesOf(tx, before, fields);
      if (changes) await tx.db.update(addresses).set(changes).where(eq(addresses.id, before.id));
      const address = { ...before, ...changes };
      return isDefault ? makeDefault(tx, address) : address;
    }),
  ),

  route(api.deleteAddress, ({ transact, user, params }) =>
    transact(async (tx) => {
      await beginChange(tx, user.id);
      const [row] = await tx.db.delete(addresses).where(ownedBy(user.id, params.id)).returning();
      const address = found(row, 'address');
      if (!address.isDefault) return address;
      const [oldest] = await tx.db
        .select()
        .from(addresses)
        .where(eq(addresses.userId, user.id))
        .orderBy(addresses.sequence)
        .limit(1);
      if (oldest) await makeDefault(tx, oldest);
      return address;
    }),
  ),
];
