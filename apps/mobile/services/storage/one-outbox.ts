import { randomUUID } from 'expo-crypto';
import type { Stored } from './versions';

interface Before extends Stored {
  'queue.codes'?: object[];
  'queue.cash'?: { id: string; number: number }[];
  tasks?: { open: { id: string; totalPaise: number }[] | null };
}

/** Codes and cash had a queue each. */
export function oneOutbox(stored: Stored): Stored {
  const { 'queue.codes': codes = [], 'queue.cash': cash = [], ...rest } = stored as Before;
  const actions = [
    ...codes.map((entry) => ({ ...entry, kind: 'code', at: null })),
    ...cash.map(({ id, number }) => ({
      kind: 'cash',
      entryId: randomUUID(),
      orderId: id,
      orderNumber: number,
      at: null,
      amountPaise: rest.tasks?.open?.find((task) => task.id === id)?.totalPaise ?? null,
    })),
  ];
  return actions.length > 0 ? { ...rest, 'queue.outbox': actions } : rest;
}
