import { formatPaise, refusalStatuses, type RefusalCode, type RefusalDetails } from '@water/core';
import { t } from 'i18next';
import type { z } from 'zod';
import { refusals } from '@/locales/en/refusals';
import { formatWhen } from './dates';

/** Why a call failed: the server's refusal, or no answer at all. */
export interface Failure extends RefusalDetails {
  code: RefusalCode | 'offline' | 'timeout';
  /** The call went out, and whether it took effect could not be learnt. */
  unconfirmed?: boolean;
}

const CODES = [...Object.keys(refusalStatuses), 'offline', 'timeout'];

export function asFailure(error: unknown): Failure {
  const failure = error as Failure | null | undefined;
  return failure && CODES.includes(failure.code) ? failure : { code: 'internal' };
}

/** The server gave no verdict, so the same call may work later. */
export function isOutage(error: unknown): boolean {
  return ['offline', 'timeout', 'unavailable', 'internal'].includes(asFailure(error).code);
}

/** Nothing was decided about what was sent, so a queue keeps it for later. */
export function isRetryable(error: unknown): boolean {
  return isOutage(error) || ['rate_limited', 'unauthenticated'].includes(asFailure(error).code);
}

/** The thing is not there for this user, and asking again will not help. */
export function isGone(error: unknown): boolean {
  const { code, field } = asFailure(error);
  return code === 'not_found' || code === 'forbidden' || field === 'id';
}

const has = <T extends object>(table: T, key: string | undefined): key is keyof T & string =>
  key !== undefined && key in table;

function describeDetail(failure: Failure): string | undefined {
  const { code, cause, attemptsLeft, minOrderPaise, inStock, nextOpenAt, limit } = failure;
  const field = failure.field?.split('.').pop();
  if (failure.unconfirmed) return t('refusals.unconfirmed');
  if (cause && cause in refusals.causes) return t(`refusals.causes.${cause}`);
  if (field === 'items' && limit) return t('refusals.tooManyProducts', { limit });
  if (code === 'invalid_input' && has(refusals.fields, field)) {
    return t('refusals.checkField', { field: t(`refusals.fields.${field}`) });
  }
  if (code === 'sms_code_wrong' && attemptsLeft === 0) return t('refusals.lastTry');
  if (attemptsLeft) return t('refusals.triesLeft', { count: attemptsLeft });
  if (minOrderPaise) return t('refusals.minimumOrder', { amount: formatPaise(minOrderPaise) });
  if (code === 'out_of_stock' && inStock) return t('refusals.stockLeft', { number: inStock });
  if (nextOpenAt) return t('refusals.opensAt', { when: formatWhen(nextOpenAt) });
  return failure.retryAfterSeconds ? describeWait(failure.retryAfterSeconds) : undefined;
}

function describeWait(seconds: number): string {
  return seconds < 60
    ? t('refusals.waitSeconds', { count: seconds })
    : t('refusals.waitMinutes', { count: Math.ceil(seconds / 60) });
}

/** A failure in the user's language, as exactly as its details allow. */
export function describeFailure(error: unknown): string {
  const failure = asFailure(error);
  return describeDetail(failure) ?? t(`refusals.codes.${failure.code}`);
}

/** A form's zod issue in the user's language. A form's own rule may give a ready string instead. */
export function describeIssue(issue: z.core.$ZodIssue | string): string {
  if (typeof issue === 'string') return issue;
  if (issue.code === 'too_small') {
    return issue.origin === 'string' || issue.origin === 'array'
      ? t('refusals.input.needed')
      : t('refusals.input.atLeast', { limit: Number(issue.minimum) });
  }
  if (issue.code === 'too_big') return t('refusals.input.atMost', { limit: Number(issue.maximum) });
  const limit: unknown = issue.code === 'custom' ? issue.params?.limit : undefined;
  return limit ? t('refusals.input.tooLong', { limit }) : t('refusals.input.unclear');
}
