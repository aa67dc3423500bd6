import type { Statement } from '@water/core/admin';
import Papa from 'papaparse';
import type { FileReply } from '../../platform/http/route';

type Amounts = Pick<Statement, 'salesPaise' | 'feesPaise' | 'discountsPaise' | 'owedPaise'>;

const AMOUNT_HEADINGS = [
  'Sales (₹)',
  'Platform fees (₹)',
  'Discounts (₹)',
  'Owed to the platform (₹)',
];
/** Papa's own pattern misses a formula that runs over several lines. */
const FORMULA = /^[=+\-@\t\r]/;

/** The given columns, then the four amounts in rupees. The byte-order mark makes Excel read Hindi. */
export function statementCsv<Row extends Amounts>(
  fileName: string,
  rows: Row[],
  columns: Record<string, (row: Row) => string | number | null>,
): FileReply {
  const data = rows.map((row) => [
    ...Object.values(columns).map((cell) => cell(row)),
    ...[row.salesPaise, row.feesPaise, row.discountsPaise, row.owedPaise].map(
      (paise) => paise / 100,
    ),
  ]);
  const table = Papa.unparse(
    { fields: [...Object.keys(columns), ...AMOUNT_HEADINGS], data },
    { escapeFormulae: FORMULA },
  );
  return {
    contentType: 'text/csv; charset=utf-8',
    content: Papa.BYTE_ORDER_MARK + table,
    fileName,
  };
}
