import { parsePhone } from '@water/core';
import { SetupError } from '../platform/setup-error';

/** The shell splits a number that was typed with spaces. */
export function readPhone(words: string[]): string {
  const phone = parsePhone(words.join(''));
  if (!phone) throw new SetupError(`"${words.join(' ')}" is not a 10-digit Indian mobile number.`);
  return phone;
}
