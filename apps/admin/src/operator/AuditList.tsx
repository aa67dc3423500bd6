import type { Reply } from '@water/core';
import type { adminApi } from '@water/core/admin';
import type { ReactElement, ReactNode } from 'react';
import { ReferenceField, TextInput } from 'react-admin';
import { formatMoment, formatReason } from '../parts/format';
import { Table } from '../parts/Table';
import { describeAction, describeDetails } from './audit-wording';

type Entry = Reply<typeof adminApi.listAudit>['items'][number];

function describeTarget({ action, target }: Entry): ReactNode {
  const resource = /\/(suppliers|orders|deletions|coupons)\b/.exec(action)?.[1];
  return resource ? <ReferenceField source="target" reference={resource} /> : target;
}

export function AuditList(): ReactElement {
  return (
    <Table<Entry>
      filters={[
        <TextInput key="target" source="target" label="Id or coupon code" alwaysOn resettable />,
      ]}
      sortBy="When"
      nothing="No action by an admin matches."
      columns={{
        When: (row) => formatMoment(row.at),
        Admin: (row) => row.adminName ?? 'Deleted admin',
        Action: (row) => describeAction(row.action),
        On: describeTarget,
        Reason: (row) => formatReason(row.note),
        Details: (row) => describeDetails(row.details),
      }}
    />
  );
}
