import { Alert, Typography } from '@mui/material';
import { type DataKind, formatPhone } from '@water/core';
import { adminApi, type DeletionRecord, type ErasureTrigger } from '@water/core/admin';
import type { ReactElement } from 'react';
import { Link } from 'react-admin';
import { Action } from '../parts/Action';
import { formatMoment, inWords } from '../parts/format';
import { Facts, Panel, RecordPage, ShowRecord } from '../parts/Panel';
import { request } from '../server/request';
import { DeletionPills } from './DeletionList';

const kinds: Record<DataKind, string> = {
  account: 'Account',
  addresses: 'Addresses',
  orders: 'Orders made anonymous',
  deliveries: 'Deliveries unlinked',
  shop: 'Shop details and papers',
  messages: 'Chat messages',
  reviews: 'Reviews made anonymous',
  notes: 'Reasons, replies and reports',
  locations: 'Driver locations',
  notifications: 'Notifications',
  invitations: 'Invitations',
  signIns: 'Sign-ins',
  records: 'Technical records',
};

const triggers: Record<ErasureTrigger, string> = {
  schedule: 'By itself, with nothing open',
  deadline: 'By itself, at the deadline',
  admin: 'By an admin',
  replay: 'Again, after a restore',
};

function EraseNow({
  id,
  openOrders,
  openRefunds,
  openClaims,
  openDeposits,
  openProblems,
  soleOwner,
}: DeletionRecord): ReactElement {
  const consequences = [
    'This cannot be undone, and the person can no longer withdraw.',
    openOrders > 0 && 'Open orders are closed first; a driver’s go back to the supplier.',
    openRefunds > 0 && 'Open refunds keep their amount and order number, for you to settle.',
    openClaims > 0 &&
      'Settle their payment claims first: the UTR goes, and nobody can then repay them.',
    openProblems > 0 && 'Decide their open problems first: their words and photos go.',
    openDeposits > 0 &&
      'Have their can deposits paid back first: nobody can claim them afterwards.',
    soleOwner && 'Their supplier is suspended.',
  ];
  return (
    <Action
      label="Erase now"
      look="danger"
      explanation={consequences.filter(Boolean).join(' ')}
      done="Erased"
      run={() => request(adminApi.eraseNow, { id })}
    />
  );
}

function StillOpen({ open, soleOwner }: DeletionRecord): ReactElement {
  return (
    <Panel title="Waits on">
      {open.length === 0 && (
        <Typography variant="body2">
          No order, refund, claim, problem or deposit is open.
        </Typography>
      )}
      <Facts
        rows={open.map(({ orderId, number, status, refundStatus, waitsFor }) => [
          <Link key={orderId} to={`/orders/${orderId}/show`}>
            Order {number}
          </Link>,
          inWords(
            {
              order: status,
              refund: `refund_${refundStatus}`,
              problem: 'open_problem',
              deposit: 'can_deposit_held',
              claim: 'unsettled_payment_claim',
            }[waitsFor],
          ),
        ])}
      />
      {soleOwner && (
        <Alert severity="warning">Erasing this sole owner suspends their supplier.</Alert>
      )}
    </Panel>
  );
}

function DeletionPage({ record }: { record: DeletionRecord }): ReactElement {
  const { status, phone, trigger } = record;
  const pending = status === 'pending';
  return (
    <RecordPage
      title={record.receipt}
      pills={<DeletionPills request={record} />}
      actions={pending && <EraseNow {...record} />}
    >
      <Panel title="Request">
        {record.failing && (
          <Alert severity="error">
            Erasure failed and changed nothing. It is tried every few minutes; the server’s log has
            the cause.
          </Alert>
        )}
        <Facts
          rows={{
            Name: record.name,
            Phone: phone === '' ? 'Given up to its new holder' : phone && formatPhone(phone),
            Role: inWords(record.role),
            Requested: formatMoment(record.requestedAt),
            'Runs by itself from': pending && formatMoment(record.dueAt),
            Deadline: pending && formatMoment(record.deadlineAt),
            [inWords(status)]: formatMoment(record.closedAt),
            Erased: trigger && triggers[trigger],
            'Out of backups by': status !== 'withdrawn' && formatMoment(record.backupsCleanAt),
          }}
        />
      </Panel>
      {pending && <StillOpen {...record} />}
      {status !== 'withdrawn' && (
        <Panel title={pending ? 'What will be erased' : 'What was erased'}>
          <Facts rows={record.counts.map(({ kind, count }) => [kinds[kind], count])} />
        </Panel>
      )}
    </RecordPage>
  );
}

export function DeletionShow(): ReactElement {
  return (
    <ShowRecord<DeletionRecord>
      page={(record) => record.counts && <DeletionPage record={record} />}
    />
  );
}
