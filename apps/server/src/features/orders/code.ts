import { randomBytes } from 'node:crypto';
import { deliveryCodeRules } from '@water/core';
import type { Keyring, Secret } from '../../platform/keys';

const CODES = 10 ** deliveryCodeRules.digits;
/** Of the 65,536 possible draws, the first 60,000 cover every code exactly six times. */
const FAIR_DRAWS = 2 ** 16 - (2 ** 16 % CODES);

/** All that an order keeps of its code. Without the server's secret it says nothing of the digits. */
export interface StoredCode {
  codeNonce: string | null;
  codeKeyId: string | null;
  deliveryCodeHash: string | null;
}

type CodedOrder = { id: string } & StoredCode;

export const noCode: StoredCode = { codeNonce: null, codeKeyId: null, deliveryCodeHash: null };

/** The code that a 16-bit draw stands for, or null for a draw that would favour the low codes. */
export function codeOfDraw(draw: number): string | null {
  return draw < FAIR_DRAWS ? String(draw % CODES).padStart(deliveryCodeRules.digits, '0') : null;
}

function derive(secret: Secret, orderId: string, nonce: string): string | null {
  return codeOfDraw(secret.hash('delivery_code', `derive:${orderId}:${nonce}`).readUInt16BE());
}

const proofOf = (orderId: string, nonce: string, code: string): string =>
  `prove:${orderId}:${nonce}:${code}`;

/** A fresh code under the current secret, never the one that it replaces. */
export function issueCode({ current }: Keyring, orderId: string, replaced?: string): StoredCode {
  for (;;) {
    const codeNonce = randomBytes(16).toString('hex');
    const code = derive(current, orderId, codeNonce);
    if (code === null || code === replaced) continue;
    const hash = current.hash('delivery_code', proofOf(orderId, codeNonce, code));
    return { codeNonce, codeKeyId: current.id, deliveryCodeHash: hash.toString('hex') };
  }
}

/** Undefined once the order has closed, or if its secret is no longer among the server's. */
export function revealCode(
  keys: Keyring,
  { id, codeNonce, codeKeyId }: Omit<CodedOrder, 'deliveryCodeHash'>,
): string | undefined {
  const secret = codeKeyId && keys.find(codeKeyId);
  return (secret && codeNonce && derive(secret, id, codeNonce)) || undefined;
}

/** Compares in constant time. Undefined where `revealCode` is. */
export function matchesCode(keys: Keyring, order: CodedOrder, entry: string): boolean | undefined {
  const { id, codeNonce, codeKeyId, deliveryCodeHash } = order;
  const secret = codeKeyId && keys.find(codeKeyId);
  if (!secret || !codeNonce || !deliveryCodeHash) return undefined;
  return secret.matches('delivery_code', proofOf(id, codeNonce, entry), deliveryCodeHash);
}
