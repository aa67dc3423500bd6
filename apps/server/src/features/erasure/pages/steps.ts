import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { HOUR } from '@water/core';
import type { Scope } from '../../../platform/services';
import type { PageText } from './text.en';

export type Problem = keyof PageText['problems'];

/** Where a visitor stands in the forms. */
export interface Step {
  asks: 'phone' | 'code' | 'name' | 'nothing';
  phone: string;
  /** Undefined until they have chosen. */
  withdraw?: boolean;
  code?: string;
  problem?: Problem;
  status?: number;
}

const CIPHER = 'aes-256-gcm';
const [NONCE_BYTES, TAG_BYTES] = [12, 16];

/**
 * Each form is answered with a redirect, so that Back and Reload send nothing again. The step travels
 * in that link, sealed, so that no history or proxy holds the number.
 */
export function sealStep({ keys, now }: Scope, step: Step): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, keys.current.key('form_step'), nonce);
  const sealed = [cipher.update(JSON.stringify([now.getTime() + HOUR, step])), cipher.final()];
  return Buffer.concat([nonce, cipher.getAuthTag(), ...sealed]).toString('base64url');
}

/** Undefined for a link that is old or not ours. */
export function openStep({ keys, now }: Scope, sealed: string): Step | undefined {
  const bytes = Buffer.from(sealed, 'base64url');
  try {
    const decipher = createDecipheriv(
      CIPHER,
      keys.current.key('form_step'),
      bytes.subarray(0, NONCE_BYTES),
      { authTagLength: TAG_BYTES },
    );
    decipher.setAuthTag(bytes.subarray(NONCE_BYTES, NONCE_BYTES + TAG_BYTES));
    const text = Buffer.concat([
      decipher.update(bytes.subarray(NONCE_BYTES + TAG_BYTES)),
      decipher.final(),
    ]);
    const [expiresAt, step] = JSON.parse(text.toString()) as [number, Step];
    return now.getTime() < expiresAt ? step : undefined;
  } catch {
    return undefined;
  }
}
