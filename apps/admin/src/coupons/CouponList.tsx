import { formatPaise } from '@water/core';
import type { Coupon } from '@water/core/admin';
import type { ReactElement } from 'react';
import { NullableBooleanInput, TextInput } from 'react-admin';
import { formatDay } from '../parts/format';
import { Pill } from '../parts/Pill';
import { Table } from '../parts/Table';

const filters = [
  <TextInput key="q" source="q" label="Code" alwaysOn resettable />,
  <NullableBooleanInput key="active" source="active" alwaysOn />,
];

function standing({ active, validFrom, validTo, uses, totalLimit }: Coupon): string {
  const now = new Date().toISOString();
  if (!active) return 'switched_off';
  if (totalLimit !== null && uses >= totalLimit) return 'used_up';
  return now < validFrom ? 'not_started' : now > validTo ? 'expired' : 'active';
}

export function CouponList(): ReactElement {
  return (
    <Table<Coupon & { id: string }>
      filters={filters}
      nothing="No coupon matches. Create one to offer a discount."
      creates="Create a coupon"
      opens
      columns={{
        Code: (row) => row.code,
        Offered: (row) => (row.isPublic ? (row.title ?? 'At checkout') : 'By code only'),
        Discount: (row) =>
          row.kind === 'flat'
            ? formatPaise(row.value)
            : `${row.value}% up to ${formatPaise(row.maxDiscountPaise)}`,
        'Minimum order': (row) => formatPaise(row.minOrderPaise),
        Valid: (row) => `${formatDay(row.validFrom)} to ${formatDay(row.validTo)}`,
        Uses: (row) => (row.totalLimit ? `${row.uses} of ${row.totalLimit}` : row.uses),
        Cost: (row) => formatPaise(row.costPaise),
        Status: (row) => <Pill status={standing(row)} />,
      }}
    />
  );
}
