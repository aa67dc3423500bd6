import { after, DAY, durations, type Language, MINUTE } from '@water/core';
import { and, eq, gt, type SQL, sql } from 'drizzle-orm';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import { queueSms } from '../sms/outbox';
import { invitationMarks as marks } from './tables';

/** Past these an invitation still shows in the app, but sends no SMS. */
const TEXTS_A_DAY = { toANumber: 3, fromASupplier: 20 };

interface Invited {
  phone: string;
  supplierId: string | null;
}

function countMarks(
  { db, now }: Tx,
  kind: 'texted' | 'declined',
  within: number,
  ...which: SQL[]
): Promise<number> {
  return db.$count(marks, and(eq(marks.kind, kind), gt(marks.at, after(now, -within)), ...which));
}

export async function noteDeclined({ db, now }: Tx, { phone, supplierId }: Invited): Promise<void> {
  if (supplierId) await db.insert(marks).values({ phone, supplierId, kind: 'declined', at: now });
}

export async function refuseIfDeclined(tx: Tx, phone: string, supplierId: string): Promise<void> {
  const theirs = [eq(marks.phone, phone), eq(marks.supplierId, supplierId)];
  if (await countMarks(tx, 'declined', durations.invitation, ...theirs))
    throw new Refusal('invalid_state', 'That number declined in the last 7 days', {
      cause: 'invitation_declined',
    });
}

/** It names no supplier, since a draft's name is text that nobody has reviewed. */
export async function textInvitation(
  tx: Tx,
  { phone, supplierId }: Invited,
  language: Language,
): Promise<void> {
  await tx.db.execute(sql`select pg_advisory_xact_lock(hashtextextended('invitation texts', 0))`);
  const sent = (...which: SQL[]): Promise<number> => countMarks(tx, 'texted', DAY, ...which);
  const toThem = eq(marks.phone, phone);
  const fromUs = supplierId && eq(marks.supplierId, supplierId);
  if ((await sent(toThem)) >= TEXTS_A_DAY.toANumber) return;
  if (fromUs && ((await sent(toThem, fromUs)) || (await sent(fromUs)) >= TEXTS_A_DAY.fromASupplier))
    return;
  await tx.db.insert(marks).values({ phone, supplierId, kind: 'texted', at: tx.now });
  await queueSms(tx, {
    phone,
    language,
    template: 'invited',
    values: {},
    validMinutes: DAY / MINUTE,
  });
}
