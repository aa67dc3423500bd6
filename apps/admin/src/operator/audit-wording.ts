import { formatPaise } from '@water/core';
import { formatMoment, inWords } from '../parts/format';

function describeValue(name: string, value: unknown, isMoney: boolean): string {
  if (isMoney) return formatPaise(Number(value));
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (Array.isArray(value)) return value.map(inWords).join(', ') || 'none';
  return name.startsWith('valid') ? formatMoment(String(value)) : String(value);
}

/** What an admin sent, in rupees and India's time. */
export function describeDetails(details: Record<string, unknown>): string {
  // An edit of a fixed amount leaves its kind out, and sets its cap to the same sum.
  const isFlat = details.kind
    ? details.kind === 'flat'
    : details.value === details.maxDiscountPaise;
  return Object.entries(details)
    .filter(([name, value]) => name !== 'revision' && value !== null && value !== '')
    .map(([name, value]) => {
      const isMoney = name.endsWith('Paise') || (name === 'value' && isFlat);
      return `${inWords(name.replace(/Paise$/, ''))}: ${describeValue(name, value, isMoney)}`;
    })
    .join(' · ');
}
