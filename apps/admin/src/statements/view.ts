import { firstOfMonth, indianDay, parseIndianDate, type Period } from '@water/core';
import { useMatch } from 'react-admin';

export interface View extends Period {
  supplierId?: string;
}

export const pathOf = ({ from, to, supplierId = '' }: View): string =>
  `/statements/${from}/${to}/${supplierId}`;

/** The link holds the period and the supplier. Without them it is everyone's month so far. */
export function useView(): View {
  const {
    from = '',
    to = '',
    supplierId,
  } = useMatch({ path: '/statements/:from/:to/:supplierId?' })?.params ?? {};
  const today = indianDay(new Date());
  return {
    from: parseIndianDate(from) ?? firstOfMonth(today),
    to: parseIndianDate(to) ?? today,
    supplierId,
  };
}
