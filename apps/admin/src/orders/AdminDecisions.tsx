import { limits } from '@water/core';
import { adminApi } from '@water/core/admin';
import type { ReactElement } from 'react';
import { describeDetails } from '../operator/audit-wording';
import { formatMoment, formatReason } from '../parts/format';
import { Facts, Panel } from '../parts/Panel';
import { useReply } from '../server/use-reply';

/** What admins did to an order, each with the reason given. */
export function AdminDecisions({ id }: { id: string }): ReactElement | null {
  const query = { target: id, order: 'oldest', limit: limits.pageSize } as const;
  const entries = useReply(adminApi.listAudit, query).data?.items;
  if (!entries?.length) return null;
  return (
    <Panel title="What admins did">
      <Facts
        rows={entries.map(({ at, says, details, note, adminName }) => [
          formatMoment(at),
          [says, describeDetails(details), formatReason(note), adminName ?? 'Deleted admin']
            .filter(Boolean)
            .join(' · '),
        ])}
      />
    </Panel>
  );
}
