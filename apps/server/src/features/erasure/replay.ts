import { field } from '@water/core';
import { eq } from 'drizzle-orm';
import type { Services, Tx } from '../../platform/services';
import { erase, seizeUser } from './erase';
import { ERASED_ID_FIELD, logErasures, WITHDRAWN_ID_FIELD } from './erasure-log';
import { findPending, insertRequest, withdrawRequest } from './requests';
import { deletionRequests } from './tables';

/** What the logs say has happened: ids of erased users, and of withdrawn requests. */
export class LoggedDeletions {
  readonly erased = new Set<string>();
  readonly withdrawn = new Set<string>();

  /** Takes a log line, or a user's id on a line by itself. Other lines add nothing. */
  read(line: string): void {
    const erased = field.id.safeParse(valueOf(ERASED_ID_FIELD, line) ?? line.trim()).data;
    const withdrawn = field.id.safeParse(valueOf(WITHDRAWN_ID_FIELD, line)).data;
    if (erased) this.erased.add(erased);
    if (withdrawn) this.withdrawn.add(withdrawn);
  }
}

/** Not parsed as JSON, since log collectors put their own words before a line. */
function valueOf(name: string, line: string): string | undefined {
  return line.split(`"${name}":"`)[1]?.split('"')[0];
}

async function withdrawAgain(tx: Tx, requestId: string): Promise<boolean> {
  const [request] = await tx.db
    .select()
    .from(deletionRequests)
    .where(eq(deletionRequests.id, requestId));
  if (!request?.userId) return false;
  await withdrawRequest(tx, request.userId);
  return true;
}

async function eraseAgain(tx: Tx, userId: string): Promise<boolean> {
  const user = await seizeUser(tx, userId);
  if (!user) return false;
  // The backup may be older than the request.
  if (!(await findPending(tx.db, userId))) await insertRequest(tx, user);
  await erase(tx, user, 'replay');
  return true;
}

/** Redoes what a restore undid, and counts it. Safe to repeat. */
export async function replayDeletions(
  services: Pick<Services, 'db' | 'transact' | 'log'>,
  logged: LoggedDeletions,
): Promise<Record<'erased' | 'withdrawn', number>> {
  const redone = { erased: 0, withdrawn: 0 };
  for (const id of logged.withdrawn)
    if (await services.transact((tx) => withdrawAgain(tx, id))) redone.withdrawn++;
  for (const id of logged.erased)
    if (await services.transact((tx) => eraseAgain(tx, id))) redone.erased++;
  await logErasures(services);
  return redone;
}
