import { topic } from '../../platform/bus';
import type { Tx } from '../../platform/services';
import { digestOf, type Fact } from './facts';
import { journalEntries } from './tables';

export const entryAdded = topic<null>('journal_entry_added');

/** Makes a change outlive a restore. `restore/redo.ts` says how each kind is done again. */
export async function addToJournal(tx: Tx, userId: string | null, fact: Fact): Promise<void> {
  await tx.db
    .insert(journalEntries)
    .values({ subject: userId && digestOf(userId), fact, at: tx.now });
  tx.publish(entryAdded, null);
}
