import { ERASED_MARK, INDIA_TIME_ZONE } from '@water/core';

const day = new Intl.DateTimeFormat('en-IN', { timeZone: INDIA_TIME_ZONE, dateStyle: 'medium' });
const dayAndTime = new Intl.DateTimeFormat('en-IN', {
  timeZone: INDIA_TIME_ZONE,
  dateStyle: 'medium',
  timeStyle: 'short',
});

export const formatDay = (at: string | null): string => (at ? day.format(new Date(at)) : '');
export const formatMoment = (at: string | null): string =>
  at ? dayAndTime.format(new Date(at)) : '';

/** `out_for_delivery` or `outForDelivery` as "Out for delivery". */
export function inWords(code: string): string {
  const words = code
    .replace(/(?<=[a-z])[A-Z]/g, (capital) => `_${capital.toLowerCase()}`)
    .replaceAll('_', ' ')
    .replace(/\bupi\b/, 'UPI');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export const choicesOf = (codes: readonly string[]): { id: string; name: string }[] =>
  codes.map((id) => ({ id, name: inWords(id) }));

export function formatReason(reason: string | null): string | null {
  return reason === ERASED_MARK ? 'Erased with a person’s data' : reason;
}
