import { soundKey, toAsciiDigits } from '@water/core';
import { describingWords, fillerWords, goodsWords } from './generic-words';
import { isDevanagari, spokenKeys } from './spoken';

// A supplier's terms hold each word as spelt, as it sounds (`=`), as the other script would hear it (`#`
// for a Latin word, `%` for a Devanagari one), and with each letter left out in turn (`~`). Two words
// that share a `~` term are about one slip apart. A name's opening words are also kept together (`"`).

const MOST_QUERY_WORDS = 8;
const LONGEST_OPENING = 5;
/** Shorter spellings and sounds are one slip from too many other words. */
const SLIP_LENGTH = 5;
const SOUND_PREFIX_LENGTH = 4;
const WORD_LENGTH = 24;
/** Keeps the wordiest catalogue within the 1 MB that a `tsvector` can hold. */
const MOST_TERMS = 8000;
/** "20", "20l", "500ml": a size or a quantity. */
const AMOUNT = /^\d{1,5}(\p{L}[\p{L}\p{M}]*)?$/u;

const genericWords = [...fillerWords, ...describingWords];
/** Short words such as "and" sound like too many others to excuse them. */
const genericSounds = new Set(
  genericWords
    .filter((word) => word.length > 3)
    .map(soundKey)
    .filter((key) => key.length >= 3),
);

function isFiller(word: string): boolean {
  const amount = AMOUNT.exec(word);
  return amount ? !amount[1] || fillerWords.has(amount[1]) : fillerWords.has(word);
}

/** Letters, marks and digits alone, so that a word is safe between quotes. */
function wordsOf(text: string): string[] {
  const spelt = toAsciiDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\p{Cf}'’]/gu, '')
    // "bisleri20l", but not "h2o".
    .replace(/(?<=[\p{L}\p{M}]{3})(?=\d)/gu, ' ');
  return (spelt.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? []).map(shortened);
}

const telling = (words: string[]): string[] => words.filter((word) => !isFiller(word));
const openingTerm = (words: string[]): string => `"${soundKey(shortened(words.join('')))}`;

function shortened(word: string): string {
  return [...word].slice(0, WORD_LENGTH).join('');
}

function slipsOf(word: string): string[] {
  const letters = [...word];
  if (letters.length < SLIP_LENGTH - 1) return [];
  if (letters.length < SLIP_LENGTH) return [word];
  return [word, ...letters.map((_, gone) => letters.filter((_, at) => at !== gone).join(''))];
}

/** The terms that find one name or brand. */
export function termsOfPhrase(phrase: string): string[] {
  const all = wordsOf(phrase);
  const words = telling(all);
  const joined = words.length > 1 ? [shortened(words.join(''))] : [];
  const exact = [...words, ...joined].flatMap((word) => [word, `=${soundKey(word)}`]);
  const spoken = words.flatMap((word) =>
    spokenKeys(word).map((key) => `${isDevanagari(word) ? '%' : '#'}${key}`),
  );
  const slips = words.flatMap((word) => {
    const key = soundKey(word);
    return slipsOf(key.length >= SLIP_LENGTH ? key : word).map((slip) => `~${slip}`);
  });
  // Only everyday words need this: "Paani Wala", or the "A-One" of "A-One Aqua".
  const openings = all
    .slice(0, LONGEST_OPENING)
    .map((_, last) => all.slice(0, last + 1))
    .filter((opening) => opening.length >= Math.min(2, all.length) && opening.every(isFiller));
  return [...exact, ...spoken, ...openings.map(openingTerm), ...slips];
}

/** The terms that find a supplier with this name and these brands. */
export function termsOf(phrases: readonly string[]): string[] {
  return [...new Set(phrases.flatMap(termsOfPhrase))].slice(0, MOST_TERMS);
}

interface Wanted {
  text: string;
  asPrefix: boolean;
}

/** One way to understand a search. A word is found where any of its wanted terms is. */
export interface Reading {
  words: Wanted[][];
  /** How many of the words a supplier must have: all, or one. */
  needed: number;
  tsquery: string;
}

const term = (text: string, asPrefix: boolean): Wanted => ({ text, asPrefix });

function readingOf(words: Wanted[][], joiner: '&' | '|'): Reading {
  const quoted = ({ text, asPrefix }: Wanted): string => `'${text}'${asPrefix ? ':*' : ''}`;
  const tsquery = words.map((word) => `(${word.map(quoted).join(' | ')})`).join(` ${joiner} `);
  return { words, needed: joiner === '&' ? words.length : 1, tsquery };
}

/** How many of the reading's words are among these terms. It agrees with the reading's `tsquery`. */
export function wordsFound({ words }: Reading, terms: string[]): number {
  const isThere = ({ text, asPrefix }: Wanted): boolean =>
    asPrefix ? terms.some((own) => own.startsWith(text)) : terms.includes(text);
  return words.filter((word) => word.some(isThere)).length;
}

const inOtherScript = (word: string): Wanted[] =>
  spokenKeys(word).map((key) => term(`${isDevanagari(word) ? '#' : '%'}${key}`, false));

function beginsLike(word: string): Wanted[] {
  const key = soundKey(word);
  // A short sound begins too many words, unless it keeps all that was typed or, in another script,
  // is all there is to go by.
  const keepsAll = key.length === word.length && key.length >= SOUND_PREFIX_LENGTH - 1;
  const asPrefix =
    key.length >= SOUND_PREFIX_LENGTH || keepsAll || (key !== '' && /[^a-z\d]/.test(word));
  // Few suppliers are named in Devanagari, so a Latin word looks for them only when forgiving.
  return [
    term(word, true),
    term(`=${key}`, asPrefix),
    ...(isDevanagari(word) ? inOtherScript(word) : []),
  ];
}

function resembles(word: string): Wanted[] {
  const key = soundKey(word);
  const slips = [...new Set([...slipsOf(word), ...slipsOf(key)])];
  return [
    term(word, false),
    term(`=${key}`, false),
    term(openingTerm([word]), false),
    ...inOtherScript(word),
    ...slips.map((slip) => term(`~${slip}`, slip.length >= SLIP_LENGTH)),
  ];
}

function mayBeGeneric(word: string): boolean {
  return genericSounds.has(soundKey(word)) || genericWords.some((other) => other.startsWith(word));
}

function forgiving(words: string[]): Reading | null {
  const names = words.filter((word) => !mayBeGeneric(word));
  const loose = [...new Set([...names, shortened(words.join(''))])];
  return names.length > 0 ? readingOf(loose.map(resembles), '|') : null;
}

/**
 * The readings to try until one finds somebody: first every word as the start of a word, then any word
 * with a slip forgiven. Everyday words alone are first tried as a name. Null asks for everybody.
 */
export function readingsOf(text = ''): (() => Reading | null)[] {
  const all = wordsOf(text);
  const words = telling(all).slice(0, MOST_QUERY_WORDS);
  if (words.length > 0)
    return [() => readingOf(words.map(beginsLike), '&'), () => forgiving(words)];
  const isGoods = all.every((word) => goodsWords.has(word) || AMOUNT.test(word));
  if (isGoods || all.length > LONGEST_OPENING) return [() => null];
  return [() => readingOf([[term(openingTerm(all), false)]], '&'), () => null];
}
