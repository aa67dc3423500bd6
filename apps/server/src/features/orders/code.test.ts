import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { Keyring } from '../../platform/keys';
import { codeOfDraw, issueCode, matchesCode, revealCode } from './code';

const keys = new Keyring(['a secret for these tests']);
const allCodes = Array.from({ length: 10_000 }, (_, code) => String(code).padStart(4, '0'));

function newOrder(replaced?: string) {
  const id = randomUUID();
  return { id, ...issueCode(keys, id, replaced) };
}

function countEach(codes: (string | null | undefined)[]) {
  const counts = new Map<unknown, number>();
  for (const code of codes) counts.set(code, (counts.get(code) ?? 0) + 1);
  return allCodes.map((code) => counts.get(code) ?? 0);
}

describe('delivery codes', () => {
  it('gives each of 0000 to 9999 to exactly six of the possible draws', () => {
    const codes = Array.from({ length: 2 ** 16 }, (_, draw) => codeOfDraw(draw));
    expect(new Set(countEach(codes))).toEqual(new Set([6]));
    expect(codes.filter((code) => code !== null)).toHaveLength(60_000);
  });

  it('issues them evenly, and never the one being replaced', () => {
    const counts = countEach(
      Array.from({ length: 100_000 }, () => revealCode(keys, newOrder('0042'))),
    );
    expect(counts.reduce((sum, count) => sum + count)).toBe(100_000);
    expect(counts[42]).toBe(0);
    // Chi-squared has mean 10,000 and deviation 141 here; a fair draw passes 10,850 about twice in 10⁹ runs.
    expect(counts.reduce((sum, count) => sum + (count - 10) ** 2 / 10, 0)).toBeLessThan(10_850);
  });

  it('accepts the code that it shows, and none of the other 9,999', () => {
    const order = newOrder();
    expect(allCodes.filter((code) => matchesCode(keys, order, code))).toEqual([
      revealCode(keys, order),
    ]);
  });

  it("is of no use without the secret, or copied to another order's row", () => {
    const order = newOrder();
    const guessed = new Keyring(['another secret']);
    const relabelled = { ...order, codeKeyId: guessed.current.id };
    expect(revealCode(guessed, order)).toBeUndefined();
    expect(allCodes.some((code) => matchesCode(guessed, relabelled, code))).toBe(false);
    const copied = { ...order, id: randomUUID() };
    expect(allCodes.some((code) => matchesCode(keys, copied, code))).toBe(false);
  });
});
