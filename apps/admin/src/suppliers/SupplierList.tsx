import { Typography } from '@mui/material';
import { type Reply, supplierStatuses } from '@water/core';
import type { adminApi, PerformanceSort } from '@water/core/admin';
import type { ReactElement } from 'react';
import { SelectInput, TextInput } from 'react-admin';
import { choicesOf, formatMoment } from '../parts/format';
import { onlyFilter } from '../parts/inputs';
import { Pill } from '../parts/Pill';
import { Table } from '../parts/Table';

type Listed = Reply<typeof adminApi.listSuppliers>['items'][number];
type SupplierRow = Omit<Listed, 'delivered' | 'completionRate' | 'problems'>;

const figures: Record<string, PerformanceSort> = {
  Rating: 'rating',
  'Orders, 90 days': 'orders',
  Completion: 'completion',
  Problems: 'problems',
};

export function SupplierPills({ supplier }: { supplier: SupplierRow }): ReactElement {
  return (
    <>
      <Pill status={supplier.status} />
      {supplier.hasRequestedChanges && <Pill status="changes_waiting" />}
      {supplier.licenceLapsed && <Pill status="licence_lapsed" />}
    </>
  );
}

export const describeRating = ({
  ratingAvg,
  ratingCount,
}: Pick<SupplierRow, 'ratingAvg' | 'ratingCount'>): string =>
  ratingCount ? `${ratingAvg.toFixed(1)} (${ratingCount})` : 'New';

const filters = [
  <TextInput key="q" source="q" label="Name or licence" alwaysOn resettable />,
  <SelectInput key="status" source="status" choices={choicesOf(supplierStatuses)} alwaysOn />,
  onlyFilter('waiting', 'Waiting for review'),
];

export function SupplierList(): ReactElement {
  return (
    <Table<Listed>
      figures={figures}
      filters={filters}
      nothing="No supplier matches. Create one to invite its owner."
      creates="Create a supplier"
      opens
      columns={{
        Name: (row) => row.name,
        Status: (row) => (
          <>
            <SupplierPills supplier={row} />
            {row.waitingSince && (
              <Typography variant="caption" component="p" color="textSecondary">
                Waiting since {formatMoment(row.waitingSince)}
              </Typography>
            )}
          </>
        ),
        Licence: (row) => row.fssaiNumber,
        Rating: describeRating,
        'Orders, 90 days': (row) => row.delivered,
        Completion: ({ completionRate: rate }) => rate !== null && `${Math.round(rate * 100)}%`,
        Problems: (row) => row.problems,
      }}
    />
  );
}
