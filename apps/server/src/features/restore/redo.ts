import { eq, sql } from 'drizzle-orm';
import type { Tx } from '../../platform/services';
import { users } from '../accounts/tables';
import { lockUser, markUnseen, setNumber } from '../accounts/users';
import { redoDeletion } from '../erasure/redo';
import type { Fact } from '../journal/facts';
import type { JournalEntry } from '../journal/tables';
import { suppliers } from '../suppliers/tables';
import { applyStanding, CUSTOMER } from '../team/membership';

type FactOf<Kind> = Extract<Fact, { kind: Kind }>;

/** User ids by their digests. It reads every user, once for each restore. */
async function findUsers({ db }: Tx, entries: JournalEntry[]): Promise<Map<string | null, string>> {
  const digest = sql<string>`encode(sha256(${users.id}::text::bytea), 'hex')`;
  const wanted = JSON.stringify(entries.map(({ subject }) => subject));
  const rows = await db
    .select({ id: users.id, digest })
    .from(users)
    .where(sql`${digest} in (select jsonb_array_elements_text(${wanted}::jsonb))`);
  return new Map(rows.map(({ id, digest }) => [digest, id]));
}

async function redoStanding(
  tx: Tx,
  userId: string,
  { role, supplierId, isOwner }: FactOf<'standing'>,
): Promise<void> {
  const isGone = supplierId && !(await tx.db.$count(suppliers, eq(suppliers.id, supplierId)));
  const standing = isGone ? CUSTOMER : { role, supplierId, isOwner };
  await applyStanding(tx, await lockUser(tx, userId), standing);
}

/** The journal holds no number, so a move cannot be made again. The old number must not be enough. */
async function redoNumber(tx: Tx, userId: string, { change }: FactOf<'number'>): Promise<void> {
  if (change === 'moved') await markUnseen(tx, userId);
  else await setNumber(tx, await lockUser(tx, userId), '');
}

/** Brings each person to where their last entries left them. Safe to repeat. */
export async function redo(tx: Tx, entries: JournalEntry[]): Promise<void> {
  const userIds = await findUsers(tx, entries);
  const standings = new Map<string, FactOf<'standing'>>();
  const deletions = new Map<string, [FactOf<'deletion'>, Date, string | undefined]>();
  for (const { subject, fact, at } of [...entries].sort((a, b) => +a.at - +b.at)) {
    const userId = userIds.get(subject);
    if (fact.kind === 'standing' && userId) standings.set(userId, fact);
    if (fact.kind === 'number' && userId) await redoNumber(tx, userId, fact);
    if (fact.kind === 'deletion' && (fact.status !== 'pending' || !deletions.has(fact.id)))
      deletions.set(fact.id, [fact, at, userId]);
  }
  // Roles come first, since what an erasure takes depends on who owns a supplier.
  for (const [userId, standing] of standings) await redoStanding(tx, userId, standing);
  for (const deletion of deletions.values()) await redoDeletion(tx, ...deletion);
}
