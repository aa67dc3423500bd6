import { formatPhone, type Reply } from '@water/core';
import { adminApi } from '@water/core/admin';
import type { ReactElement } from 'react';
import { Link } from 'react-admin';
import { Action, ReasonedAction } from '../parts/Action';
import { formatMoment, formatReason } from '../parts/format';
import { filtered } from '../parts/links';
import { Table } from '../parts/Table';
import { request } from '../server/request';

type Customer = Reply<typeof adminApi.listSuspendedCustomers>['items'][number];

export function SuspendCustomer({ id }: { id: string }): ReactElement {
  return (
    <ReasonedAction
      label="Suspend the customer"
      look="danger"
      explanation="They cannot order, chat, rate or report until you lift it, and they read your reason. They keep their orders, refunds and right to deletion."
      done="Customer suspended"
      run={(values) => request(adminApi.suspendCustomer, { id, ...values })}
    />
  );
}

export function SuspendedList(): ReactElement {
  return (
    <Table<Customer>
      nothing="No customer is suspended. To suspend one, open one of their orders."
      columns={{
        Customer: ({ name, phone }) => (
          <Link to={filtered('orders', { q: phone })}>
            {name} {formatPhone(phone)}
          </Link>
        ),
        Since: (row) => formatMoment(row.suspendedAt),
        Reason: (row) => formatReason(row.suspensionReason),
        Actions: ({ id }) => (
          <Action
            label="Lift the suspension"
            explanation="They are told, and can order again at once."
            done="Suspension lifted"
            run={() => request(adminApi.reinstateCustomer, { id })}
          />
        ),
      }}
    />
  );
}
