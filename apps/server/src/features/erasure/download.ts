import type { Scope } from '../../platform/services';
import { columnOf, holdingsOf } from './holdings';
import { readSubject } from './subject';

const ABOUT =
  'Your data on this marketplace. Amounts are in paise (100 paise are ₹1) and times are in UTC. ' +
  'What other people wrote, and secrets such as sign-in tokens, are left out.';

/** Everything that the inventory marks for download, as indented JSON. Empty sections are left out. */
export async function writeDownload({ db, now }: Scope, userId: string): Promise<string> {
  const sections: Record<string, unknown[]> = {};
  // Erasure ends with the account; a reader starts with it.
  for (const { table, rows, download } of holdingsOf(await readSubject(db, userId)).reverse()) {
    if (!download) continue;
    const columns = download.columns.map((name) => [name, columnOf(table, name)] as const);
    const moment = columns.find(([, column]) => column.dataType === 'date');
    const held = await db
      .select(Object.fromEntries(columns))
      .from(table)
      .where(rows)
      .orderBy(...(moment ? [moment[1]] : []));
    if (held.length > 0) sections[download.section] = held;
  }
  return JSON.stringify({ about: ABOUT, madeAt: now, ...sections }, null, 2);
}
