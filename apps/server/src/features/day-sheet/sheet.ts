import {
  after,
  awaitsCash,
  awaitsEmpties,
  cansIn,
  DAY,
  type driverDaySchema,
  emptiesOf,
  startOfIndianDay,
} from '@water/core';
import { and, eq, gte, inArray, isNotNull, lt, lte, or, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import type { Db } from '../../platform/database/database';
import { users } from '../accounts/tables';
import { cashEffect } from '../money/entries';
import { driverCash, moneyEntries } from '../money/tables';
import { hasStatus, type OrderRow, orders } from '../orders/tables';

export type DayLine = z.input<typeof driverDaySchema>;
type Entry = typeof moneyEntries.$inferSelect;

function total<Row>(rows: Row[], amountOf: (row: Row) => number): number {
  return rows.reduce((sum, row) => sum + amountOf(row), 0);
}

function ofDeliveries(
  delivered: OrderRow[],
): Pick<DayLine, 'delivered' | 'cansOut' | 'emptiesBack' | 'upiAtDoorPaise' | 'unpaid'> {
  const paidInCash = ({ paymentMethod, paymentStatus }: OrderRow): boolean =>
    paymentMethod === 'cash' && paymentStatus === 'paid';
  return {
    delivered: delivered.length,
    cansOut: total(delivered, ({ items }) => cansIn(items)),
    emptiesBack: total(delivered, (order) => (awaitsEmpties(order) ? 0 : emptiesOf(order))),
    upiAtDoorPaise: total(delivered, (order) =>
      order.upiAtDoor && !paidInCash(order) ? order.totalPaise : 0,
    ),
    unpaid: delivered.flatMap((order) => {
      const amountPaise =
        (awaitsCash(order) ? order.totalPaise : 0) +
        (awaitsEmpties(order) ? order.depositPaise : 0);
      return amountPaise === 0 ? [] : { orderId: order.id, number: order.number, amountPaise };
    }),
  };
}

function ofEntries(
  entries: Entry[],
): Pick<DayLine, 'cashTakenPaise' | 'handedOverPaise' | 'handovers'> {
  const handed = entries.filter(({ kind }) => kind === 'cash_handed_over');
  return {
    cashTakenPaise: total(entries, (entry) => (handed.includes(entry) ? 0 : cashEffect(entry))),
    handedOverPaise: total(handed, ({ amountPaise }) => amountPaise),
    handovers: handed
      .filter(({ reverses }) => !reverses)
      .map(({ id, amountPaise, happenedAt: at }) => {
        const reversal = handed.find(({ reverses }) => reverses === id);
        return {
          id,
          amountPaise,
          at,
          reversed: reversal !== undefined,
          reason: reversal?.reason ?? null,
        };
      }),
  };
}

/** A line for each driver, and for each former one who worked that day or still holds cash. `only` picks one. */
export async function readDaySheet(
  db: Db,
  supplierId: string,
  day: string,
  only?: string,
): Promise<DayLine[]> {
  const start = startOfIndianDay(day);
  const thatDay = (at: PgColumn): SQL | undefined => and(gte(at, start), lt(at, after(start, DAY)));
  const wanted = (driverId: PgColumn): SQL => (only ? eq(driverId, only) : isNotNull(driverId));

  const delivered = await db
    .select()
    .from(orders)
    .where(
      and(
        eq(orders.supplierId, supplierId),
        thatDay(orders.closedAt),
        hasStatus('delivered'),
        wanted(orders.driverId),
      ),
    )
    .orderBy(orders.number);
  const entries = await db
    .select()
    .from(moneyEntries)
    .where(
      and(
        eq(moneyEntries.supplierId, supplierId),
        thatDay(moneyEntries.happenedAt),
        eq(moneyEntries.party, 'driver'),
        wanted(moneyEntries.personId),
      ),
    )
    .orderBy(moneyEntries.sequence);
  const balances = await db
    .select({ driverId: driverCash.driverId, paise: sql<number>`sum(${driverCash.netPaise})::int` })
    .from(driverCash)
    .where(
      and(
        eq(driverCash.supplierId, supplierId),
        lte(driverCash.day, day),
        wanted(driverCash.driverId),
      ),
    )
    .groupBy(driverCash.driverId);

  const concerned = [
    only,
    ...delivered.map(({ driverId }) => driverId),
    ...entries.map(({ personId }) => personId),
    ...balances.map(({ driverId, paise }) => (paise === 0 ? null : driverId)),
  ].flatMap((id) => id ?? []);
  const isOnTeam = and(eq(users.supplierId, supplierId), eq(users.role, 'driver'));
  const drivers = await db
    .select({ driverId: users.id, driverName: users.name })
    .from(users)
    .where(or(only ? undefined : isOnTeam, inArray(users.id, [...new Set(concerned)])))
    .orderBy(users.name, users.id);
  return drivers.map((driver) => ({
    day,
    ...driver,
    ...ofDeliveries(delivered.filter(({ driverId }) => driverId === driver.driverId)),
    ...ofEntries(entries.filter(({ personId }) => personId === driver.driverId)),
    holdingPaise: balances.find(({ driverId }) => driverId === driver.driverId)?.paise ?? 0,
  }));
}
