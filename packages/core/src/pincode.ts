import { toAsciiDigits } from './text';

/** "110016" or "110 016", and not part of a longer number such as a phone's. */
const IN_FULL = /(?<![\d.]|\d{3}[ -])([1-9]\d{5}|110[ -]\d{3}|^[1-9]\d\d \d{3}$)(?![ -]?\d{3}|\d)/g;
/** "New Delhi-16", the older way to write 110016. */
const ZONE = /(?:delhi|दिल्ली)[\s,-]*(\d\d?)\W*$/i;

export function isDelhiPincode(pincode: string): boolean {
  return pincode.startsWith('110');
}

/** The PIN code that a written address holds: its last, since a house number may look like one. */
export function pincodeIn(address: string): string | undefined {
  const text = toAsciiDigits(address).trim();
  const zone = ZONE.exec(text)?.[1];
  return text.match(IN_FULL)?.at(-1)?.replace(/\D/, '') ?? (zone && `110${zone.padStart(3, '0')}`);
}
