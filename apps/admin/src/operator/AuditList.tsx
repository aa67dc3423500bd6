import { api, type Endpoint, type Reply } from '@water/core';
import { adminApi } from '@water/core/admin';
import type { ReactElement, ReactNode } from 'react';
import { Link, TextInput } from 'react-admin';
import { formatMoment, inWords } from '../parts/format';
import { Table } from '../parts/Table';

type Entry = Reply<typeof adminApi.listAudit>['items'][number];

const spaced = (name: string): string =>
  inWords(name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`));
const actionNames = new Map(
  Object.entries<Endpoint>({ ...api, ...adminApi }).map(([name, { method, path }]) => [
    `${method} ${path}`,
    spaced(name),
  ]),
);

function describeTarget({ action, target }: Entry): ReactNode {
  const resource = /\/(suppliers|orders|deletions)\b/.exec(action)?.[1];
  return resource && target ? <Link to={`/${resource}/${target}/show`}>Open</Link> : target;
}

export function AuditList(): ReactElement {
  return (
    <Table<Entry>
      filters={[
        <TextInput key="target" source="target" label="Id or coupon code" alwaysOn resettable />,
      ]}
      sortBy="When"
      nothing="Nothing has been done yet."
      columns={{
        When: (row) => formatMoment(row.at),
        Admin: (row) => row.adminName ?? 'Deleted admin',
        Action: (row) => actionNames.get(row.action) ?? row.action,
        On: describeTarget,
        Reason: (row) => row.note,
        Details: (row) =>
          Object.entries(row.details)
            .map(([name, value]) => `${spaced(name)}: ${String(value)}`)
            .join(' · '),
      }}
    />
  );
}
