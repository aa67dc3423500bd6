import type { Tx } from '../../platform/services';
import { formerNames, formerTeams } from './tables';
import type { UserRow } from './users';

/** Call it with the user locked, before their name changes. */
export async function rememberName({ db, now }: Tx, user: UserRow): Promise<void> {
  const { id: userId, name, namedAt, createdAt } = user;
  if (name)
    await db.insert(formerNames).values({ userId, name, since: namedAt ?? createdAt, until: now });
}

export async function rememberTeam({ db, now }: Tx, { id, supplierId }: UserRow): Promise<void> {
  if (!supplierId) return;
  await db
    .insert(formerTeams)
    .values({ userId: id, supplierId, leftAt: now })
    .onConflictDoUpdate({
      target: [formerTeams.userId, formerTeams.supplierId],
      set: { leftAt: now },
    });
}
