import { Readable } from 'node:stream';
import { type MyDataForm, myDataFiles } from '@water/core';
import { sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import type { FileReply } from '../../platform/http/route';
import type { Tx } from '../../platform/services';
import { columnOf, type Held, holdingsOf } from './holdings';
import { readSubject } from './subject';

const ABOUT =
  'Your data on this marketplace. Amounts are in paise (100 paise are ₹1) and times are in UTC. ' +
  'What other people wrote, and secrets such as sign-in tokens, are left out.';
const PAGE = 200;

export type Row = Record<string, unknown>;

/** A holding's rows, oldest first, a page at a time. The cursor needs a transaction's `db`. */
export async function* readPages(
  db: Db,
  { table, rows }: Held,
  names: string[],
): AsyncGenerator<Row[]> {
  const columns = names.map((name) => [name, columnOf(table, name)] as const);
  const moment = columns.find(([, column]) => column.dataType === 'date');
  const fields = columns.map(([name, column]) => sql`${column} as ${sql.identifier(name)}`);
  await db.execute(sql`declare held no scroll cursor for
    select ${sql.join(fields, sql`, `)} from ${table} where ${rows ?? sql`true`}
    ${moment ? sql`order by ${moment[1]}` : sql``}`);
  for (let full = true; full;) {
    const page = (await db.execute<Row>(sql.raw(`fetch ${PAGE} from held`))).rows;
    for (const row of page)
      for (const [name, column] of columns)
        if (row[name] !== null) row[name] = column.mapFromDriverValue(row[name]);
    if (page.length > 0) yield page;
    full = page.length === PAGE;
  }
  await db.execute(sql`close held`);
}

/** Everything that the inventory marks for download, as indented JSON. Empty sections are left out. */
export async function* writeJson({ db, now }: Tx, userId: string): AsyncGenerator<string> {
  yield `{\n  "about": ${JSON.stringify(ABOUT)},\n  "madeAt": ${JSON.stringify(now)}`;
  // Erasure ends with the account; a reader starts with it.
  for (const held of holdingsOf(await readSubject(db, userId)).reverse()) {
    if (!held.download) continue;
    let begun = false;
    for await (const page of readPages(db, held, held.download.columns)) {
      const items = JSON.stringify(page, null, 2).slice(1, -2).replaceAll('\n', '\n  ');
      yield `${begun ? ',' : `,\n  "${held.download.section}": [`}${items}`;
      begun = true;
    }
    if (begun) yield '\n  ]';
  }
  yield '\n}';
}

/** Read whole before it is sent, so that a slow phone holds no connection. Only its bytes are kept. */
export async function gather(form: MyDataForm, parts: AsyncIterable<string>): Promise<FileReply> {
  const chunks: Buffer[] = [];
  for await (const text of parts) chunks.push(Buffer.from(text));
  const { name, type } = myDataFiles[form];
  const content = Readable.from(chunks, { objectMode: false });
  return { contentType: `${type}; charset=utf-8`, fileName: name, content };
}
