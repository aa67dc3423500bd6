import { useMemo } from 'react';
import { useListAllOrdersQuery } from '@/store/api/shop-orders';
import { arrangeWork, type Workload } from '@/utils/shop-orders';

interface WorkloadQuery {
  currentData?: Workload;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** Every order that the supplier is not done with: open, or closed with money, a lock or a problem to see to. */
export function useWorkload(): WorkloadQuery {
  const open = useListAllOrdersQuery({ view: 'open' });
  const money = useListAllOrdersQuery({ view: 'money' });
  const alerts = useListAllOrdersQuery({ view: 'alerts' });
  const problems = useListAllOrdersQuery({ view: 'problems' });
  const currentData = useMemo(
    () =>
      open.data &&
      arrangeWork([
        ...(problems.data ?? []),
        ...(alerts.data ?? []),
        ...(money.data ?? []),
        ...open.data,
      ]),
    [open.data, money.data, alerts.data, problems.data],
  );
  return {
    currentData,
    error: open.error,
    isFetching: open.isFetching,
    refetch: () => Promise.all([open, money, alerts, problems].map((list) => list.refetch())),
  };
}
