import type { z } from 'zod';
import { observable, type Observable } from '@/utils/observable';
import { onSignOut } from '@/services/account/sign-out';
import { readForUser, tellOfLoss, writeForUser } from '@/services/storage/user-storage';

interface UserQueue<Item> {
  items: Observable<Item[]>;
  /** Loads what this user left on the device. The queue closes again at sign-out. */
  open(userId: string): Promise<void>;
  /** Resolves once the change is on the device. Does nothing while closed. */
  change(edit: (items: Item[]) => Item[]): Promise<void>;
}

/** A list in AsyncStorage, for the signed-in user. */
export function userQueue<Item>(name: string, schema: z.ZodType<Item>): UserQueue<Item> {
  const items = observable<Item[]>([]);
  let owner: { id: string; loaded: Promise<void> } | undefined;
  onSignOut(() => {
    owner = undefined;
    items.set([]);
  });

  async function load(userId: string): Promise<void> {
    // Item by item, so that one which cannot be read costs none of the others.
    const listSchema = schema.nullable().catch(null).array();
    const stored = (await readForUser(userId, name, listSchema).catch(tellOfLoss)) ?? [];
    if (owner?.id !== userId) return;
    items.set(stored.filter((item) => item !== null));
    if (items.get().length === stored.length) return;
    tellOfLoss();
    await writeForUser(userId, name, items.get()).catch(() => undefined);
  }

  return {
    items,
    open(userId: string): Promise<void> {
      if (owner?.id !== userId) owner = { id: userId, loaded: load(userId) };
      return owner.loaded;
    },
    async change(edit: (items: Item[]) => Item[]): Promise<void> {
      const asker = owner;
      await asker?.loaded;
      if (!asker || asker !== owner) return;
      items.set(edit(items.get()));
      await writeForUser(asker.id, name, items.get());
    },
  };
}

/**
 * Returns a function that hands over the items one at a time, oldest first, until none is left or
 * `send` says to wait. Calls made meanwhile share the run.
 */
export function inTurn<Item>(
  items: Observable<Item[]>,
  send: (item: Item) => Promise<'next' | 'wait'>,
): () => Promise<void> {
  let running: Promise<void> | undefined;
  const run = async (): Promise<void> => {
    const tried = new Set<Item>();
    for (;;) {
      const item = items.get().find((it) => !tried.has(it));
      if (!item) return;
      tried.add(item);
      // A write that fails has still changed the list in memory, and the next one stores it.
      if ((await send(item).catch(() => 'next')) === 'wait') return;
    }
  };
  return () => (running ??= run().finally(() => (running = undefined)));
}
