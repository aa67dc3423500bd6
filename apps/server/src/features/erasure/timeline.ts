import { after, DAY, deletionDays } from '@water/core';
import { lte, type SQL } from 'drizzle-orm';
import { deletionRequests, type RequestRow } from './tables';

type Dates = Record<'dueAt' | 'deadlineAt' | 'backupsCleanAt', Date>;
export type DatedRequest = RequestRow & Dates;

/** A request with the moments that follow from when it was made. */
export function withDates(request: RequestRow): DatedRequest {
  const { requestedAt, closedAt } = request;
  const deadlineAt = after(requestedAt, deletionDays.deadline * DAY);
  return {
    ...request,
    dueAt: after(requestedAt, deletionDays.due * DAY),
    deadlineAt,
    backupsCleanAt: after(closedAt ?? deadlineAt, deletionDays.backups * DAY),
  };
}

export function hasReached(day: keyof typeof deletionDays, now: Date): SQL {
  return lte(deletionRequests.requestedAt, after(now, -deletionDays[day] * DAY));
}
