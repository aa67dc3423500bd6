import { compactDigits } from './text';

const INDIAN_MOBILE = /^(?:\+91|0091|091|91)?0?([6-9]\d{9})$/;

/** An Indian mobile number in any usual spelling, as E.164; null if it is not one. */
export function parsePhone(text: string): string | null {
  const national = INDIAN_MOBILE.exec(compactDigits(text).replace(/[().]/g, ''))?.[1];
  return national ? `+91${national}` : null;
}

export function formatPhone(phone: string): string {
  return phone.replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2');
}
