import { randomInt } from 'node:crypto';
import { DAY, MINUTE, RECEIPT_ALPHABET, RECEIPT_LENGTH, receiptCode } from '@water/core';
import { eq, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { only } from '../../platform/database/rows';
import { found } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import { announceAccountChange } from '../../platform/sockets/broadcast';
import { users } from '../accounts/tables';
import { lockUser, type UserRow } from '../accounts/users';
import { addToJournal } from '../journal/record';
import { queueSms } from '../sms/outbox';
import { refuseIfLastAdmin } from '../team/membership';
import { deletionRequests, type RequestRow } from './tables';
import { type DatedRequest, withDates } from './timeline';

async function findRequest(db: Db, which: SQL): Promise<DatedRequest | undefined> {
  const [request] = await db.select().from(deletionRequests).where(which);
  return request && withDates(request);
}

export function findPending(db: Db, userId: string): Promise<DatedRequest | undefined> {
  return findRequest(db, eq(deletionRequests.userId, userId));
}

export async function readByReceipt(db: Db, receipt: string): Promise<DatedRequest> {
  return found(await findRequest(db, eq(deletionRequests.receipt, receipt)), 'receipt');
}

/** 80 random bits. */
function newReceipt(): string {
  const letters = Array.from(
    { length: RECEIPT_LENGTH },
    () => RECEIPT_ALPHABET[randomInt(RECEIPT_ALPHABET.length)],
  );
  return receiptCode.parse(letters.join(''));
}

export async function insertRequest(
  tx: Tx,
  userId: string,
  request: Pick<RequestRow, 'receipt' | 'role' | 'requestedAt'> & { id?: string },
): Promise<RequestRow> {
  const rows = await tx.db
    .insert(deletionRequests)
    .values({ ...request, userId })
    .returning();
  await markUser(tx, userId, request.requestedAt);
  return only(rows);
}

export function journalRequest(tx: Tx, userId: string, request: RequestRow): Promise<void> {
  const { status, id, receipt, role } = request;
  const requestedAt = request.requestedAt.toISOString();
  return addToJournal(tx, userId, { kind: 'deletion', status, id, receipt, role, requestedAt });
}

export async function textReceipt(
  tx: Tx,
  { phone, language }: UserRow,
  template: 'deletion_requested' | 'deletion_completed',
  receipt: string,
  date: Date,
): Promise<void> {
  // The month is named, since an SMS's values lose their separators: 17Jan2027.
  const day = date.toLocaleDateString('en-GB', { dateStyle: 'medium', timeZone: 'Asia/Kolkata' });
  const values = { receipt, date: day };
  await queueSms(tx, { phone, language, template, values, validMinutes: DAY / MINUTE });
}

async function markUser(tx: Tx, userId: string, deletionRequestedAt: Date | null): Promise<void> {
  await tx.db.update(users).set({ deletionRequestedAt }).where(eq(users.id, userId));
  announceAccountChange(tx, `user:${userId}`);
}

/** Call it once the user has proved their number. */
export async function openRequest(tx: Tx, userId: string): Promise<DatedRequest> {
  const user = await lockUser(tx, userId);
  const pending = await findPending(tx.db, userId);
  if (pending) return pending;
  // With no number, the last admin can never come back to name a successor.
  if (user.phone) await refuseIfLastAdmin(tx, user);
  const request = withDates(
    await insertRequest(tx, userId, {
      role: user.role,
      receipt: newReceipt(),
      requestedAt: tx.now,
    }),
  );
  await journalRequest(tx, userId, request);
  await textReceipt(tx, user, 'deletion_requested', request.receipt, request.dueAt);
  return request;
}

export async function closeAsWithdrawn(tx: Tx, userId: string): Promise<RequestRow> {
  const [request] = await tx.db
    .update(deletionRequests)
    .set({ status: 'withdrawn', userId: null, closedAt: tx.now })
    .where(eq(deletionRequests.userId, userId))
    .returning();
  await markUser(tx, userId, null);
  return found(request, 'deletion request');
}

export async function withdrawRequest(tx: Tx, userId: string): Promise<DatedRequest> {
  await lockUser(tx, userId);
  const request = await closeAsWithdrawn(tx, userId);
  await journalRequest(tx, userId, request);
  return withDates(request);
}
