import type { DataKind } from '@water/core';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Subject } from '../subject';

/** The rows that concern a person: null where none can, undefined for the whole table. */
type Rows = (subject: Subject) => SQL | null | undefined;

/** One way in which a table holds a person's data. */
export interface Holding<Column extends string = string> {
  kind: DataKind;
  whose: Rows;
  /** Delete the rows, or return these columns to their defaults. */
  erase: 'rows' | Column[];
  /** Of the erased columns, a reason that others still look for: it is left saying that it was erased. */
  leavesMark?: Column;
  /** It cuts a link by which other holdings find their rows, so it is erased after them. */
  last?: true;
  /** What the person's download gets. Left out for secrets and for other people's words. */
  download?: { section: string; columns: Column[] };
}

/** A column of what people type, in which they may write of someone else. It needs a `mentionsIndex`. */
export interface FreeText<Column extends string = string> {
  column: Column;
  /** The rows in which the person's name means them. Without it, only their number is looked for. */
  about?: (subject: Subject) => SQL | null | undefined;
  /** Without it, any name that they have borne counts. */
  writtenAt?: SQLWrapper;
}

export interface TableClass<Column extends string = string> {
  /** Says nothing about a person once the personal columns are gone. */
  plain: Column[];
  /** Erased by one of the holdings. */
  personal?: Column[];
  /** May point to a person, and stays. The privacy notice says so. */
  kept?: Column[];
  holdings?: Holding<Column>[];
  freeText?: FreeText<Column>[];
}

export type ClassedTable = TableClass & { table: PgTable };

/** Ties the names to the table, so that a renamed column fails to compile. */
export function classify<Table extends PgTable>(
  table: Table,
  classes: TableClass<keyof Table['_']['columns'] & string>,
): ClassedTable {
  return { table, ...classes };
}
