import { soundKey, toAsciiDigits } from '@water/core';
import { describingWords, fillerWords } from './generic-words';

// A supplier's terms hold each word three ways: as spelt, as it sounds (`=`), and with each letter
// left out in turn (`~`). Two words that share a `~` term are about one slip apart.

const MOST_QUERY_WORDS = 8;
/** Shorter spellings and sounds are one slip from too many other words. */
const SLIP_LENGTH = 5;
const SOUND_PREFIX_LENGTH = 4;
const WORD_LENGTH = 24;
/** Keeps the wordiest catalogue within the 1 MB that a `tsvector` can hold. */
const MOST_TERMS = 8000;
/** "20", "20l", "500ml": a size or a quantity. */
const AMOUNT = /^\d{1,5}(\p{L}[\p{L}\p{M}]*)?$/u;

const genericWords = [...fillerWords, ...describingWords];
const genericSounds = new Set(genericWords.map(soundKey).filter((key) => key.length >= 3));

function isFiller(word: string): boolean {
  const amount = AMOUNT.exec(word);
  return amount ? !amount[1] || fillerWords.has(amount[1]) : fillerWords.has(word);
}

/** Letters, marks and digits alone, so that a word is safe between quotes. */
function tellingWords(text: string): string[] {
  const spelt = toAsciiDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\p{Cf}'’]/gu, '');
  return (spelt.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? [])
    .filter((word) => !isFiller(word))
    .map(shortened);
}

function shortened(word: string): string {
  return [...word].slice(0, WORD_LENGTH).join('');
}

function slipsOf(word: string): string[] {
  const letters = [...word];
  if (letters.length < SLIP_LENGTH - 1) return [];
  if (letters.length < SLIP_LENGTH) return [word];
  return [word, ...letters.map((_, gone) => letters.filter((_, at) => at !== gone).join(''))];
}

/** The terms that find a supplier with this name and these brands. */
export function termsOf(phrases: readonly string[]): string[] {
  const worded = phrases.map(tellingWords).filter((words) => words.length > 0);
  const exact = worded
    .flatMap((words) => [...words, shortened(words.join(''))])
    .flatMap((word) => [word, `=${soundKey(word)}`]);
  const slips = worded.flat().flatMap((word) => {
    const key = soundKey(word);
    return slipsOf(key.length >= SLIP_LENGTH ? key : word).map((slip) => `~${slip}`);
  });
  return [...new Set([...exact, ...slips])].slice(0, MOST_TERMS);
}

const term = (text: string, asPrefix: boolean): string => `'${text}'${asPrefix ? ':*' : ''}`;

function beginsLike(word: string): string {
  const key = soundKey(word);
  // A short sound begins too many words, unless it keeps all that was typed or, in another script,
  // is all there is to go by.
  const keepsAll = key.length === word.length && key.length >= SOUND_PREFIX_LENGTH - 1;
  const asPrefix =
    key.length >= SOUND_PREFIX_LENGTH || keepsAll || (key !== '' && /[^a-z\d]/.test(word));
  return `(${term(word, true)} | ${term(`=${key}`, asPrefix)})`;
}

function resembles(word: string): string[] {
  const key = soundKey(word);
  const slips = [...slipsOf(word), ...slipsOf(key)];
  return [
    term(word, false),
    term(`=${key}`, false),
    ...slips.map((slip) => term(`~${slip}`, slip.length >= SLIP_LENGTH)),
  ];
}

function mayBeGeneric(word: string): boolean {
  return genericSounds.has(soundKey(word)) || genericWords.some((other) => other.startsWith(word));
}

function forgiving(words: string[]): string | null {
  const names = words.filter((word) => !mayBeGeneric(word));
  const loose = new Set([...names, shortened(words.join(''))].flatMap(resembles));
  return names.length > 0 ? [...loose].join(' | ') : null;
}

/**
 * The `tsquery` texts to try until one finds somebody: first every word as the start of a word, then
 * any word with a slip forgiven. Null asks for everybody.
 */
export function readingsOf(text = ''): (() => string | null)[] {
  const words = tellingWords(text).slice(0, MOST_QUERY_WORDS);
  if (words.length === 0) return [() => null];
  return [() => words.map(beginsLike).join(' & '), () => forgiving(words)];
}
