import { toAsciiDigits } from '@water/core';

/** Ids, moments and hashes are full of four-digit runs that mean nothing. */
const NOISE =
  /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}|\d{4}-\d\d-\d\d(?:[T ][\d:.+Z-]+)?|[\da-f]{32,}/gi;

function parsed(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

function* leaves(value: unknown, place: string): Generator<[place: string, leaf: unknown]> {
  const inner = typeof value === 'string' && /^[[{"]/.test(value) ? parsed(value) : value;
  if (inner !== value) yield* leaves(inner, place);
  else if (Array.isArray(value)) for (const item of value) yield* leaves(item, place);
  else if (value && typeof value === 'object') {
    for (const [key, item] of Object.entries(value)) {
      yield [`${place} (a key)`, key];
      yield* leaves(item, place ? `${place}.${key}` : key);
    }
  } else yield [place, value];
}

function shows(leaf: unknown, code: string): boolean {
  if (typeof leaf !== 'string') return leaf === Number(code);
  const word = new RegExp(`(?<![\\da-z])${[...code].join('[ ,-]{0,2}')}(?![\\da-z])`, 'i');
  return word.test(toAsciiDigits(leaf).replace(NOISE, '#'));
}

/**
 * The places in `haystack`, such as `logs.msg`, that show delivery codes as a value or a word. JSON
 * inside strings is searched too. A price can equal one code by chance, so give the codes of two
 * orders that went the same way: only a place that shows them all is reported.
 */
export function findCodeLeaks(haystack: unknown, codes: readonly string[]): string[] {
  if (codes.length === 0 || !codes.every((code) => /^\d{4}$/.test(code)))
    throw new Error('Give one or more 4-digit codes to look for');
  const shown = new Map<string, Set<string>>();
  for (const [place, leaf] of leaves(haystack, '')) {
    for (const code of codes.filter((each) => shows(leaf, each)))
      shown.set(place, (shown.get(place) ?? new Set()).add(code));
  }
  return [...shown]
    .filter(([, found]) => codes.every((code) => found.has(code)))
    .map(([place]) => place);
}
