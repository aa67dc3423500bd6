import { after, durations, type Role } from '@water/core';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { only } from '../../platform/database/rows';
import { Refusal } from '../../platform/refusal';
import { markRepeat } from '../../platform/repeats';
import type { Tx } from '../../platform/services';
import { users } from '../accounts/tables';
import { announceInvitation } from './invitations';
import { refuseIfDeclined, textInvitation } from './pestering';
import { invitations } from './tables';

export interface Offer {
  phone: string;
  role: Role;
  /** Null invites an admin. */
  supplierId: string | null;
  isOwner?: boolean;
}

/** Invites a number, replacing any earlier invitation from the same supplier. Returns the id. */
export async function invite(
  tx: Tx,
  { phone, role, supplierId, isOwner = false }: Offer,
): Promise<string> {
  const [invitee] = await tx.db.select().from(users).where(eq(users.phone, phone));
  const isColleague = invitee && invitee.role !== 'customer' && invitee.supplierId === supplierId;
  // A supplier that has lost its owner may promote one of its own people.
  if (isColleague && !isOwner) {
    throw new Refusal('already_exists', 'That number is already on the team', { field: 'phone' });
  }
  // Only an admin invites an owner.
  if (supplierId && !isOwner) await refuseIfDeclined(tx, phone, supplierId);
  const isOpenAlready = and(
    eq(invitations.phone, phone),
    supplierId ? eq(invitations.supplierId, supplierId) : isNull(invitations.supplierId),
    eq(invitations.role, role),
    eq(invitations.isOwner, isOwner),
    gt(invitations.expiresAt, tx.now),
  );
  const isRepeat = (await tx.db.$count(invitations, isOpenAlready)) > 0;
  const terms = { role, isOwner, expiresAt: after(tx.now, durations.invitation) };
  const rows = await tx.db
    .insert(invitations)
    .values({ phone, supplierId, ...terms })
    .onConflictDoUpdate({ target: [invitations.phone, invitations.supplierId], set: terms })
    .returning({ id: invitations.id });
  if (isRepeat) markRepeat(tx);
  else await textInvitation(tx, { phone, supplierId }, invitee?.language ?? 'en');
  await announceInvitation(tx, { phone, supplierId });
  return only(rows).id;
}
