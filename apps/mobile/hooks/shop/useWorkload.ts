import { useMemo } from 'react';
import { useListAllOrdersQuery } from '@/store/api/shop-orders';
import { arrangeWork, type Workload } from '@/utils/shop-orders';

interface WorkloadQuery {
  currentData?: Workload;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** Every order that the supplier is not done with: open, or closed with money or a lock to see to. */
export function useWorkload(): WorkloadQuery {
  const open = useListAllOrdersQuery({ view: 'open' });
  const money = useListAllOrdersQuery({ view: 'money' });
  const alerts = useListAllOrdersQuery({ view: 'alerts' });
  const currentData = useMemo(
    () => open.data && arrangeWork([...(alerts.data ?? []), ...(money.data ?? []), ...open.data]),
    [open.data, money.data, alerts.data],
  );
  return {
    currentData,
    error: open.error,
    isFetching: open.isFetching,
    refetch: () => Promise.all([open, money, alerts].map((list) => list.refetch())),
  };
}
