import { after, MINUTE, SECOND } from '@water/core';
import { and, eq, isNull, lte, or, type SQL, sql } from 'drizzle-orm';
import { type Scope, scopeOf, type Services } from '../../platform/services';
import type { Job } from '../../platform/sweep';
import { users } from '../accounts/tables';
import { erase, seizeUser } from './erase';
import { logErasures } from './erasure-log';
import { deletionRequests, isPending } from './tables';
import { hasReached } from './timeline';
import { hasNothingOpen } from './waiting';

const RETRY_AFTER = 5 * MINUTE;

interface Due {
  userId: string;
  nothingOpen: boolean;
}

async function findDue({ db, now }: Scope, among?: SQL): Promise<Due | undefined> {
  const [due] = await db
    .select({ userId: users.id, nothingOpen: sql<boolean>`${hasNothingOpen}` })
    .from(deletionRequests)
    .innerJoin(users, eq(users.id, deletionRequests.userId))
    .where(
      and(
        among,
        isPending,
        hasReached('due', now),
        or(isNull(deletionRequests.retryAt), lte(deletionRequests.retryAt, now)),
        or(hasReached('deadline', now), hasNothingOpen),
      ),
    )
    .orderBy(deletionRequests.requestedAt)
    .limit(1);
  return due;
}

/** Looks again once the user is seized: they may have withdrawn, or another process been first. */
function eraseIfStillDue({ transact }: Services, userId: string): Promise<void> {
  return transact(async (tx) => {
    const user = await seizeUser(tx, userId);
    const due = await findDue(tx, eq(deletionRequests.userId, userId));
    if (user && due) await erase(tx, user, due.nothingOpen ? 'schedule' : 'deadline');
  });
}

export const eraseDueUsers: Job = {
  name: 'erase users who are due',
  every: 30 * SECOND,
  async run(services) {
    const scope = scopeOf(services);
    const due = await findDue(scope);
    if (!due) return logErasures(services);
    try {
      await eraseIfStillDue(services, due.userId);
    } catch (err) {
      services.log.error({ err, userId: due.userId }, 'an erasure failed and will be tried again');
      await scope.db
        .update(deletionRequests)
        .set({ retryAt: after(scope.now, RETRY_AFTER) })
        .where(eq(deletionRequests.userId, due.userId));
    }
    await logErasures(services);
    return 1;
  },
};
