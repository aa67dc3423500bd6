import { and, eq } from 'drizzle-orm';
import { only } from '../../platform/database/rows';
import { refuseIfSuspended } from '../../platform/principal';
import { Refusal } from '../../platform/refusal';
import type { Tx } from '../../platform/services';
import {
  announceAccountChange,
  closeSockets,
  joinAudience,
} from '../../platform/sockets/broadcast';
import { workAudience } from '../../platform/sockets/hub';
import { rememberTeam } from '../accounts/past';
import { users } from '../accounts/tables';
import { lockUser, type UserRow } from '../accounts/users';
import { auditInvitee } from '../audit/record';
import { addToJournal } from '../journal/record';
import { notify } from '../notifications/notify';
import { openBusinessOf, releaseDriver } from '../order-moves/system-moves';
import { isUnclosedProblem, problems } from '../problems/tables';
import { takeInvitation } from './invitations';
import { invitations } from './tables';

type Standing = Pick<UserRow, 'role' | 'supplierId' | 'isOwner'>;

export const CUSTOMER: Standing = { role: 'customer', supplierId: null, isOwner: false };

/** Locks every admin, so that two cannot each leave counting on the other. */
export async function refuseIfLastAdmin(tx: Tx, user: Pick<UserRow, 'id' | 'role'>): Promise<void> {
  if (user.role !== 'admin') return;
  const admins = await tx.db
    .select()
    .from(users)
    .where(eq(users.role, 'admin'))
    .orderBy(users.id)
    .for('no key update');
  if (!admins.some(({ id, deletionRequestedAt }) => id !== user.id && !deletionRequestedAt)) {
    throw new Refusal(
      'last_admin',
      'The last admin cannot leave until another has accepted an invitation',
    );
  }
}

export async function setStanding(tx: Tx, user: UserRow, standing: Standing): Promise<UserRow> {
  await refuseIfLastAdmin(tx, user);
  if (user.isOwner) {
    throw new Refusal('invalid_state', 'An owner cannot leave their supplier', {
      cause: 'sole_owner',
    });
  }
  await addToJournal(tx, user.id, { kind: 'standing', ...standing });
  return applyStanding(tx, user, standing);
}

/** Changes a locked user's role with no questions asked. */
export async function applyStanding(tx: Tx, user: UserRow, standing: Standing): Promise<UserRow> {
  const staysDriver = standing.role === 'driver' && standing.supplierId === user.supplierId;
  if (user.supplierId !== standing.supplierId) await rememberTeam(tx, user);
  const rows = await tx.db.update(users).set(standing).where(eq(users.id, user.id)).returning();
  if (user.role === 'driver' && !staysDriver) await releaseDriver(tx, user.id);
  announceAccountChange(tx, `user:${user.id}`);
  const work = workAudience({ id: user.id, ...standing });
  if (user.role !== 'customer') closeSockets(tx, `user:${user.id}`);
  else if (work) joinAudience(tx, `user:${user.id}`, work);
  for (const supplierId of [user.supplierId, standing.supplierId]) {
    if (supplierId) announceAccountChange(tx, `supplier:${supplierId}`);
  }
  return only(rows);
}

async function refuseIfBusy(tx: Tx, user: UserRow): Promise<void> {
  const { openOrders, openRefunds } = await openBusinessOf(tx.db, user.id);
  if (openOrders > 0) {
    throw new Refusal('invalid_state', 'Your open orders must close before your role can change', {
      cause: 'open_orders',
    });
  }
  if (openRefunds > 0) {
    throw new Refusal('invalid_state', 'Your refund must be settled before your role can change', {
      cause: 'open_refunds',
    });
  }
  if (await tx.db.$count(problems, and(eq(problems.customerId, user.id), isUnclosedProblem))) {
    throw new Refusal('invalid_state', 'Your problem must close before your role can change', {
      cause: 'open_problems',
    });
  }
}

/** `member` is the row as it was before they left. */
export async function tellOfLeaving(tx: Tx, { id, supplierId }: UserRow): Promise<void> {
  if (supplierId) await notify(tx, { staffOf: supplierId }, 'team_left', { fromUserId: id });
}

export async function acceptInvitation(
  tx: Tx,
  userId: string,
  invitationId: string,
): Promise<UserRow> {
  const user = await lockUser(tx, userId);
  const { role, supplierId, isOwner, expiresAt } = await takeInvitation(
    tx,
    invitationId,
    eq(invitations.phone, user.phone),
  );
  if (expiresAt <= tx.now) {
    throw new Refusal('invalid_state', 'This invitation has expired. Ask for a new one', {
      cause: 'invitation_expired',
    });
  }
  refuseIfSuspended({ suspended: user.suspendedAt !== null });
  await refuseIfBusy(tx, user);
  const joined = await setStanding(tx, user, { role, supplierId, isOwner });
  if (role === 'admin') await auditInvitee(tx, invitationId, user.id);
  if (supplierId !== user.supplierId) await tellOfLeaving(tx, user);
  return joined;
}

/** Makes a member or an admin a customer again. */
export async function removeRole(tx: Tx, user: UserRow): Promise<void> {
  await setStanding(tx, user, CUSTOMER);
}
