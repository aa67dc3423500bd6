import { type api, DAY, MINUTE } from '@water/core';
import { violates } from '../../platform/database/errors';
import type { Call } from '../../platform/http/route';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import { announceAccountChange } from '../../platform/sockets/broadcast';
import { lockUser, setNumber, type UserRow } from '../accounts/users';
import { endSignInsOf } from '../auth/sessions';
import { dropCodesSentTo } from '../auth/sms-codes';
import { spendCodeAsHolder } from '../erasure/unused-accounts';
import { addToJournal } from '../journal/record';
import { dropSmsWaitingFor, queueSms } from '../sms/outbox';
import { dropInvitations } from '../team/invitations';

const numberTaken = (): Refusal =>
  new Refusal('already_exists', 'That number has an account of its own', {
    field: 'phone',
    cause: 'number_taken',
  });

/** Nothing of the account's may reach whoever holds the number next. */
async function leaveNumber(tx: Tx, { phone, language }: UserRow): Promise<void> {
  await dropCodesSentTo(tx, phone);
  await dropInvitations(tx, phone);
  await dropSmsWaitingFor(tx, phone);
  await queueSms(tx, {
    phone,
    language,
    template: 'phone_changed',
    values: {},
    validMinutes: DAY / MINUTE,
  });
}

export async function changePhone({
  services,
  user,
  body,
}: Call<typeof api.changePhone>): Promise<UserRow> {
  // Looked at first, so that a resend after a lost reply is not refused for its spent code.
  const current = await services.transact((tx) => lockUser(tx, user.id));
  if (current.phone === body.phone) return current;
  return spendCodeAsHolder(services, { ...body, purpose: 'change_phone' }, async (tx, holder) => {
    if (holder) throw numberTaken();
    const before = await lockUser(tx, user.id);
    const moved = await setNumber(tx, before, body.phone).catch((error: unknown) => {
      throw violates(error, 'users_phone_index') ? numberTaken() : error;
    });
    await leaveNumber(tx, before);
    await endSignInsOf(tx, user.id, user.sessionId);
    await addToJournal(tx, user.id, { kind: 'number', change: 'moved' });
    if (user.supplierId) announceAccountChange(tx, `supplier:${user.supplierId}`);
    return moved;
  });
}
