import { createHash, randomBytes } from 'node:crypto';
import { desc, eq, inArray } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import type { Tx } from '../../platform/services';
import { users } from '../accounts/tables';
import { knownDevices } from './tables';

const MOST_DEVICES = 5;
const TOKEN_BYTES = 32;
const TOKEN_SHAPE = /^[\w-]{43}$/;

/** Salted, so that the table does not show which accounts share a phone. */
function hashOf(userId: string, token: string): string {
  return createHash('sha256').update(`${userId}:${token}`).digest('base64url');
}

/** The id of the device that holds `token`, if it has signed in to the account that has this number. */
export async function findKnownDevice(
  db: Db,
  phone: string,
  token: string | null | undefined,
): Promise<string | undefined> {
  if (!token) return undefined;
  const devices = await db
    .select({ device: knownDevices })
    .from(knownDevices)
    .innerJoin(users, eq(users.id, knownDevices.userId))
    .where(eq(users.phone, phone));
  return devices.find(({ device }) => device.tokenHash === hashOf(device.userId, token))?.device.id;
}

/**
 * Makes the device known to an account that it has just signed in to, and returns its token. A device
 * keeps the token that it has, so one serves all of a family's numbers and the phone need store none.
 */
export async function rememberDevice(
  tx: Tx,
  userId: string,
  held: string | null | undefined,
): Promise<string> {
  const token =
    held && TOKEN_SHAPE.test(held) ? held : randomBytes(TOKEN_BYTES).toString('base64url');
  const signedInAt = tx.now;
  await tx.db
    .insert(knownDevices)
    .values({ userId, tokenHash: hashOf(userId, token), signedInAt })
    .onConflictDoUpdate({
      target: [knownDevices.userId, knownDevices.tokenHash],
      set: { signedInAt },
    });
  const surplus = tx.db
    .select({ id: knownDevices.id })
    .from(knownDevices)
    .where(eq(knownDevices.userId, userId))
    .orderBy(desc(knownDevices.signedInAt))
    .offset(MOST_DEVICES);
  await tx.db.delete(knownDevices).where(inArray(knownDevices.id, surplus));
  return token;
}
