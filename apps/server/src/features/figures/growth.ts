import { dayAfter, indianDay, mondayOf } from '@water/core';
import { type Week, WEEKS_CHARTED } from '@water/core/admin';
import type { Scope } from '../../platform/services';
import { readWeeks } from './read';
import type { Figures } from './tables';

function countsOf(figures: Figures, prefix: 'undelivered:' | 'problem:'): Record<string, number> {
  return Object.fromEntries(
    Object.entries(figures).flatMap(([name, count]) =>
      count && name.startsWith(prefix) ? [[name.slice(prefix.length), count]] : [],
    ),
  );
}

export async function readGrowth({ db, now }: Scope): Promise<{ weeks: Week[] }> {
  const to = indianDay(now);
  const from = dayAfter(mondayOf(to), -7 * (WEEKS_CHARTED - 1));
  const counted = await readWeeks(db, { from, to });
  const weeks = Array.from({ length: WEEKS_CHARTED }, (_, index) => {
    const monday = dayAfter(from, 7 * index);
    const figures = counted.get(monday) ?? {};
    const {
      orders = 0,
      salesPaise = 0,
      feesPaise = 0,
      newCustomers = 0,
      returningCustomers = 0,
    } = figures;
    return {
      monday,
      orders,
      salesPaise,
      feesPaise,
      newCustomers,
      returningCustomers,
      undelivered: countsOf(figures, 'undelivered:'),
      problems: countsOf(figures, 'problem:'),
    };
  });
  return { weeks };
}
