import { toAsciiDigits } from './text';

/** Letters grouped by the Latin spelling that Delhi's signboards give them. */
const DEVANAGARI: Record<string, string> = {
  a: 'अआा',
  i: 'इईएऐऍिीेैॅ',
  u: 'उऊओऔऑुूोौॉ',
  ri: 'ऋृ',
  k: 'कख',
  g: 'गघ',
  ch: 'चछ',
  j: 'जझ',
  t: 'टठतथ',
  d: 'डढदध',
  n: 'ङञणनंँ',
  p: 'प',
  f: 'फ',
  b: 'बभ',
  m: 'म',
  y: 'य',
  r: 'र',
  l: 'लळ',
  v: 'व',
  s: 'शषस',
  h: 'ह',
};

const LATIN_OF = new Map(
  Object.entries(DEVANAGARI).flatMap(([latin, letters]) =>
    [...letters].map((letter) => [letter, latin] as const),
  ),
);

/** Applied in order. Each merges spellings that people use for one sound. */
const FOLDS: [RegExp, string][] = [
  [/[ao]ugh|au|ou/g, 'u'],
  [/ph/g, 'f'],
  [/c(?=[eiy])/g, 's'],
  [/c(?!h|ch)/g, 'k'],
  [/qu(?=[aei])/g, 'kv'],
  [/q/g, 'k'],
  [/x/g, 'ks'],
  [/w/g, 'v'],
  [/z/g, 'j'],
  [/([bcdgjkrst])h+/g, '$1'],
  [/m(?=[bp])/g, 'n'],
  [/e|\By/g, 'i'],
  [/o/g, 'u'],
  [/\b[aiu]+/g, 'a'],
  // Devanagari leaves the short "a" unwritten, and Latin spellings add or drop it freely.
  [/\Ba/g, ''],
  [/([a-z])\1+/g, '$1'],
];

/**
 * Folds text to a rough form of how it sounds, one word for each word, so that "Bislery" and
 * "बिसलेरी" both give "bisliri". Keys are for comparing with each other, never for showing.
 */
export function soundKey(text: string): string {
  const latin = toAsciiDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0900-\u0963]/g, (letter) => LATIN_OF.get(letter) ?? '')
    .replace(/[\p{M}\p{Cf}'’]/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
  return FOLDS.reduce((key, [spelling, sound]) => key.replace(spelling, sound), latin);
}
