import { deletionDays, SECOND } from '@water/core';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { eachDueRowUnlocked } from '../../platform/due-rows';
import type { Services } from '../../platform/services';
import { users } from '../accounts/tables';
import { erase, seizeUser } from './erase';
import { deletionRequests, ERASURE_JOB, isPending, type RequestRow } from './tables';
import { hasNothingOpen } from './waiting';

const days = (day: keyof typeof deletionDays): SQL =>
  sql`make_interval(hours => ${deletionDays[day] * 24})`;

const nothingOpen = sql<boolean>`exists (
  select from ${users} where ${users.id} = ${deletionRequests.userId} and ${hasNothingOpen})`;
const dueAt = sql`(${deletionRequests.requestedAt} + case when ${nothingOpen} then ${days('due')} else ${days('deadline')} end)`;

/** Looks again once the user is seized: they may have withdrawn, or opened something new. */
async function eraseIfStillDue(services: Services, { id, userId }: RequestRow): Promise<void> {
  await services.transact(async (tx) => {
    const user = userId && (await seizeUser(tx, userId));
    const [due] = await tx.db
      .select({ nothingOpen: sql<boolean>`${nothingOpen}` })
      .from(deletionRequests)
      .where(and(eq(deletionRequests.id, id), isPending, sql`${dueAt} <= ${tx.now.toISOString()}`));
    if (user && due) await erase(tx, user, due.nothingOpen ? 'schedule' : 'deadline');
  });
}

export const eraseDueUsers = eachDueRowUnlocked({
  name: ERASURE_JOB,
  every: 30 * SECOND,
  table: deletionRequests,
  id: deletionRequests.id,
  dueAt,
  where: (now) => and(isPending, sql`${deletionRequests.requestedAt} <= ${now} - ${days('due')}`),
  work: eraseIfStillDue,
});
