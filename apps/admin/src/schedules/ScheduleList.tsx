import { type DayReason, formatPaise, type Schedule } from '@water/core';
import type { MissedDay } from '@water/core/admin';
import type { ReactElement } from 'react';
import { Link, TextInput } from 'react-admin';
import { formatDay, inWords } from '../parts/format';
import { onlyFilter, supplierFilter } from '../parts/inputs';
import { filtered } from '../parts/links';
import { Table } from '../parts/Table';

const reasons: Partial<Record<DayReason, string>> = {
  outage: 'The server did not make the order before the window closed',
  window_gone: 'The supplier no longer offers the window',
  product_gone: 'A product is no longer sold',
  out_of_range: 'The address is out of range',
  supplier_unavailable: 'The supplier was suspended, or its licence had lapsed',
  account_suspended: 'The customer was suspended',
  limit_reached: 'The customer had too many open orders',
};

const partyFilters = [
  supplierFilter,
  <TextInput key="customerId" source="customerId" label="Customer id" />,
];

function describeRepeat({ everyDays, weekdays }: Schedule): string {
  if (weekdays) return weekdays.map(inWords).join(', ');
  if (!everyDays) return 'Once';
  return everyDays === 1 ? 'Every day' : `Every ${everyDays} days`;
}

const customerLink = (row: Schedule | MissedDay): ReactElement => (
  <Link to={filtered('schedules', { customerId: row.customerId })}>{row.customerName}</Link>
);

export function ScheduleList(): ReactElement {
  return (
    <Table<Schedule>
      filters={[...partyFilters, onlyFilter('live', 'Not over')]}
      nothing="No schedule matches."
      columns={{
        Customer: customerLink,
        Supplier: (row) => row.supplierName,
        Basket: (row) => row.items.map(({ qty, brand }) => `${qty} × ${brand}`).join(', '),
        When: (row) => `${describeRepeat(row)}, ${row.window.open}–${row.window.close}`,
        Agreed: (row) => formatPaise(row.agreedTotalPaise),
        Status: ({ status, ending, obstacle }) =>
          obstacle ? reasons[obstacle] : inWords(ending ? `${status}: ${ending}` : status),
        Next: (row) => formatDay(row.nextDay),
      }}
    />
  );
}

export function MissedDayList(): ReactElement {
  return (
    <Table<MissedDay>
      filters={partyFilters}
      nothing="No day was missed."
      columns={{
        Day: (row) => formatDay(row.day),
        Customer: customerLink,
        Supplier: (row) => row.supplierName,
        Reason: ({ reason }) => reason && reasons[reason],
      }}
    />
  );
}
