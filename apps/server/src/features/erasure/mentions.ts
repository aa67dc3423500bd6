import { eq, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from '../../platform/database/database';
import { numbersIn } from '../../platform/database/free-text';
import { formerNames, formerNumbers } from '../accounts/tables';
import { columnOf } from './holdings';
import { inventory } from './inventory';
import type { FreeText } from './inventory/classify';
import { nameStriker, numberStriker, type Strike } from './redact';
import type { Subject } from './subject';

/** `writtenAt` is in milliseconds, or null where the row does not say. */
type StrikeDated = (text: string, writtenAt: number | null) => string;

/** Strikes the name that the person bore when a text was written. */
async function borneNameStriker(db: Db, subject: Subject): Promise<StrikeDated> {
  const former = await db.select().from(formerNames).where(eq(formerNames.userId, subject.id));
  const current = { name: subject.name, since: subject.namedAt ?? subject.createdAt, until: null };
  const names = [...former, current].map(({ name, since, until }) => ({
    strike: nameStriker(name),
    since: since.getTime(),
    until: until?.getTime() ?? Infinity,
  }));
  return (text, at) =>
    names
      .filter(({ since, until }) => at === null || (since <= at && at <= until))
      .reduce((left, { strike }) => strike(left), text);
}

function strikeJson(json: string, strike: Strike): string {
  let changed = false;
  const value: unknown = JSON.parse(json, (_, part: unknown) => {
    const struck = typeof part === 'string' ? strike(part) : part;
    changed ||= struck !== part;
    return struck;
  });
  return changed ? JSON.stringify(value) : json;
}

/** Returns how many different texts changed. */
async function rewrite(
  db: Db,
  { table, column: name, writtenAt }: FreeText & { table: PgTable },
  rows: SQL,
  strike: StrikeDated,
): Promise<number> {
  const column: PgColumn = columnOf(table, name);
  const at = sql`(extract(epoch from ${writtenAt ?? sql`null::timestamptz`}) * 1000)::float8`;
  // Rows are matched by their old text, so an edit made since it was read is not overwritten.
  const key = sql`md5(concat(${at}, ' ', ${column}))`;
  const { rows: texts } = await db.execute<{ key: string; text: string; at: number | null }>(
    sql`select ${key} as key, ${column}::text as text, ${at} as at
      from ${table} where ${rows} and ${column} is not null`,
  );
  const changes = texts.flatMap(({ key, text, at }) => {
    const strikeText: Strike = (part) => strike(part, at);
    const struck = column.dataType === 'json' ? strikeJson(text, strikeText) : strikeText(text);
    return struck === text ? [] : [[key, struck]];
  });
  if (changes.length === 0) return 0;
  const struck = sql`${JSON.stringify(Object.fromEntries(changes))}::jsonb`;
  await db
    .update(table)
    .set({ [name]: sql`(${struck} ->> ${key})::${sql.raw(column.getSQLType())}` })
    .where(sql`${rows} and ${struck} ? ${key}`);
  return changes.length;
}

/**
 * Strikes the person's number out of all free text, and their name out of the text that is about
 * them or holds that number. Both are found through indexes. Returns how many texts changed.
 */
export async function strikeMentions(db: Db, subject: Subject): Promise<number> {
  const strikeName = await borneNameStriker(db, subject);
  const former = await db.select().from(formerNumbers).where(eq(formerNumbers.userId, subject.id));
  const numbers = [...former, { phone: subject.phone, until: null }].filter(({ phone }) => phone);
  // What is written of a number after they gave it up is about its next holder.
  const strikers = numbers.map(
    ({ phone, until }) => [numberStriker(phone), until?.getTime() ?? Infinity] as const,
  );
  const strikeBoth: StrikeDated = (text, at) => {
    const struck = strikers.reduce(
      (left, [strike, until]) => ((at ?? 0) <= until ? strike(left) : left),
      text,
    );
    return struck === text ? text : strikeName(struck, at);
  };
  const national = numbers.map(({ phone }) => phone.slice('+91'.length)).join();

  let total = 0;
  for (const { table, freeText = [] } of inventory) {
    for (const declared of freeText) {
      const text = { ...declared, table };
      const hasNumber = sql`${numbersIn(columnOf(table, text.column))} && string_to_array(${national}, ',')`;
      total += await rewrite(db, text, hasNumber, strikeBoth);
      const aboutThem = text.about?.(subject);
      if (aboutThem) total += await rewrite(db, text, aboutThem, strikeName);
    }
  }
  return total;
}
