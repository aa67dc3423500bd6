import type { Page } from '@water/core';
import type { adminApi } from '@water/core/admin';
import { and, eq, gt, like, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { readCursor, toPage } from '../../platform/database/paging';
import { isFailing } from '../../platform/due-rows';
import type { Answer, Call } from '../../platform/http/route';
import { found, Refusal } from '../../platform/refusal';
import type { Scope } from '../../platform/services';
import { users } from '../accounts/tables';
import { erase, seizeUser } from './erase';
import { findPending } from './requests';
import { deletionRequests, ERASURE_JOB, isPending, queuePlace } from './tables';
import { type DatedRequest, hasReached, withDates } from './timeline';
import { previewErasure, waitingCounts } from './waiting';

type Queued = Answer<typeof adminApi.listDeletions>['items'][number] &
  DatedRequest & { place: number };
type DeletionRecord = Answer<typeof adminApi.getDeletionRecord>;

const place = queuePlace(deletionRequests);
const isNearDeadline = (now: Date): SQL<boolean> =>
  sql`(${isPending} and ${hasReached('nearDeadline', now)})`;

export function countDeletionsNearDeadline({ db, now }: Scope): Promise<number> {
  return db.$count(deletionRequests, isNearDeadline(now));
}

async function readQueue(
  { db, now }: Scope,
  which: SQL | undefined,
  most: number,
): Promise<Queued[]> {
  const rows = await db
    .select({
      request: deletionRequests,
      name: users.name,
      phone: users.phone,
      ...waitingCounts,
      nearDeadline: isNearDeadline(now),
      failing: sql<boolean>`${isPending} and ${isFailing(ERASURE_JOB, deletionRequests.id)}`,
      place: sql`${place}`.mapWith(Number),
    })
    .from(deletionRequests)
    .leftJoin(users, eq(users.id, deletionRequests.userId))
    .where(which)
    .orderBy(place)
    .limit(most);
  return rows.map(({ request, ...rest }) => ({
    ...withDates(request),
    ...rest,
  }));
}

export async function listDeletions(
  call: Call<typeof adminApi.listDeletions>,
): Promise<Page<Queued>> {
  const { status, receipt, cursor, limit } = call.query;
  const from = readCursor(cursor, z.int());
  const which = and(
    status && eq(deletionRequests.status, status),
    receipt ? like(deletionRequests.receipt, `${receipt}%`) : undefined,
    from === undefined ? undefined : gt(place, from),
  );
  return toPage(await readQueue(call, which, limit + 1), limit, (row) => row.place);
}

async function readQueued(scope: Scope, id: string): Promise<Queued> {
  const [request] = await readQueue(scope, eq(deletionRequests.id, id), 1);
  return found(request, 'deletion request');
}

export async function readRecord(scope: Scope, id: string): Promise<DeletionRecord> {
  const request = await readQueued(scope, id);
  if (!request.userId) return { ...request, open: [], soleOwner: false };
  return { ...request, ...(await previewErasure(scope.db, request.userId)) };
}

export async function eraseNow(call: Call<typeof adminApi.eraseNow>): Promise<DeletionRecord> {
  const { params, services } = call;
  const { userId } = await readQueued(call, params.id);
  if (userId) {
    // The audit row would name an admin who has just erased themselves.
    const transact = userId === call.user.id ? services.transact : call.transact;
    await transact(async (tx) => {
      const user = await seizeUser(tx, userId);
      const pending = await findPending(tx.db, userId);
      if (user && pending?.id === params.id) await erase(tx, user, 'admin');
    });
  }
  const record = await readRecord(call, params.id);
  if (record.status === 'withdrawn')
    throw new Refusal('invalid_state', 'This request was withdrawn, so nothing is erased');
  return record;
}
