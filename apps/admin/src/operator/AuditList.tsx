import type { Reply } from '@water/core';
import type { adminApi, AuditSubject } from '@water/core/admin';
import type { ReactElement, ReactNode } from 'react';
import { Link, TextInput } from 'react-admin';
import { formatMoment, formatReason } from '../parts/format';
import { Table } from '../parts/Table';
import { describeDetails } from './audit-wording';

type Entry = Reply<typeof adminApi.listAudit>['items'][number];

const pages: Record<AuditSubject, string | null> = {
  supplier: '/suppliers/:id/show',
  order: '/orders/:id/show',
  review: '/orders/:id/show',
  coupon: '/coupons/:id',
  deletion: '/deletions/:id/show',
  person: null,
  invitee: null,
};

function describeSubject({ subject }: Entry): ReactNode {
  const page = subject?.id && pages[subject.kind]?.replace(':id', subject.id);
  return page ? <Link to={page}>{subject.name}</Link> : subject?.name;
}

export function AuditList(): ReactElement {
  return (
    <Table<Entry>
      filters={[
        <TextInput
          key="target"
          source="target"
          label="Order, supplier, coupon or mobile"
          sx={{ minWidth: 290 }}
          alwaysOn
          resettable
        />,
      ]}
      sortBy="When"
      nothing="No action by an admin matches."
      columns={{
        When: (row) => formatMoment(row.at),
        Admin: (row) => row.adminName ?? 'Deleted admin',
        Action: (row) => row.says,
        On: describeSubject,
        Reason: (row) => formatReason(row.note),
        Details: (row) => describeDetails(row.details),
      }}
    />
  );
}
