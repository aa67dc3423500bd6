import { formatPaise, indianDay, type NotificationKind, type Page } from '@water/core';
import { and, desc, eq, getTableColumns, lt, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { sequenceBelow, toPage } from '../../platform/database/paging';
import { only } from '../../platform/database/rows';
import { found, Refusal } from '../../platform/refusal';
import { markRepeat } from '../../platform/repeats';
import type { Tx } from '../../platform/services';
import { users } from '../accounts/tables';
import { tally } from '../figures/tally';
import { notify } from '../notifications/notify';
import { suppliers } from '../suppliers/tables';
import { addToBalance } from './book';
import type { Paging } from './queries';
import { platformPayments as payments } from './tables';

type Payment = typeof payments.$inferSelect & { reversed: boolean };
type NewPayment = Omit<typeof payments.$inferInsert, 'day' | 'recordedAt'>;

const shown = {
  ...getTableColumns(payments),
  reversed: sql<boolean>`exists (select from ${payments} as undoing where undoing.reverses = ${payments}.id)`,
};

function paymentsOf(db: Db, supplierId: string, which: SQL, limit = 1): Promise<Payment[]> {
  return db
    .select(shown)
    .from(payments)
    .where(and(eq(payments.supplierId, supplierId), which))
    .orderBy(desc(payments.sequence))
    .limit(limit);
}

export async function listPayments(
  db: Db,
  supplierId: string,
  { cursor, limit }: Paging,
): Promise<Page<Payment>> {
  const rest = lt(payments.sequence, sequenceBelow(cursor));
  return toPage(await paymentsOf(db, supplierId, rest, limit + 1), limit, (row) => row.sequence);
}

/** Books a payment and tells the owner. If `isSame` is booked already, that one is the answer. */
async function bookOnce(
  tx: Tx,
  payment: NewPayment,
  isSame: SQL,
  notice: NotificationKind,
): Promise<Payment> {
  const { supplierId, amountPaise } = payment;
  const [added] = await tx.db
    .insert(payments)
    .values({ ...payment, day: indianDay(tx.now), recordedAt: tx.now })
    .onConflictDoNothing()
    .returning();
  if (!added) {
    markRepeat(tx);
    return only(await paymentsOf(tx.db, supplierId, isSame));
  }
  const owners = await tx.db
    .select({ userId: users.id })
    .from(users)
    .where(and(eq(users.supplierId, supplierId), eq(users.isOwner, true)));
  for (const owner of owners)
    await notify(tx, owner, notice, { facts: { amountPaise: Math.abs(amountPaise) } });
  await tally(tx, { paidPaise: amountPaise });
  await addToBalance(tx.db, supplierId, -amountPaise);
  return { ...added, reversed: false };
}

export async function recordPayment(
  tx: Tx,
  supplierId: string,
  sent: { amountPaise: number; reference: string; entryId: string },
): Promise<Payment> {
  const [supplier] = await tx.db
    .select({ status: suppliers.status })
    .from(suppliers)
    .where(eq(suppliers.id, supplierId));
  if (found(supplier, 'supplier').status === 'draft')
    throw new Refusal('invalid_state', 'This supplier is still a draft, and has never traded');
  const payment = await bookOnce(
    tx,
    { ...sent, supplierId },
    eq(payments.entryId, sent.entryId),
    sent.amountPaise > 0 ? 'platform_payment_received' : 'platform_payment_sent',
  );
  if (payment.amountPaise !== sent.amountPaise || payment.reference !== sent.reference) {
    const saved = `${formatPaise(payment.amountPaise)} (${payment.reference})`;
    throw new Refusal('retry_key_reused', `This entry is already recorded, as ${saved}`);
  }
  return payment;
}

export async function reversePayment(
  tx: Tx,
  supplierId: string,
  paymentId: string,
  reference: string,
): Promise<Payment> {
  const [row] = await paymentsOf(tx.db, supplierId, eq(payments.id, paymentId));
  const { amountPaise, reverses } = found(row, 'payment');
  if (reverses)
    throw new Refusal('invalid_state', 'A reversal cannot be reversed. Record the payment again');
  return bookOnce(
    tx,
    { supplierId, amountPaise: -amountPaise, reference, reverses: paymentId },
    eq(payments.reverses, paymentId),
    'platform_payment_reversed',
  );
}
