import { cleanTyped } from './text';
import { DAY } from './time';

const ENGLISH_MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const HINDI_MONTHS = 'जन फ मार् अप्रै मई जून जुला अग सित अक् नव दिस'.split(' ');

function monthNumber(word: string): number {
  if (/^\d{1,2}$/.test(word)) return Number(word);
  const inEnglish =
    word.length >= 3 ? ENGLISH_MONTHS.findIndex((name) => name.startsWith(word)) : -1;
  return (
    1 +
    Math.max(
      inEnglish,
      HINDI_MONTHS.findIndex((start) => word.startsWith(start)),
    )
  );
}

/** A date as Indians write it, day first (31/03/2027, 31-3-27, 31 Mar 2027), as `YYYY-MM-DD`; null if it is not one. */
export function parseIndianDate(text: string): string | null {
  const parts =
    cleanTyped(text)
      .toLowerCase()
      .replace(/(\d)(?:st|nd|rd|th)\b/, '$1')
      .match(/[^\s,./-]+/g) ?? [];
  if (parts[0]?.length === 4 && /^\d/.test(parts[0])) parts.reverse();
  const [first = '', second = '', year = ''] = parts;
  const [day, month] = /^\d/.test(first) ? [first, second] : [second, first];
  if (parts.length !== 3 || !/^\d{1,2}$/.test(day) || !/^(?:20)?\d\d$/.test(year)) return null;
  const iso = `20${year.slice(-2)}-${String(monthNumber(month)).padStart(2, '0')}-${day.padStart(2, '0')}`;
  // A day past the month's end would roll over into the next month.
  return new Date(iso).getUTCDate() === Number(day) ? iso : null;
}

/** `YYYY-MM-DD` as it is typed in India: `DD/MM/YYYY`. */
export function toIndianDate(day: string): string {
  return day.split('-').reverse().join('/');
}

/** The same day of a later or earlier month, or that month's last day, as PostgreSQL counts. */
export function addMonths(day: string, months: number): string {
  const start = new Date(day);
  const moved = new Date(Date.UTC(start.getUTCFullYear(), start.getUTCMonth() + months + 1, 0));
  moved.setUTCDate(Math.min(start.getUTCDate(), moved.getUTCDate()));
  return moved.toISOString().slice(0, 10);
}

export function daysBetween(earlier: string, later: string): number {
  return (Date.parse(later) - Date.parse(earlier)) / DAY;
}
