import { compactDigits, field, limits, toAsciiDigits } from '@water/core';
import type { NamedPlace } from '@water/core/places';
import { z } from 'zod';
import { ImportError, positionProblem } from './import-file';
import type { PlaceRow } from './place-rows';

/** Every server process searches the places in memory. */
const MOST_NAMES = 20_000;

const cell = z
  .union([z.string(), z.number()], 'must be text or a number')
  .nullish()
  .transform((value) =>
    String(value ?? '')
      .normalize()
      .replace(/\s+/g, ' ')
      .trim(),
  );

/** No coordinate has a thousands separator, so a comma can only be the decimal mark. */
const degrees = cell.transform((text, context) => {
  const digits = /^([+-]?\d+(?:[.,]\d+)?(?:e[+-]?\d+)?) ?°? ?[NE]?$/i.exec(toAsciiDigits(text));
  if (digits?.[1]) return Number(digits[1].replace(',', '.'));
  context.addIssue(`must be in degrees, such as 28.6139, but is "${text.slice(0, limits.name)}"`);
  return z.NEVER;
});

/** A spreadsheet may format a PIN code as a number: 110,016 or 110016.0. */
const pincode = cell
  .transform((text) => compactDigits(text).replace(/[.,]0{1,2}$|,/g, ''))
  .pipe(z.string().regex(/^(\d{6})?$/, 'must be 6 digits'));

const otherName = cell.pipe(field.textUpTo(limits.name));

const rowSchema = z.object({
  name: cell.pipe(field.name),
  lat: degrees,
  lon: degrees,
  pincode,
  nameHi: otherName,
  aliases: z
    .preprocess(
      (value) => (typeof value === 'string' ? value.split(/[|;]/) : (value ?? [])),
      z.array(otherName),
    )
    .default([]),
});

/** Checks every row, and refuses them all if any is wrong. */
export function checkPlaces(rows: PlaceRow[]): NamedPlace[] {
  if (rows.length === 0) throw new ImportError('The file holds no places.');
  const tooMany = new ImportError(`The file holds over ${MOST_NAMES} names, aliases included.`);
  if (rows.length > MOST_NAMES) throw tooMany;

  const problems: string[] = [];
  const places = new Map<string, NamedPlace & { aliases: string[] }>();
  for (const { number, cells } of rows) {
    const { data, error } = rowSchema.safeParse(cells);
    const problem = data
      ? positionProblem(data)
      : error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join('; ');
    if (problem) problems.push(`Row ${number}: ${problem}.`);
    if (!data) continue;
    const { name, lat, lon } = data;
    const aliases = [data.nameHi, ...data.aliases].filter(Boolean);
    places.set(`${name} ${lat} ${lon}`, { name, lat, lon, pincode: data.pincode || null, aliases });
  }
  if (problems.length > 0) throw new ImportError(...problems);

  const distinct = [...places.values()];
  if (distinct.length + distinct.flatMap(({ aliases }) => aliases).length > MOST_NAMES)
    throw tooMany;
  return distinct;
}
