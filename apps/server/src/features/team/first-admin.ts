import type { Tx } from '../../platform/services';
import { findOrCreateUser, markSeen } from '../accounts/users';
import { setStanding } from './membership';

/** For the command line, where no invitation is needed. Safe to repeat. */
export async function makeAdmin(tx: Tx, phone: string): Promise<void> {
  const user = await findOrCreateUser(tx, phone);
  // The operator vouches for the number, so it opens however long it has been unused.
  await markSeen(tx, user.id);
  if (user.role !== 'admin')
    await setStanding(tx, user, { role: 'admin', supplierId: null, isOwner: false });
}
