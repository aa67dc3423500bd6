import {
  isLiveSchedule,
  isSameWindow,
  type MissReason,
  type Quote,
  type RefusalCode,
  type ScheduleEnding,
  type Span,
} from '@water/core';
import { and, eq } from 'drizzle-orm';
import { only } from '../../platform/database/rows';
import { Refusal } from '../../platform/refusal';
import type { Scope, Tx } from '../../platform/services';
import { blocks } from '../blocks/tables';
import { readBasket } from '../checkout/basket';
import { checkAndPrice } from '../checkout/quote';
import { suppliers } from '../suppliers/tables';
import { endSchedule, saveSchedule, tellSide } from './changes';
import type { ScheduleRow } from './tables';

export async function offeredWindows({ db }: Scope, supplierId: string): Promise<Span[]> {
  const rows = await db
    .select({ windows: suppliers.deliveryWindows })
    .from(suppliers)
    .where(eq(suppliers.id, supplierId));
  return only(rows).windows;
}

export async function quoteAhead(
  scope: Scope,
  customerId: string,
  basket: Parameters<typeof readBasket>[2],
): Promise<Quote> {
  const facts = await readBasket(scope, customerId, basket);
  return checkAndPrice(facts, basket, scope.now, { ahead: true }).quote;
}

const misses: Partial<Record<RefusalCode, MissReason>> = {
  out_of_stock: 'product_gone',
  out_of_range: 'out_of_range',
  supplier_unavailable: 'supplier_unavailable',
  account_suspended: 'account_suspended',
  limit_reached: 'limit_reached',
};

/** What checkout's refusal means for a schedule: that it is over, or why its day is missed. */
export async function readRefusal(
  { db }: Tx,
  { customerId, supplierId }: ScheduleRow,
  error: unknown,
): Promise<{ ending: ScheduleEnding } | { obstacle: MissReason }> {
  if (!(error instanceof Refusal)) throw error;
  const { code } = error.body;
  if (code === 'not_found') return { ending: 'address_deleted' };
  if (code === 'forbidden') return { ending: 'account' };
  const theirs = and(eq(blocks.customerId, customerId), eq(blocks.supplierId, supplierId));
  if (await db.$count(blocks, and(theirs, eq(blocks.madeBy, 'supplier'))))
    return { ending: 'blocked' };
  const obstacle = misses[code];
  if (!obstacle) throw error;
  return { obstacle };
}

async function noteObstacle(tx: Tx, row: ScheduleRow, obstacle: MissReason): Promise<ScheduleRow> {
  if (obstacle === row.obstacle) return row;
  await tellSide(tx, row, 'customer', 'schedule_at_risk');
  return saveSchedule(tx, row, { obstacle });
}

/** Brings a locked schedule up to today's prices, and tells the customer what stands in its way. */
export async function review(tx: Tx, row: ScheduleRow): Promise<ScheduleRow> {
  if (!isLiveSchedule(row)) return row;
  let quote: Quote;
  try {
    quote = await quoteAhead(tx, row.customerId, row);
  } catch (error) {
    const meaning = await readRefusal(tx, row, error);
    return 'ending' in meaning
      ? endSchedule(tx, row, meaning.ending)
      : noteObstacle(tx, row, meaning.obstacle);
  }
  const offered = await offeredWindows(tx, row.supplierId);
  if (!offered.some((window) => isSameWindow(window, row.window)))
    return noteObstacle(tx, row, 'window_gone');
  const { items, totalPaise } = quote;
  if (totalPaise > row.agreedTotalPaise && totalPaise !== row.totalPaise)
    await tellSide(tx, row, 'customer', 'schedule_price_rose', { amountPaise: totalPaise });
  return saveSchedule(tx, row, { items, totalPaise, obstacle: null });
}
