import { formatPaise, hasOpenClaim, type Order, orderStatuses } from '@water/core';
import type { OrderConcern } from '@water/core/admin';
import type { ReactElement } from 'react';
import { SelectInput, TextInput } from 'react-admin';
import { choicesOf, formatMoment, inWords } from '../parts/format';
import { supplierFilter } from '../parts/inputs';
import { Pill } from '../parts/Pill';
import { Table } from '../parts/Table';

export function OrderPills({ order }: { order: Order }): ReactElement {
  return (
    <>
      <Pill status={order.status} />
      {order.codeLocked && <Pill status="locked" />}
      {order.farDelivery === 'asked' && <Pill status="code_typed_far" />}
      {order.stalled && <Pill status="stalled" />}
      {hasOpenClaim(order) && <Pill status="payment_claimed" />}
      {order.problem && (
        <Pill status={`problem_${order.problem.outcome ?? order.problem.status}`} />
      )}
      {order.refund && <Pill status={`refund_${order.refund.status}`} />}
    </>
  );
}

const concerns: { id: OrderConcern; name: string }[] = [
  { id: 'locked', name: 'Locked' },
  { id: 'stalled', name: 'Open for 3 hours' },
  { id: 'refund', name: 'Open refund' },
  { id: 'claim', name: 'Unconfirmed claim' },
  { id: 'unpaid', name: 'No cash recorded' },
  { id: 'far', name: 'Code typed far away' },
  { id: 'chat', name: 'Reported chat' },
];

const filters = [
  <TextInput
    key="q"
    source="q"
    label="Order, invoice or mobile number"
    sx={{ minWidth: 290 }}
    alwaysOn
    resettable
  />,
  supplierFilter,
  <SelectInput key="status" source="status" choices={choicesOf(orderStatuses)} alwaysOn />,
  <SelectInput
    key="concern"
    source="concern"
    label="Needs attention"
    choices={concerns}
    sx={{ minWidth: 200 }}
    alwaysOn
  />,
];

export function OrderList(): ReactElement {
  return (
    <Table<Order>
      filters={filters}
      sortBy="Placed"
      nothing="No order matches."
      opens
      columns={{
        Order: (row) => row.number,
        Placed: (row) => formatMoment(row.placedAt),
        Supplier: (row) => row.supplierName,
        Customer: (row) => row.customerName ?? 'Deleted customer',
        Status: (row) => <OrderPills order={row} />,
        Payment: (row) => `${inWords(row.paymentMethod)}, ${row.paymentStatus}`,
        Total: (row) => formatPaise(row.totalPaise),
      }}
    />
  );
}
