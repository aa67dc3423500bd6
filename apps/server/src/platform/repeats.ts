import { type FieldValues, mergeEdit } from '@water/core';
import { Refusal } from './refusal';
import type { Tx } from './services';

const repeats = new WeakSet<Tx>();

/** Says that the request found its work already done, so that it is not audited a second time. */
export function markRepeat(tx: Tx): void {
  repeats.add(tx);
}

export function isRepeat(tx: Tx): boolean {
  return repeats.has(tx);
}

/** What an edit changes in the locked record, or undefined if nothing. Refuses to overwrite unseen changes. */
export function changesOf<Fields extends object>(
  tx: Tx,
  current: object,
  edit: Fields & { was?: FieldValues },
): Partial<Omit<Fields, 'was'>> | undefined {
  const { changes, conflicts } = mergeEdit<Fields>(current, edit);
  const contested = Object.keys(conflicts);
  if (contested.length > 0) {
    const message = `Changed since you looked: ${contested.join(', ')}`;
    throw new Refusal('edit_conflict', message, { conflicts });
  }
  if (Object.keys(changes).length > 0) return changes;
  markRepeat(tx);
  return undefined;
}
