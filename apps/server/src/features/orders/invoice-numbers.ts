import { cleanTyped, indianDay } from '@water/core';
import { sql } from 'drizzle-orm';
import { prepared } from '../../platform/database/prepared';
import { only } from '../../platform/database/rows';
import type { Tx } from '../../platform/services';
import { invoiceCounters, invoiceSeries } from './tables';

/** The calendar year in which India's financial year, April to March, began. */
export function financialYear(at: Date): number {
  const day = indianDay(at);
  return Number(day.slice(0, 4)) - (day.slice(5) < '04' ? 1 : 0);
}

/** `FY2627-000042` is a supplier's 42nd invoice of 2026–27, and `FY2627R1-000042` its 42nd since a restore. */
export function formatInvoiceNumber(year: number, serial: number, series = 0): string {
  const years = [year, year + 1].map((each) => String(each).slice(2)).join('');
  const restore = series > 0 ? `R${series.toString(36).toUpperCase()}` : '';
  return `FY${years}${restore}-${String(serial).padStart(6, '0')}`;
}

/** An invoice number in any case, with or without its hyphen and leading zeros; null if it is not one. */
export function parseInvoiceNumber(typed: string): string | null {
  const text = cleanTyped(typed).toUpperCase();
  const [, years, serial] =
    /^FY\s?(\d{4}(?:R\w+?)?)(?:[\s/\p{Pd}]+(?=\d)|(?=\d{6}$))(\d+)$/u.exec(text) ?? [];
  return serial ? `FY${years}-${serial.padStart(6, '0')}` : null;
}

// A counter row, because a sequence would leave a gap at each rollback.
const countInvoice = prepared((db) =>
  db
    .insert(invoiceCounters)
    .values({
      supplierId: sql.placeholder('supplierId'),
      year: sql.placeholder('year'),
      series: sql`(select coalesce(max(${invoiceSeries.number}), 0) from ${invoiceSeries})`,
      issued: 1,
    })
    .onConflictDoUpdate({
      target: [invoiceCounters.supplierId, invoiceCounters.year, invoiceCounters.series],
      set: { issued: sql`${invoiceCounters.issued} + 1` },
    })
    .returning({ issued: invoiceCounters.issued, series: invoiceCounters.series }),
);

export async function nextInvoiceNumber(tx: Tx, supplierId: string): Promise<string> {
  const year = financialYear(tx.now);
  const { issued, series } = only(await countInvoice(tx.db).execute({ supplierId, year }));
  return formatInvoiceNumber(year, issued, series);
}
