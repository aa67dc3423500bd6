import type { Tx } from '../../platform/services';
import { findOrCreateUser } from '../accounts/users';
import { setStanding } from './membership';

/** For the command line, where no invitation is needed. Safe to repeat. */
export async function makeAdmin(tx: Tx, phone: string): Promise<void> {
  const user = await findOrCreateUser(tx, phone);
  if (user.role !== 'admin')
    await setStanding(tx, user, { role: 'admin', supplierId: null, isOwner: false });
}
