import type { Order } from '@water/core';
import { z } from 'zod';
import { secureStore } from './secure-store';
import { onSignOut } from '@/services/account/sign-out';

type CodedOrder = Pick<Order, 'id' | 'codeVersion' | 'deliveryCode'>;

const codesSchema = z.record(z.string(), z.string());
type Codes = z.output<typeof codesSchema>;

const keyOf = (userId: string): string => `delivery-codes.${userId}`;
/** The version is in the name, so a code that was replaced is never shown for its successor. */
const nameOf = ({ id, codeVersion }: CodedOrder): string => `${id}.${codeVersion}`;

let lastTurn: Promise<unknown> = Promise.resolve();

/** One at a time, so that a slow write cannot land after a wipe. */
function inTurn<T>(userId: string, work: (kept: Codes) => Promise<T> | T): Promise<T> {
  const turn = lastTurn.then(async () =>
    work((await secureStore.read(keyOf(userId), codesSchema)) ?? {}),
  );
  lastTurn = turn.catch(() => undefined);
  return turn;
}

/** Keeps the codes of these orders, and wipes all others. One given without its code keeps it. */
export function keepCodes(userId: string, openOrders: CodedOrder[]): Promise<void> {
  return inTurn(userId, (kept) => {
    const codes = openOrders.flatMap((order) => {
      const code = order.deliveryCode ?? kept[nameOf(order)];
      return code ? [[nameOf(order), code] as const] : [];
    });
    return codes.length > 0
      ? secureStore.write(keyOf(userId), Object.fromEntries(codes))
      : secureStore.remove(keyOf(userId));
  });
}

export function readCode(userId: string, order: CodedOrder): Promise<string | undefined> {
  return inTurn(userId, (kept) => kept[nameOf(order)]);
}

onSignOut((_reason, userId) => keepCodes(userId, []));
