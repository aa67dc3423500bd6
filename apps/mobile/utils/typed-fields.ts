import { parseIndianDate, parseRupees, cleanTyped } from '@water/core';
import { z } from 'zod';

/** A text field whose value is read by `parse`, then held to the server's own `rule`. */
export function typed<Value>(
  parse: (text: string) => unknown,
  rule: z.ZodType<Value>,
): z.ZodType<Value, string> {
  return z.string().transform(parse).pipe(rule);
}

/** A text field that may be left blank, which means null. */
export function orBlank<Value>(rule: z.ZodType<Value>): z.ZodType<Value | null, string> {
  return typed((text) => (cleanTyped(text) ? text.trim() : null), rule.nullable());
}

/** "1,200", "7.5" or "२०"; null if unclear. */
export function parseNumber(text: string): number | null {
  const plain = cleanTyped(text);
  // As with rupees, a comma must group thousands, so "7,5" is refused and not read as 75.
  return /^(?:\d+|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.\d+)?$/.test(plain)
    ? Number(plain.replaceAll(',', ''))
    : null;
}

const VOLUME = /^([\d.,]+)\s*(?:(ml|मि\S*)|(l|ltr|lit(?:re|er)s?|ली\S*))?\.?$/i;
/** Nobody sells a bottle of fewer millilitres, so a bare number below this is litres. */
const SMALLEST_BOTTLE_ML = 100;

/** "500 ml", "1.5 L" or a bare "2", in millilitres; null if unclear. */
export function parseVolume(text: string): number | null {
  const [, digits = '', millilitres, litres] = VOLUME.exec(cleanTyped(text)) ?? [];
  const amount = parseNumber(digits);
  if (amount === null) return null;
  const inLitres = litres || (!millilitres && amount < SMALLEST_BOTTLE_ML);
  return inLitres ? Math.round(amount * 1000) : amount;
}

export const typedNumber = (rule: z.ZodType<number>): z.ZodType<number, string> =>
  typed(parseNumber, rule);
export const typedRupees = (rule: z.ZodType<number>): z.ZodType<number, string> =>
  typed(parseRupees, rule);
export const typedDate = (rule: z.ZodType<string>): z.ZodType<string, string> =>
  typed(parseIndianDate, rule);

/** Paise as they are typed back into a field: "40" or "40.50". */
export function rupeesText(paise: number): string {
  return (paise / 100).toFixed(paise % 100 ? 2 : 0);
}
