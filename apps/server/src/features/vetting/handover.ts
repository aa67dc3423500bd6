import { and, eq } from 'drizzle-orm';
import { Refusal } from '../../platform/refusal';
import { markRepeat } from '../../platform/repeats';
import type { Tx } from '../../platform/services';
import { users } from '../accounts/tables';
import { notify } from '../notifications/notify';
import { removeRole } from '../team/membership';
import { inviteOwner } from './enrolment';
import { type Actor, recordStep } from './history';
import { readSupplierFile } from './shop';
import { lockSupplier } from './supplier-row';

/** The old owner goes at once, since their SIM may be in other hands. The supplier goes on trading. */
export async function handOver(
  tx: Tx,
  id: string,
  { ownerPhone, ...actor }: Actor & { ownerPhone: string },
): Promise<void> {
  await lockSupplier(tx, id);
  const [owner] = await tx.db
    .select()
    .from(users)
    .where(and(eq(users.supplierId, id), eq(users.isOwner, true)))
    .for('no key update');
  if (owner?.phone === ownerPhone)
    throw new Refusal('already_exists', 'That number owns the supplier already', {
      field: 'ownerPhone',
    });
  if (!owner && (await readSupplierFile(tx, id)).invitedOwnerPhone === ownerPhone)
    return markRepeat(tx);
  if (owner) {
    // An owner cannot be removed, so they are first an ordinary member of staff.
    await removeRole(tx, { ...owner, isOwner: false });
    await notify(tx, { userId: owner.id }, 'team_removed', { fromSupplierId: id });
  }
  await inviteOwner(tx, id, ownerPhone);
  await recordStep(tx, id, 'handed_over', actor);
}
