import { inArray, isNotNull } from 'drizzle-orm';
import type { Logger } from '../../platform/log';
import type { Services } from '../../platform/services';
import { deletionRequests } from './tables';

export const ERASED_ID_FIELD = 'erasedUserId';
export const WITHDRAWN_ID_FIELD = 'withdrawnRequestId';

/** A replay needs these lines whatever the log's level. */
function recordOf(log: Logger): Logger {
  return log.child({}, { level: 'info' });
}

/** Without this line, a restore would bring a withdrawn request back and erase someone who stayed. */
export function logWithdrawal(log: Logger, requestId: string): void {
  recordOf(log).info({ [WITHDRAWN_ID_FIELD]: requestId }, 'a deletion request was withdrawn');
  log.flush();
}

function flush(log: Logger): Promise<void> {
  return new Promise((resolve, reject) =>
    log.flush((error?: NodeJS.ErrnoException) =>
      // A pipe or a terminal has taken the line, but cannot be synced to disk.
      error && !['EINVAL', 'ENOTSUP'].includes(error.code ?? '') ? reject(error) : resolve(),
    ),
  );
}

/** An id leaves the database only once its line is out, so a crash can repeat a line but never lose one. */
export async function logErasures({ db, log }: Pick<Services, 'db' | 'log'>): Promise<number> {
  const unlogged = await db
    .select()
    .from(deletionRequests)
    .where(isNotNull(deletionRequests.unloggedUserId));
  if (unlogged.length === 0) return 0;
  const record = recordOf(log);
  for (const { id, unloggedUserId } of unlogged)
    record.info({ [ERASED_ID_FIELD]: unloggedUserId, requestId: id }, 'a user was erased');
  await flush(record);
  const logged = unlogged.map(({ id }) => id);
  await db
    .update(deletionRequests)
    .set({ unloggedUserId: null })
    .where(inArray(deletionRequests.id, logged));
  return logged.length;
}
