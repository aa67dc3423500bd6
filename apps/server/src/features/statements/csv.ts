import { Readable } from 'node:stream';
import type { BookedAmounts, Page } from '@water/core';
import Papa from 'papaparse';
import type { FileReply } from '../../platform/http/route';
import type { Paging } from './queries';

type Columns<Row> = Record<string, (row: Row) => string | number | null>;

export const rupees = (paise: number): number => paise / 100;

export const amountColumns: Columns<BookedAmounts> = {
  'Sales (₹)': (row) => rupees(row.salesPaise),
  'Platform fees (₹)': (row) => rupees(row.feesPaise),
  'Discounts (₹)': (row) => rupees(row.discountsPaise),
  'Owed to the platform (₹)': (row) => rupees(row.owedPaise),
};

/** Papa's own pattern misses a formula that runs over several lines. */
export const FORMULA = /^[=+\-@\t\r]/;

/** Few enough that other requests hardly wait, however long the file is. */
const ROWS_AT_ONCE = 200;

/** The byte-order mark makes Excel read Hindi. */
export function statementCsv<Row>(
  fileName: string,
  readPage: (paging: Paging) => Promise<Page<Row>>,
  columns: Columns<Row>,
): FileReply {
  const cellsOf = (row: Row): unknown[] => Object.values(columns).map((cell) => cell(row));
  async function* write(): AsyncGenerator<string> {
    // The headings wait for the first page, so that its failure is still answered as an error.
    let text = Papa.BYTE_ORDER_MARK + Papa.unparse([Object.keys(columns)]);
    let cursor: string | undefined;
    do {
      const { items, nextCursor } = await readPage({ cursor, limit: ROWS_AT_ONCE });
      if (items.length > 0)
        text += `\r\n${Papa.unparse(items.map(cellsOf), { escapeFormulae: FORMULA })}`;
      yield text;
      [text, cursor] = ['', nextCursor ?? undefined];
    } while (cursor);
  }
  return { contentType: 'text/csv; charset=utf-8', content: Readable.from(write()), fileName };
}
