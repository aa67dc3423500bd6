import { Readable } from 'node:stream';
import type { Page } from '@water/core';
import type { Statement } from '@water/core/admin';
import Papa from 'papaparse';
import type { FileReply } from '../../platform/http/route';
import type { Paging } from './queries';

type Amounts = Pick<Statement, 'salesPaise' | 'feesPaise' | 'discountsPaise' | 'owedPaise'>;

const AMOUNT_HEADINGS = [
  'Sales (₹)',
  'Platform fees (₹)',
  'Discounts (₹)',
  'Owed to the platform (₹)',
];
/** Papa's own pattern misses a formula that runs over several lines. */
const FORMULA = /^[=+\-@\t\r]/;

/** Few enough that other requests hardly wait, however long the file is. */
const ROWS_AT_ONCE = 200;

/** The given columns, then the four amounts in rupees. The byte-order mark makes Excel read Hindi. */
export function statementCsv<Row extends Amounts>(
  fileName: string,
  readPage: (paging: Paging) => Promise<Page<Row>>,
  columns: Record<string, (row: Row) => string | number | null>,
): FileReply {
  const cellsOf = (row: Row): unknown[] => [
    ...Object.values(columns).map((cell) => cell(row)),
    ...[row.salesPaise, row.feesPaise, row.discountsPaise, row.owedPaise].map(
      (paise) => paise / 100,
    ),
  ];
  async function* write(): AsyncGenerator<string> {
    // The headings wait for the first page, so that its failure is still answered as an error.
    let text = Papa.BYTE_ORDER_MARK + Papa.unparse([[...Object.keys(columns), ...AMOUNT_HEADINGS]]);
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
