import { randomInt } from 'node:crypto';
import { DAY } from '@water/core';
import { eq, inArray, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { only } from '../../platform/database/rows';
import type { Scope } from '../../platform/services';
import { smsCounters } from './tables';

/** A day's count is spread over this many rows, so that no one row is in every sign-in's way. */
const SHARES = 16;

export type SmsKind = 'codes' | 'orders';

export interface Counter {
  key: string;
  expiresAt: Date;
}

/** The counter of the `window` of the clock that `now` falls in. */
export function counterFor(name: string, window: number, now: Date): Counter {
  const start = Math.floor(now.getTime() / window) * window;
  return { key: `${name}:${start}`, expiresAt: new Date(start + window) };
}

export function dailyCounter(kind: SmsKind, now: Date, share = randomInt(SHARES)): Counter {
  return counterFor(`${kind}:${share}`, DAY, now);
}

export async function sentToday({ db, now }: Scope, kind: SmsKind): Promise<number> {
  const keys = Array.from({ length: SHARES }, (_, share) => dailyCounter(kind, now, share).key);
  const rows = await db
    .select({ sent: sql<number>`coalesce(sum(${smsCounters.sent}), 0)::int` })
    .from(smsCounters)
    .where(inArray(smsCounters.key, keys));
  return only(rows).sent;
}

/**
 * Adds one unless the counter stands at `most`, and says whether it did. Call it outside any
 * transaction: the row is then free as the statement ends, even if this process freezes.
 */
export async function countOne(db: Db, counter: Counter, most?: number): Promise<boolean> {
  const counted = await db
    .insert(smsCounters)
    .values({ ...counter, sent: 1 })
    .onConflictDoUpdate({
      target: smsCounters.key,
      set: { sent: sql`${smsCounters.sent} + 1` },
      setWhere: most ? sql`${smsCounters.sent} < ${most}` : undefined,
    })
    .returning({ key: smsCounters.key });
  return counted.length > 0;
}

export async function uncountOne(db: Db, { key }: Counter): Promise<void> {
  await db
    .update(smsCounters)
    .set({ sent: sql`${smsCounters.sent} - 1` })
    .where(eq(smsCounters.key, key));
}
