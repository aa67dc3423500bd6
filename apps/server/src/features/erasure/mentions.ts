import { and, isNotNull, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { columnOf } from './holdings';
import { inventory } from './inventory';
import { redactor } from './redact';
import type { Subject } from './subject';

/** Strikes the person out of what others wrote. Returns how many texts changed. */
export async function strikeMentions(db: Db, subject: Subject): Promise<number> {
  const redact = redactor(subject);
  const redactJson = (text: string): string => {
    let changed = false;
    const value: unknown = JSON.parse(text, (_, part: unknown) => {
      const struck = typeof part === 'string' ? redact(part) : part;
      changed ||= struck !== part;
      return struck;
    });
    return changed ? JSON.stringify(value) : text;
  };

  let total = 0;
  for (const { table, mentions = [] } of inventory) {
    for (const { column: name, within } of mentions) {
      const rows = within(subject);
      if (rows === null) continue;
      const column = columnOf(table, name);
      const asText = sql<string>`${column}::text`;
      const texts = await db
        .selectDistinct({ text: asText })
        .from(table)
        .where(and(rows, isNotNull(column)));
      const strike = column.dataType === 'json' ? redactJson : redact;
      const changes = texts
        .map(({ text }) => [text, strike(text)])
        .filter(([before, after]) => before !== after);
      if (changes.length === 0) continue;
      // Matched by the old text, so an edit made since it was read is not overwritten.
      const struck = sql`${JSON.stringify(Object.fromEntries(changes))}::jsonb`;
      await db
        .update(table)
        .set({ [name]: sql`(${struck} ->> ${asText})::${sql.raw(column.getSQLType())}` })
        .where(and(rows, sql`${struck} ? ${asText}`));
      total += changes.length;
    }
  }
  return total;
}
