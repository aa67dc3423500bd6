import { couponCode, formatPhone, parsePhone, typedReceipt } from '@water/core';
import type { AuditSubject } from '@water/core/admin';
import { eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../../platform/database/database';
import { users } from '../accounts/tables';
import { coupons } from '../coupons/tables';
import { deletionRequests } from '../erasure/tables';
import { orders } from '../orders/tables';
import { ratings } from '../ratings/tables';
import { suppliers } from '../suppliers/tables';
import { invitations } from '../team/tables';
import { hasNameOrLicence } from '../vetting/directory';
import { parseOrderNumber } from './order-filters';

interface Named {
  target: string;
  name: string;
  /** The record to open, if not the target itself. */
  opens?: string;
}

interface SubjectKind {
  name(db: Db, targets: string[]): Promise<Named[]>;
  /** Said of a target that is no more. */
  gone: string;
  /** A query for the targets that an admin may mean by this text. */
  meantBy(typed: string): SQL | undefined;
}

function targetsWhere(key: PgColumn, condition: SQL | undefined): SQL | undefined {
  return condition && sql`select ${key}::text from ${key.table} where ${condition}`;
}

function hasNumber(typed: string): SQL | undefined {
  const number = parseOrderNumber(typed);
  return number === null ? undefined : eq(orders.number, number);
}

function hasPhone(column: PgColumn, typed: string): SQL | undefined {
  const phone = parsePhone(typed);
  return phone ? eq(column, phone) : undefined;
}

const orderName = sql<string>`'#' || ${orders.number}`;

async function namePeople(db: Db, ids: string[]): Promise<Named[]> {
  const people = await db.select().from(users).where(inArray(users.id, ids));
  return people.map(({ id, name, phone }) => ({
    target: id,
    name: [name, phone && formatPhone(phone)].filter(Boolean).join(', '),
  }));
}

export const subjectKinds: Record<AuditSubject, SubjectKind> = {
  supplier: {
    name: (db, ids) =>
      db
        .select({ target: suppliers.id, name: suppliers.name })
        .from(suppliers)
        .where(inArray(suppliers.id, ids)),
    gone: 'A deleted supplier',
    meantBy: (typed) => targetsWhere(suppliers.id, hasNameOrLicence(typed)),
  },
  order: {
    name: (db, ids) =>
      db.select({ target: orders.id, name: orderName }).from(orders).where(inArray(orders.id, ids)),
    gone: 'A deleted order',
    meantBy: (typed) => targetsWhere(orders.id, hasNumber(typed)),
  },
  review: {
    name: (db, ids) =>
      db
        .select({
          target: ratings.id,
          name: sql<string>`'Review of ' || ${orderName}`,
          opens: orders.id,
        })
        .from(ratings)
        .innerJoin(orders, eq(orders.id, ratings.orderId))
        .where(inArray(ratings.id, ids)),
    gone: 'A deleted review',
    meantBy(typed) {
      const isIt = hasNumber(typed);
      return targetsWhere(
        ratings.id,
        isIt && sql`${ratings.orderId} = (select ${orders.id} from ${orders} where ${isIt})`,
      );
    },
  },
  coupon: {
    name: (db, codes) =>
      db
        .select({ target: coupons.code, name: coupons.code })
        .from(coupons)
        .where(inArray(coupons.code, codes)),
    gone: 'A deleted coupon',
    meantBy: (typed) =>
      targetsWhere(coupons.code, eq(coupons.code, couponCode.safeParse(typed).data ?? '')),
  },
  deletion: {
    name: (db, ids) =>
      db
        .select({ target: deletionRequests.id, name: deletionRequests.receipt })
        .from(deletionRequests)
        .where(inArray(deletionRequests.id, ids)),
    gone: 'A request that is no longer kept',
    meantBy: (typed) =>
      targetsWhere(deletionRequests.id, eq(deletionRequests.receipt, typedReceipt.parse(typed))),
  },
  person: {
    name: namePeople,
    gone: 'A deleted account',
    meantBy: (typed) => targetsWhere(users.id, hasPhone(users.phone, typed)),
  },
  invitee: {
    async name(db, ids) {
      const open = await db.select().from(invitations).where(inArray(invitations.id, ids));
      const invited = open.map(({ id, phone }) => ({ target: id, name: formatPhone(phone) }));
      return [...invited, ...(await namePeople(db, ids))];
    },
    gone: 'A number that is no longer kept',
    meantBy: (typed) => targetsWhere(invitations.id, hasPhone(invitations.phone, typed)),
  },
};
