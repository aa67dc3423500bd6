import { ListItemText } from '@mui/material';
import { deletionStatuses, formatPhone } from '@water/core';
import type { QueuedDeletion } from '@water/core/admin';
import type { ReactElement } from 'react';
import { SelectInput, TextInput } from 'react-admin';
import { choicesOf, formatDay, inWords } from '../parts/format';
import { Pill } from '../parts/Pill';
import { Table } from '../parts/Table';

export function DeletionPills({ request }: { request: QueuedDeletion }): ReactElement {
  return (
    <>
      <Pill status={request.status} />
      {request.nearDeadline && <Pill status="near_deadline" />}
      {request.failing && <Pill status="failing" />}
    </>
  );
}

const some = (count: number, thing: string): string =>
  count > 0 ? `${count} ${thing}${count > 1 ? 's' : ''}` : '';

function waitsOn({
  status,
  openOrders,
  openRefunds,
  openClaims,
  openDeposits,
  openProblems,
  dueAt,
}: QueuedDeletion): string {
  if (status !== 'pending') return '';
  const open = [
    some(openOrders, 'open order'),
    some(openRefunds, 'open refund'),
    some(openClaims, 'payment claim'),
    some(openDeposits, 'can deposit'),
    some(openProblems, 'open problem'),
  ];
  return open.filter(Boolean).join(', ') || `Its date, ${formatDay(dueAt)}`;
}

const filters = [
  <SelectInput key="status" source="status" choices={choicesOf(deletionStatuses)} alwaysOn />,
  <TextInput key="receipt" source="receipt" label="Receipt starts with" alwaysOn resettable />,
];

export function DeletionList(): ReactElement {
  return (
    <Table<QueuedDeletion>
      filters={filters}
      nothing="No deletion request matches."
      opens
      columns={{
        Receipt: (row) => row.receipt,
        Person: ({ name, role, phone }) => (
          <ListItemText
            primary={name}
            secondary={[inWords(role), phone && formatPhone(phone)].filter(Boolean).join(' · ')}
          />
        ),
        Status: (row) => <DeletionPills request={row} />,
        'Waits on': waitsOn,
        Deadline: ({ closedAt, deadlineAt }) =>
          closedAt ? `Closed ${formatDay(closedAt)}` : formatDay(deadlineAt),
      }}
    />
  );
}
