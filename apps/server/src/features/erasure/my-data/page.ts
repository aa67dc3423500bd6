import { formatPaise, formatPhone, INDIA_TIME_ZONE, type Language } from '@water/core';
import { inArray } from 'drizzle-orm';
import html, { type HtmlSafeString as Html } from 'escape-html-template-tag';
import type { Db } from '../../../platform/database/database';
import type { Tx } from '../../../platform/services';
import { orders } from '../../orders/tables';
import { suppliers } from '../../suppliers/tables';
import { readPages, type Row } from '../download';
import { holdingsOf } from '../holdings';
import { STYLE, texts } from '../pages/layout';
import { readSubject } from '../subject';
import { fields, type Phrase, phrases, sections, values } from './wording';

const RECORDS = html`<style>
  dl {
    display: grid;
    grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
    gap: 4px 12px;
    margin: 0;
    padding: 12px 0;
    border-top: 1px solid #e5e7eb;
    break-inside: avoid;
  }
  dt {
    color: #5b6472;
  }
  dd {
    margin: 0;
    white-space: pre-line;
  }
  h2 {
    break-after: avoid;
  }
  @media print {
    body {
      background: none;
      font-size: 11pt;
    }
    header {
      background: none;
      color: #000;
      padding: 0;
    }
    header p {
      color: #000;
    }
    section {
      padding: 0;
      box-shadow: none;
    }
  }
</style>`;

/** PostgreSQL returns an object's keys shortest first. */
function inReadingOrder(row: Row): Row {
  return Object.fromEntries(Object.keys(fields).map((name) => [name, row[name] ?? null]));
}

/** Puts stored values into the words that the app would use. */
class Reader {
  private readonly moments: Intl.DateTimeFormat;

  constructor(private readonly lang: Language) {
    const style = { dateStyle: 'long', timeStyle: 'short', timeZone: INDIA_TIME_ZONE } as const;
    this.moments = new Intl.DateTimeFormat(`${lang}-IN`, style);
  }

  say([en, hi]: Phrase): string {
    return { en, hi }[this.lang];
  }

  value(name: string, value: unknown): string {
    if (value instanceof Date) return this.moments.format(value);
    if (typeof value === 'boolean') return this.say(value ? phrases.yes : phrases.no);
    if (Array.isArray(value)) return value.map((item) => this.value(name, item)).join('\n\n');
    if (typeof value === 'object')
      return this.facts(inReadingOrder(value as Row))
        .map((fact) => fact.join(': '))
        .join('\n');
    if (name.endsWith('Paise')) return formatPaise(Number(value));
    if (/phone$/i.test(name)) return formatPhone(String(value));
    const phrase = values[name]?.[String(value)];
    return phrase ? this.say(phrase) : String(value);
  }

  record(row: Row): Html {
    // prettier-ignore
    const facts = this.facts(row).map(([label, value]) => html`<dt>${label}</dt><dd>${value}</dd>`);
    return html`<dl>${facts}</dl>`;
  }

  private facts(row: Row): [string, string][] {
    return Object.entries(row).flatMap(([name, value]) => {
      const label = fields[name];
      return label && value !== null && value !== ''
        ? [[this.say(label), this.value(name, value)]]
        : [];
    });
  }
}

/** A person knows an order by its number, and a supplier by its name. */
async function withIdsNamed(db: Db, rows: Row[]): Promise<Row[]> {
  const idsIn = (name: string): string[] =>
    rows.flatMap((row) => (row[name] as string | null) ?? []);
  const named = [
    ...(await db
      .select({ id: orders.id, name: orders.number })
      .from(orders)
      .where(inArray(orders.id, idsIn('orderId')))),
    ...(await db
      .select({ id: suppliers.id, name: suppliers.name })
      .from(suppliers)
      .where(inArray(suppliers.id, idsIn('supplierId')))),
  ];
  const names = new Map<unknown, unknown>(named.map(({ id, name }) => [id, name]));
  const nameOf = (id: unknown): unknown => names.get(id) ?? null;
  return rows.map((row) => ({
    ...row,
    orderId: nameOf(row.orderId),
    supplierId: nameOf(row.supplierId),
  }));
}

/** The download as one page that needs no network, no script and no other file. */
export async function* writePage({ db, now }: Tx, userId: string): AsyncGenerator<string> {
  const subject = await readSubject(db, userId);
  const reader = new Reader(subject.language);
  const title = reader.say(phrases.title);
  // prettier-ignore
  yield html`<!doctype html><html lang="${subject.language}"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1"><title>${title}</title>${STYLE}${RECORDS}</head>
    <body><header><p>${texts[subject.language].appName} · ${reader.value('madeAt', now)}</p>
    <h1>${title}</h1><p>${reader.say(phrases.about)}</p></header><main>`.toString();

  // In the order of the wording, which puts first what people come for.
  const held = holdingsOf(subject);
  for (const [section, heading] of Object.entries(sections)) {
    const holding = held.find(({ download }) => download?.section === section);
    if (!heading || !holding?.download) continue;
    let begun = false;
    for await (const rows of readPages(db, holding, holding.download.columns)) {
      if (!begun) yield `<section>${html`<h2>${reader.say(heading)}</h2>`}`;
      begun = true;
      yield (await withIdsNamed(db, rows)).map((row) => reader.record(row)).join('');
    }
    if (begun) yield '</section>';
  }
  yield '</main></body></html>';
}
