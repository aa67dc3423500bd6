import { after, DAY, durations, HOUR, SECOND, type SmsCodePurpose } from '@water/core';
import { sql } from 'drizzle-orm';
import type { RateLimits } from '../../platform/config';
import { only } from '../../platform/database/rows';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import { type smsCodes, smsCounters } from './tables';

export type SentCode = typeof smsCodes.$inferSelect;

function tooOften(message: string, limit: number, until: number, now: Date): Refusal {
  return new Refusal('rate_limited', message, {
    limit,
    retryAfterSeconds: Math.ceil((until - now.getTime()) / SECOND),
  });
}

/** Refuses if `limit` of these moments fall within the last `window`. */
function checkRolling(
  moments: Date[],
  limit: number,
  window: number,
  now: Date,
  message: string,
): void {
  const oldestThatCounts = moments.map(Number).sort((a, b) => b - a)[limit - 1];
  const until = (oldestThatCounts ?? -Infinity) + window;
  if (until > now.getTime()) throw tooOften(message, limit, until, now);
}

export function checkPhoneMaySend(history: SentCode[], purpose: SmsCodePurpose, now: Date): void {
  const sent = history.map(({ sentAt }) => sentAt);
  const unused = history
    .filter((code) => code.purpose === purpose && code.codeHash)
    .map(({ sentAt }) => sentAt);
  checkRolling(sent, 10, DAY, now, 'At most 10 codes a day for a number');
  checkRolling(sent, 5, HOUR, now, 'At most 5 codes an hour for a number');
  checkRolling(
    unused,
    1,
    durations.smsResend,
    now,
    'Wait 30 seconds before asking for another code',
  );
}

export function checkPhoneMayGuess(history: SentCode[], now: Date): void {
  const wrong = history.flatMap(({ wrongEntries }) => wrongEntries);
  checkRolling(wrong, 10, HOUR, now, 'At most 10 wrong codes an hour for a number');
}

async function countWithin(
  tx: Tx,
  name: string,
  window: number,
  limit: number,
  message: string,
): Promise<void> {
  const start = Math.floor(tx.now.getTime() / window) * window;
  const rows = await tx.db
    .insert(smsCounters)
    .values({ key: `${name}:${start}`, sent: 1, expiresAt: after(new Date(start), window) })
    .onConflictDoUpdate({ target: smsCounters.key, set: { sent: sql`${smsCounters.sent} + 1` } })
    .returning();
  if (only(rows).sent > limit) throw tooOften(message, limit, start + window, tx.now);
}

/** Counts a code against the caps for its IP address and for the whole service. */
export async function countSentCode(
  tx: Tx,
  ip: string,
  { smsCodesPerIpHour, smsCodesPerDay }: RateLimits,
): Promise<void> {
  if (smsCodesPerIpHour) {
    const network = tx.keys.current.hash('sms_counter', ip).toString('hex');
    await countWithin(
      tx,
      network,
      HOUR,
      smsCodesPerIpHour,
      `At most ${smsCodesPerIpHour} codes an hour from one network`,
    );
  }
  if (smsCodesPerDay)
    await countWithin(
      tx,
      'all',
      DAY,
      smsCodesPerDay,
      'The service has sent its limit of codes for today',
    );
}
