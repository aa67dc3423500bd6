import { eq } from 'drizzle-orm';
import type { Tx } from '../../platform/services';
import type { Fact } from '../journal/facts';
import { erase, seizeUser } from './erase';
import { closeAsWithdrawn, findPending, insertRequest } from './requests';
import { deletionRequests } from './tables';

/** Brings a request to the status that it had before a restore, under the same receipt and dates. */
export async function redoDeletion(
  tx: Tx,
  { id, receipt, role, status, ...fact }: Extract<Fact, { kind: 'deletion' }>,
  at: Date,
  userId: string | undefined,
): Promise<void> {
  const request = { id, receipt, role, requestedAt: new Date(fact.requestedAt) };
  const [kept] = await tx.db.select().from(deletionRequests).where(eq(deletionRequests.id, id));
  if (kept && kept.status !== 'pending') return;
  const user = userId ? await seizeUser(tx, userId) : undefined;

  if (status === 'withdrawn' && kept?.userId) {
    await closeAsWithdrawn({ ...tx, now: at }, kept.userId);
  } else if (status === 'withdrawn' || !user) {
    // An account made since the backup went with the restore, and its receipt must still answer.
    const outcome =
      status === 'withdrawn' ? { status } : ({ status: 'completed', trigger: 'replay' } as const);
    await tx.db.insert(deletionRequests).values({ ...request, ...outcome, closedAt: at });
  } else {
    if (!(await findPending(tx.db, user.id))) await insertRequest(tx, user.id, request);
    if (status === 'completed') await erase(tx, user, 'replay');
  }
}
