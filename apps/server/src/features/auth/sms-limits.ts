import {
  after,
  DAY,
  durations,
  HOUR,
  type RefusalDetails,
  SECOND,
  type SmsCodePurpose,
} from '@water/core';
import { eq } from 'drizzle-orm';
import type { RateLimits } from '../../platform/config';
import type { Db } from '../../platform/database/database';
import { networkOf } from '../../platform/http/network';
import { Refusal } from '../../platform/refusal';
import type { Scope } from '../../platform/services';
import { type Counter, counterFor, countOne, dailyCounter, sentToday } from '../sms/counters';
import { smsCodes } from './tables';

const WRONG_ENTRIES_FOR_A_CODE = 5;

export type SentCode = typeof smsCodes.$inferSelect;

function tooOften(
  message: string,
  limit: number,
  until: Date,
  now: Date,
  details?: RefusalDetails,
): Refusal {
  return new Refusal('rate_limited', message, {
    ...details,
    limit,
    retryAfterSeconds: Math.ceil((until.getTime() - now.getTime()) / SECOND),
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
  if (until > now.getTime()) throw tooOften(message, limit, new Date(until), now);
}

export function triesLeft({ wrongEntries }: SentCode): number {
  return WRONG_ENTRIES_FOR_A_CODE - wrongEntries.length;
}

export function isGood(
  code: SentCode | undefined,
  now: Date,
): code is SentCode & { codeHash: string } {
  return !!code?.codeHash && triesLeft(code) > 0 && now < after(code.sentAt, durations.smsCode);
}

/** `history` is one asker's codes for one number, newest first. */
export function checkMaySend(history: SentCode[], purpose: SmsCodePurpose, now: Date): void {
  const sent = history.map(({ sentAt }) => sentAt);
  checkRolling(sent, 10, DAY, now, 'At most 10 codes a day for a number');
  checkRolling(sent, 5, HOUR, now, 'At most 5 codes an hour for a number');
  const last = history.find((code) => code.purpose === purpose);
  if (!last?.codeHash) return;
  const until = after(last.sentAt, durations.smsResend);
  if (now >= until) return;
  throw tooOften('Wait 30 seconds before asking for another code', 1, until, now, {
    cause: isGood(last, now) ? 'last_code_good' : undefined,
  });
}

export function checkMayGuess(history: SentCode[], now: Date): void {
  const wrong = history.flatMap(({ wrongEntries }) => wrongEntries);
  checkRolling(wrong, 10, HOUR, now, 'At most 10 wrong codes an hour for a number');
}

/** Holds a stranger to the service's daily allowance, and counts them against their network's cap. */
export async function admitStranger(
  scope: Scope,
  ip: string,
  { smsCodesPerIpHour: forNetwork, smsCodesPerDay: forService }: RateLimits,
): Promise<Counter | undefined> {
  const { db, keys, now } = scope;
  if (forService && (await sentToday(scope, 'codes')) >= forService) {
    const { expiresAt } = dailyCounter('codes', now);
    throw tooOften('The service has sent its limit of codes for today', forService, expiresAt, now);
  }
  if (!forNetwork) return undefined;
  const network = keys.current.hash('sms_counter', networkOf(ip)).toString('hex');
  const counter = counterFor(network, HOUR, now);
  if (await countOne(db, counter, forNetwork)) return counter;
  const message = `At most ${forNetwork} codes an hour from one network`;
  throw tooOften(message, forNetwork, counter.expiresAt, now);
}

/** Forgets a number's codes and wrong entries, for every asker. Returns how many codes went. */
export async function liftLimits(db: Db, phone: string): Promise<number> {
  return (await db.delete(smsCodes).where(eq(smsCodes.phone, phone)).returning()).length;
}
