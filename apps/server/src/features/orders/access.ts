import { after, durations, isOpenStatus, type Party } from '@water/core';
import { eq, sql } from 'drizzle-orm';
import { prepared } from '../../platform/database/prepared';
import type { Principal } from '../../platform/principal';
import { found, Refusal } from '../../platform/refusal';
import type { Scope, Tx } from '../../platform/services';
import { type Audience, driverAudience } from '../../platform/sockets/hub';
import { type OrderRow, orders } from './tables';

/** A party that is a person. */
export type Viewer = Exclude<Party, 'system'>;
export type OrderPeople = Pick<OrderRow, 'customerId' | 'supplierId' | 'driverId'>;
type Caller = Pick<Principal, 'id' | 'role' | 'supplierId'>;

export interface Admitted<Row = OrderRow> {
  order: Row;
  party: Viewer;
}

/** What the user is to the order, or null for a stranger. */
export function partyOf(order: OrderPeople, user: Caller): Viewer | null {
  if (user.role === 'admin') return 'admin';
  if (order.customerId === user.id) return 'customer';
  if (order.supplierId !== user.supplierId) return null;
  if (user.role === 'supplier_staff') return 'supplier';
  return order.driverId === user.id ? 'driver' : null;
}

/** To a stranger the order does not exist (404); a party outside `allowed` gets a 403. */
export function admit<Row extends OrderPeople>(
  row: Row | undefined,
  user: Caller,
  allowed?: readonly Party[],
): Admitted<Row> {
  const order = found(row, 'order');
  const party = found(partyOf(order, user), 'order');
  if (allowed && !allowed.includes(party))
    throw new Refusal('forbidden', `The order's ${party} may not do this`);
  return { order, party };
}

const hasId = eq(orders.id, sql.placeholder('id'));
const selectOrder = prepared((db) => db.select().from(orders).where(hasId));
const selectAndLock = prepared((db) => db.select().from(orders).where(hasId).for('no key update'));

export async function loadOrder(
  { db }: Pick<Scope, 'db'>,
  user: Caller,
  id: string,
  allowed?: readonly Party[],
): Promise<Admitted> {
  const [order] = await selectOrder(db).execute({ id });
  return admit(order, user, allowed);
}

/** For a caller that decides itself who may act. */
export async function lockAnyOrder(tx: Tx, id: string): Promise<OrderRow> {
  const [order] = await selectAndLock(tx.db).execute({ id });
  return found(order, 'order');
}

/** As `loadOrder`, and nobody else changes the order until the transaction ends. */
export async function lockOrder(
  tx: Tx,
  user: Caller,
  id: string,
  allowed?: readonly Party[],
): Promise<Admitted> {
  return admit(await lockAnyOrder(tx, id), user, allowed);
}

export function maySeeAddress(
  { status, closedAt }: Pick<OrderRow, 'status' | 'closedAt'>,
  party: Viewer,
  now: Date,
): boolean {
  if (party === 'driver') return isOpenStatus(status);
  if (party === 'supplier') return !closedAt || now < after(closedAt, durations.afterClosing);
  return true;
}

/** The sockets of the order's customer, its supplier's staff and its driver. */
export function audiencesOf({ customerId, supplierId, driverId }: OrderPeople): Audience[] {
  const audiences: Audience[] = [`supplier:${supplierId}`];
  if (customerId) audiences.push(`user:${customerId}`);
  if (driverId) audiences.push(driverAudience(supplierId, driverId));
  return audiences;
}
