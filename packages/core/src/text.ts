import { countGraphemes } from 'unicode-segmenter/grapheme';

const DEVANAGARI_ZERO = 0x966;
/** The longest emoji take about this many UTF-16 units; beyond it, marks are being piled up. */
const UNITS_PER_CHARACTER = 16;

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const LABEL_WORD = `(?:${`utr upi vpa rrn ref reference txn transaction id no number fssai lic licence license
  mob mobile ph phone tel whatsapp contact use coupon promo code otp मोबाइल फोन नंबर कोड`
  .split(/\s+/)
  .join('|')})`;
/** It must end in a colon, a space or the like, so that "NO10" and "ref.shop@bank" stay whole. */
const LABEL = new RegExp(
  String.raw`^${LABEL_WORD}(?:[ ./]{1,2}${LABEL_WORD}){0,3}(?:\.? ?[:#=]-?\s*|\.?\s+(?:- )?|[.-]?(?=\d{10,}$))`,
  'i',
);

/** Rewrites Devanagari and full-width digits as ASCII ones. */
export function toAsciiDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

/** A typed or pasted value as its writer saw it: plain digits, nothing invisible, no outer spaces. */
export function cleanTyped(text: string): string {
  return toAsciiDigits(text).replace(INVISIBLE, '').trim();
}

/** The same, without a label that was copied along with it, as in "UPI ID: shop@bank". */
export function cleanPasted(text: string): string {
  return cleanTyped(text).replace(LABEL, '');
}

/** A typed or pasted number without its label, spaces and dashes. */
export function compactDigits(text: string): string {
  return cleanPasted(text).replace(/[\s\-\u2010-\u2015]/g, '');
}

/** Prose keeps its invisible characters, which join emoji and shape Devanagari, unless it has no others. */
export function trimProse(text: string): string {
  return text.replace(INVISIBLE, '').trim() ? text.trim() : '';
}

export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function fitsCharacters(text: string, most: number): boolean {
  if (text.length <= most) return true;
  return text.length <= most * UNITS_PER_CHARACTER && countCharacters(text) <= most;
}
