import { countGraphemes } from 'unicode-segmenter/grapheme';

const DEVANAGARI_ZERO = 0x966;
/** The longest emoji take about this many UTF-16 units; beyond it, marks are being piled up. */
const UNITS_PER_CHARACTER = 16;

/** Rewrites Devanagari and full-width digits as ASCII ones. */
export function toAsciiDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

/** A typed or pasted number without its spaces, dashes and invisible direction marks. */
export function compactDigits(text: string): string {
  return toAsciiDigits(text).replace(
    /[\s\-\u2010-\u2015\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g,
    '',
  );
}

export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function fitsCharacters(text: string, most: number): boolean {
  if (text.length <= most) return true;
  return text.length <= most * UNITS_PER_CHARACTER && countCharacters(text) <= most;
}
