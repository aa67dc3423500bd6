import type { api } from '@water/core';
import type { adminApi } from '@water/core/admin';
import type { Client } from '../support/client';
import type { Actor, World } from './world';

export type RouteName = keyof typeof api | keyof typeof adminApi;

/** All that the access, bad-input and resend tests know of a route. */
export interface Row {
  /** Who is let in. */
  who: Actor[];
  /** Who is turned away like a stranger, with the attempt recorded. */
  noted?: Actor[];
  /** A well-formed request. */
  input?: (world: World, actor?: Actor) => object;
  /**
   * Where that request, from the first of `who`, would be refused or change nothing: arranges for
   * one that takes effect. Returns the fields that differ, and `by` for another sender.
   */
  ready?: (world: World) => Promise<{ by?: Client; [field: string]: unknown } | void>;
  /** It leaves the world unfit for the next request. */
  spoils?: true;
  /** It is no GET, yet it writes nothing. */
  readsOnly?: true;
  /** Each `table.column` that holds a time which a repeat is meant to move on. */
  renews?: string[];
}

export type Rows = Partial<Record<RouteName, Row>>;

export const customers: Actor[] = ['customer', 'otherCustomer', 'leaver', 'removedDriver'];
export const ourStaff: Actor[] = ['owner', 'staff'];
export const anyStaff: Actor[] = [...ourStaff, 'otherOwner'];
export const owners: Actor[] = ['owner', 'otherOwner'];
export const drivers: Actor[] = ['driver', 'replacedDriver', 'otherDriver'];
export const signedIn: Actor[] = [...customers, ...anyStaff, ...drivers, 'admin'];
export const everyone: Actor[] = ['visitor', ...signedIn];
export const inChat: Actor[] = ['customer', ...ourStaff, 'driver'];
export const parties: Actor[] = [...inChat, 'admin'];

export const reason = { reason: 'Because' };

export const onOrder =
  (fields = {}) =>
  ({ order }: World) => ({ id: order.id, ...fields });

export const onSupplier =
  (fields = {}) =>
  ({ shop }: World) => ({ id: shop.id, ...fields });

type OrderArguments = Parameters<World['market']['order']>;

/** One more order between the world's customer and shop. */
export const newOrder = (
  { market, people, address, shop }: World,
  stage?: OrderArguments[2],
  fields?: OrderArguments[3],
) => market.order({ person: people.customer, address }, shop, stage, fields);

/** A `ready` for a route that needs an order at that stage. */
export const anOrder = (stage?: OrderArguments[2], fields?: OrderArguments[3]) => (world: World) =>
  newOrder(world, stage, fields).then(({ id }) => ({ id }));
