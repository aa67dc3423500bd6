import { z } from 'zod';
import { parseIndianDate } from '../dates';
import { parseTimeOfDay, type Weekday, weekdays } from '../hours';
import { limits } from '../limits';
import { parsePhone } from '../phone';
import { isWindow, scheduleRules } from '../schedule-rules';
import { cleanPasted, compactDigits, fitsCharacters, trimProse } from '../text';
import { indianDay } from '../time';

export const id = z.guid('must be an id').toLowerCase();
/** Becomes the new row's id, so that a resend after a lost reply saves over it and adds no twin. */
export const draftId = id.optional();
/** In an edit, what the user saw in each field. One that has changed since is an `edit_conflict`. */
export const was = z.record(z.string(), z.unknown(), 'must be an object').optional();
export const idParam = z.object({ id });
export const done = z.object({});

/** A moment in a reply: a `Date` on the server, ISO 8601 on the wire. */
export const instant = z.preprocess(
  (value: Date | string) => (value instanceof Date ? value.toISOString() : value),
  z.iso.datetime(),
);

const inOurCentury = (value: string): boolean => value.startsWith('20');
/** A moment in a request, with any offset. */
export const instantInput = z.iso
  .datetime({ offset: true })
  .refine(inOurCentury, 'must be in this century');
/** A day in India: in any usual spelling, or as a moment within it. */
export const calendarDay = z
  .string()
  .overwrite((value) =>
    instantInput.safeParse(value).success
      ? indianDay(new Date(value))
      : (parseIndianDate(value) ?? value),
  )
  .check(z.iso.date('must be a date such as 2027-03-31'))
  .refine(inOurCentury, 'must be in this century');

// PostgreSQL cannot store NUL or half of a surrogate pair; the rest have no place in typed text.
const UNSTORABLE = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;

/** Trimmed text of at most `most` characters, which may be empty. */
export function textUpTo(most: number): z.ZodString {
  return z
    .string()
    .overwrite(trimProse)
    .refine((value) => !UNSTORABLE.test(value), 'must not hold control characters')
    .refine((value) => fitsCharacters(value, most), {
      error: `must be at most ${most} characters`,
      params: { limit: most },
    });
}

export function text(most: number): z.ZodString {
  return textUpTo(most).min(1, 'must not be empty');
}

/** Text that may be left out; blank text becomes null. */
export function optionalText(most: number): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return textUpTo(most)
    .nullable()
    .transform((value) => value || null)
    .optional();
}

export function digits(count: number): z.ZodString {
  return z
    .string()
    .overwrite(compactDigits)
    .regex(new RegExp(`^\\d{${count}}$`), `must be ${count} digits`);
}

export function wholeNumber(least: number, most: number): z.ZodNumber {
  const error = `must be a whole number from ${least} to ${most}`;
  return z.int(error).min(least, error).max(most, error);
}

export const name = text(limits.name);
export const reason = text(limits.line);
export const paise = wholeNumber(0, 2 ** 31 - 1);
export const lat = z.number().min(-90).max(90);
export const lon = z.number().min(-180).max(180);
export const point = z.object({ lat, lon });
export const pincode = digits(6).regex(/^[1-9]/, 'must not start with 0');
export const floor = wholeNumber(0, limits.floor);

export const phone = z
  .string()
  .overwrite((value) => parsePhone(value) ?? '')
  .min(1, 'must be a 10-digit Indian mobile number');

export const upiId = z
  .string()
  .overwrite(cleanPasted)
  .toLowerCase()
  .regex(/^[a-z0-9._-]{2,64}@[a-z][a-z0-9]{1,31}$/, 'must be a UPI id such as shop@bank');

const timeOfDay = z
  .string()
  .overwrite((value) => parseTimeOfDay(value) ?? '')
  .min(1, 'must be a time such as 06:00');
const spans = z
  .array(z.object({ open: timeOfDay, close: timeOfDay }))
  .max(limits.spansADay)
  .default([]);
export const hours = z.strictObject(
  Object.fromEntries(weekdays.map((day) => [day, spans])) as Record<Weekday, typeof spans>,
);

export const deliveryWindow = z
  .object({ open: timeOfDay, close: timeOfDay })
  .refine(isWindow, { path: ['close'], error: 'must be after open' });
export const deliveryWindows = z
  .array(deliveryWindow)
  .max(scheduleRules.windows, `must be at most ${scheduleRules.windows} windows`)
  .overwrite((windows) =>
    [...new Map(windows.map((each) => [each.open + each.close, each])).values()].sort((a, b) =>
      a.open.localeCompare(b.open),
    ),
  );

/** A number in a query string. */
export function queryNumber(schema: z.ZodNumber): z.ZodType<number, number | string> {
  return z.preprocess(
    (value: number | string) => (typeof value === 'string' && value.trim() ? Number(value) : value),
    schema,
  );
}

export const queryFlag = z.union([z.boolean(), z.stringbool()], 'must be true or false');

export const pageQuery = z.object({
  cursor: z.string().max(400).optional(),
  limit: queryNumber(wholeNumber(1, limits.pageSize)).default(20),
});

/** For a list that can be sorted by a figure, which is largest first unless this is set. */
export const ascending = queryFlag.default(false);

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
