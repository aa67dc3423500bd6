import {
  type api,
  firstOfMonth,
  indianDay,
  mondayOf,
  type Period,
  type StatementTotals,
} from '@water/core';
import { and, eq, gte, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { only } from '../../platform/database/rows';
import type { Answer } from '../../platform/http/route';
import type { Scope } from '../../platform/services';
import { readWeeks } from '../figures/read';
import type { Figure } from '../figures/tables';
import { balances, dailySales } from './tables';

const sumOwed = { paise: sql`coalesce(sum(${balances.owedPaise}), 0)`.mapWith(Number) };

/** The sums of every supplier's statement. */
export async function readTotals(db: Db, period: Period): Promise<StatementTotals> {
  const weeks = [...(await readWeeks(db, period)).values()];
  const sum = (figure: Figure): number => weeks.reduce((all, week) => all + (week[figure] ?? 0), 0);
  return {
    orders: sum('orders'),
    salesPaise: sum('salesPaise'),
    feesPaise: sum('feesPaise'),
    discountsPaise: sum('discountsPaise'),
    owedPaise: sum('feesPaise') - sum('discountsPaise'),
    paidPaise: sum('paidPaise'),
    outstandingPaise: only(await db.select(sumOwed).from(balances)).paise,
  };
}

export async function readBalance(
  { db, now }: Scope,
  supplierId: string,
): Promise<Answer<typeof api.getBalance>> {
  const day = indianDay(now);
  const [monday, first] = [mondayOf(day), firstOfMonth(day)];
  const days = await db
    .select()
    .from(dailySales)
    .where(
      and(
        eq(dailySales.supplierId, supplierId),
        gte(dailySales.day, monday < first ? monday : first),
      ),
    );
  function salesSince(start: string): { orders: number; salesPaise: number } {
    const since = days.filter((each) => each.day >= start);
    return {
      orders: since.reduce((all, { orders }) => all + orders, 0),
      salesPaise: since.reduce((all, { salesPaise }) => all + salesPaise, 0),
    };
  }
  const owed = await db.select(sumOwed).from(balances).where(eq(balances.supplierId, supplierId));
  return {
    owedPaise: only(owed).paise,
    day,
    today: salesSince(day),
    week: salesSince(monday),
    month: salesSince(first),
  };
}
