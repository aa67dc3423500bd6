import { Alert, Link as OutsideLink } from '@mui/material';
import { formatPaise, formatPhone, type Reply } from '@water/core';
import type { adminApi, SupplierFile } from '@water/core/admin';
import type { ReactElement } from 'react';
import { Link, Show } from 'react-admin';
import { AreaMap } from '../parts/AreaMap';
import { formatDay, formatMoment, inWords } from '../parts/format';
import { Facts, Panel, RecordPage } from '../parts/Panel';
import { Table } from '../parts/Table';
import { Papers } from './Papers';
import { SupplierActions } from './SupplierActions';
import { SupplierPills } from './SupplierList';
import { asRequested, vettedFacts } from './vetted-facts';

function RequestedChanges({ file }: { file: SupplierFile }): ReactElement {
  const [before, after] = [vettedFacts(file), vettedFacts(asRequested(file))];
  const changed = Object.keys(before).filter((label) => before[label] !== after[label]);
  return (
    <Panel title="Requested changes">
      <Facts
        rows={changed.flatMap((label) => [
          [`${label}, now`, before[label]],
          [`${label}, requested`, after[label]],
        ])}
      />
      {file.documents.some(({ stage }) => stage === 'requested') && (
        <Alert severity="info">A new photo is under Papers.</Alert>
      )}
    </Panel>
  );
}

function Details({ file }: { file: SupplierFile }): ReactElement {
  const { owner, invitedOwnerPhone: invited } = file;
  return (
    <Panel title="Details">
      {file.licenceSharedWith.map(({ id, name }) => (
        <Alert key={id} severity="warning">
          This licence number is already used by <Link to={`/suppliers/${id}/show`}>{name}</Link>.
        </Alert>
      ))}
      <Facts
        rows={{
          ...vettedFacts(file),
          Address: file.addressLine,
          'Care number': file.carePhone && formatPhone(file.carePhone),
          Owner: owner
            ? `${owner.name} ${formatPhone(owner.phone)}`
            : invited
              ? `Invited: ${formatPhone(invited)}`
              : 'None',
          'Floor charge': `${formatPaise(file.floorRatePaise)} a can for each floor above floor ${file.freeFloors}`,
          Checked: file.checkDates
            .map(({ check, checkedAt }) => `${inWords(check)} (${formatDay(checkedAt)})`)
            .join(', '),
          'Last reason': file.statusReason,
        }}
      />
    </Panel>
  );
}

function SupplierPage({ file }: { file: SupplierFile }): ReactElement {
  const { lat, lon } = asRequested(file);
  return (
    <RecordPage
      title={file.name}
      pills={<SupplierPills supplier={file} />}
      actions={<SupplierActions file={file} />}
    >
      {file.hasRequestedChanges && <RequestedChanges file={file} />}
      <Details file={file} />
      <Papers file={file} />
      <Panel title="Pin and radius">
        <AreaMap area={file} requested={file.hasRequestedChanges ? asRequested(file) : undefined} />
        <OutsideLink
          href={`https://www.google.com/maps/search/?api=1&query=${lat},${lon}`}
          target="_blank"
          rel="noreferrer"
          sx={{ py: 1.5 }}
        >
          See the pin in Google Maps
        </OutsideLink>
      </Panel>
      <Panel title="History">
        <Table<Reply<typeof adminApi.listSupplierHistory>['items'][number]>
          resource="supplierHistory"
          filter={{ id: file.id }}
          actions={false}
          title={false}
          disableSyncWithLocation
          nothing="Nothing yet."
          columns={{
            When: (row) => formatMoment(row.at),
            Step: (row) => inWords(row.kind),
            By: (row) => row.actorName,
            Reason: (row) => row.reason,
          }}
        />
      </Panel>
    </RecordPage>
  );
}

/** Until the whole file arrives, `record` is the list's shorter row. */
export function SupplierShow(): ReactElement {
  return (
    <Show<SupplierFile>
      component="div"
      actions={false}
      render={({ record }) => record?.documents && <SupplierPage file={record} />}
    />
  );
}
