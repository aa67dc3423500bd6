import { field } from '@water/core';
import type { Services } from '../../platform/services';
import { erase, seizeUser } from './erase';
import { ERASED_ID_FIELD, logErasures } from './erasure-log';
import { findPending, insertRequest } from './requests';

const LOGGED_ID = new RegExp(`"${ERASED_ID_FIELD}":"([^"]+)"`);

/** The id in an erasure's log line, or on a line by itself. The log's other lines give none. */
export function erasedIdIn(line: string): string | undefined {
  return field.id.safeParse(LOGGED_ID.exec(line)?.[1] ?? line.trim()).data;
}

/** Erases again those of the users that a restore brought back. Returns how many there were. */
export async function replayErasures(
  services: Pick<Services, 'db' | 'transact' | 'log'>,
  userIds: Iterable<string>,
): Promise<number> {
  let erased = 0;
  for (const userId of userIds) {
    erased += await services.transact(async (tx) => {
      const user = await seizeUser(tx, userId);
      if (!user) return 0;
      // The backup may be older than the request.
      if (!(await findPending(tx.db, userId))) await insertRequest(tx, user);
      await erase(tx, user, 'replay');
      return 1;
    });
  }
  await logErasures(services);
  return erased;
}
