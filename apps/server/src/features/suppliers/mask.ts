import { givenName, toAsciiDigits } from '@water/core';

const MASK = '••••••••••';
const LOCAL_DIGITS = 8;
/** With 0091 before it. */
const LONGEST_PHONE = 15;

const DIGIT_NAMES = [
  'zero oh shunya शून्य जीरो ज़ीरो',
  'one ek एक',
  'two do दो',
  'three teen तीन',
  'four char chaar चार',
  'five panch paanch पांच पाँच',
  'six chhe che chhah छह छः छे',
  'seven saat सात',
  'eight aath आठ',
  'nine nau नौ',
];
/** What each word stands for. `*` repeats the digit that follows. */
const SPOKEN = new Map([
  ...DIGIT_NAMES.flatMap((names, value) =>
    names.split(' ').map((name) => [name, String(value)] as const),
  ),
  ['double', '*'],
  ['triple', '**'],
]);

const LETTER = String.raw`[\p{L}\p{M}]`;
const WORD = `(?<!${LETTER})(?:${[...SPOKEN.keys()].join('|')})(?!${LETTER})`;
/** Figures in any script, with the letter O among them, or a digit's name. */
const GROUP = String.raw`\p{N}(?:\p{N}|o{1,4}(?!${LETTER}))*|${WORD}`;
/** Anything that is not a word, except what marks prices as separate numbers. */
const GAP = String.raw`[^\p{L}\p{N}₹%]{0,5}`;

const group = new RegExp(GROUP, 'giu');
const run = new RegExp(`[+(]{0,2}(?:${GROUP})(?:${GAP}(?:${GROUP}))*`, 'giu');

const DATE = String.raw`(?:0?[1-9]|[12]\d|3[01])([./-])(?:0?[1-9]|1[0-2])\1(?:20)?[23]\d\b(?!\1\d)`;
const DATE_OR_TIME = new RegExp(
  String.raw`\b(?:${DATE}|20[23]\d-[01]\d-[0-3]\d\b|(?:[01]?\d|2[0-3]):[0-5]\d\b)`,
  'g',
);

const MOBILE_OR_DELHI = /^(?:(?:00?)?91)?0?(?:[6-9]\d|11)\d{8}$/;
const WITH_STD_CODE = /^(?:0|(?:00)?910?)[1-8]\d{9}$/;
const TOLL_FREE = /^18[06]0\d{6,7}$/;
/** Delhi's landlines are often given as eight digits, without the STD code. */
const LOCAL = /^[2-4]\d{3} ?\d{4}$/;

function digitsOf(written: string): string {
  const figures = toAsciiDigits(written).toLowerCase();
  // Figures of other scripts are taken for the digit that can start a mobile.
  return SPOKEN.get(written.toLowerCase()) ?? figures.replaceAll('o', '0').replace(/\D/gu, '9');
}

/** "2000-2500" or "2026-2027". */
function isRange([from = 0, to = 0]: number[]): boolean {
  return from < to && ((from % 50 === 0 && to % 50 === 0) || (from < 2100 && to < 2100));
}

/** The digits of the phone number that these groups spell, if they do. */
function phoneOf(groups: string[]): string | undefined {
  const digits = groups.join('').replace(/(\*+)(\d)/g, (_, stars: string, digit: string) => {
    return digit.repeat(stars.length + 1);
  });
  const isLocal = LOCAL.test(groups.join(' ')) && !isRange(groups.map(Number));
  const isNational = [MOBILE_OR_DELHI, WITH_STD_CODE, TOLL_FREE].some((form) => form.test(digits));
  return isLocal || isNational ? digits : undefined;
}

/** Readings or prices in a row, such as "95, 102, 110, 98": each is near the others. */
function isSeries(written: string): boolean {
  const figures = toAsciiDigits(written);
  const items = figures.match(/\d+(?:\.\d{1,2}(?!\d))?/g) ?? [];
  const values = items.map(Number);
  return (
    items.length >= 3 &&
    (/[,/>→]/.test(figures) || items.every((item) => item.includes('.'))) &&
    items.every((item) => item.length > 1 && Number(item) < 10_000) &&
    Math.max(...values) <= 2 * Math.min(...values)
  );
}

/** Masks each stretch of a run of numbers that is a phone, the longest first. */
function maskRun(written: string, ownPhone: string | null): string {
  if (written.length < LOCAL_DIGITS || isSeries(written)) return written;
  const found = [...written.replace(DATE_OR_TIME, (it) => '_'.repeat(it.length)).matchAll(group)];
  const groups = found.map(([text]) => digitsOf(text));
  let [masked, from] = ['', 0];
  for (let first = 0; first < groups.length; first++) {
    for (let end = Math.min(groups.length, first + LONGEST_PHONE); end > first; end--) {
      const phone = phoneOf(groups.slice(first, end));
      const [opening, closing] = [found[first], found[end - 1]];
      if (!phone || !opening || !closing) continue;
      if (!ownPhone?.endsWith(phone.slice(-10))) {
        masked += written.slice(from, opening.index).replace(/[+(]+$/, '') + MASK;
        from = closing.index + closing[0].length;
      }
      first = end - 1;
      break;
    }
  }
  return masked + written.slice(from);
}

/**
 * Hides phone numbers, however they are spaced or spelt, and leaves prices, times, dates and readings.
 * In a supplier's own words its care number, `ownPhone`, stays too.
 */
export function maskPhones<Text extends string | null>(
  text: Text,
  ownPhone: string | null = null,
): Text {
  if (text === null || text.length < LOCAL_DIGITS) return text;
  return text.replace(run, (written) => maskRun(written, ownPhone)) as Text;
}

/** A product as customers see it. */
export function maskBrand<Product extends { brand: string }>(product: Product): Product {
  return { ...product, brand: maskPhones(product.brand) };
}

/** The name is masked whole, since a number may be spread over several of its words. */
export function firstNameOf(name: string | null): string | null {
  return givenName(maskPhones(name ?? '')) || null;
}
