import { cleanTyped } from './text';

const CURRENCY_MARKS = /^(?:₹|rs\.?|inr|रु\.?)\s*|\s*(?:\/-|₹|rs\.?|rupees?|रुपये)$/gi;
// A comma must group digits the Indian or the Western way, so "40,50" is refused, not guessed at.
const AMOUNT = /^(\d+|\d{1,2}(?:,\d{2})*,\d{3}|\d{1,3}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;

/** Rupees as people type them ("40", "₹40.50", "1,200") in paise; null if unclear. */
export function parseRupees(text: string): number | null {
  const match = AMOUNT.exec(cleanTyped(text).replace(CURRENCY_MARKS, ''));
  if (!match) return null;
  const [, rupees = '', fraction = ''] = match;
  return Number(rupees.replace(/,/g, '')) * 100 + Number(fraction.padEnd(2, '0'));
}

const wholeRupees = new Intl.NumberFormat('en-IN');
const rupeesAndPaise = new Intl.NumberFormat('en-IN', { minimumFractionDigits: 2 });

/** "₹1,20,000" or "₹40.50": Indian grouping, with paise only when there are some. */
export function formatPaise(paise: number): string {
  const format = paise % 100 === 0 ? wholeRupees : rupeesAndPaise;
  return `${paise < 0 ? '−' : ''}₹${format.format(Math.abs(paise) / 100)}`;
}
