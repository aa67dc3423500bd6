import type { Reply } from '@water/core';
import type { adminApi } from '@water/core/admin';
import type { ReactElement } from 'react';
import { formatMoment } from '../parts/format';
import { Table } from '../parts/Table';

export function LockList(): ReactElement {
  return (
    <Table<Reply<typeof adminApi.listDriverLocks>['items'][number]>
      nothing="No driver has locked an order."
      columns={{
        Driver: (row) => row.driverName,
        Supplier: (row) => row.supplierName,
        Locks: (row) => row.locks,
        'Last lock': (row) => formatMoment(row.lastLockAt),
      }}
    />
  );
}
