import { Alert, Link as OutsideLink, Stack } from '@mui/material';
import { formatPaise, formatPhone, type Reply } from '@water/core';
import type { adminApi, SupplierFile } from '@water/core/admin';
import type { ReactElement } from 'react';
import { Link } from 'react-admin';
import { AreaMap } from '../parts/AreaMap';
import { formatDay, formatMoment, formatReason, inWords } from '../parts/format';
import { filtered } from '../parts/links';
import { Facts, Panel, RecordPage, ShowRecord } from '../parts/Panel';
import { Table } from '../parts/Table';
import { nextStepAfterErasure } from './lost-owner';
import { OutsideWarning } from './OutsideWarning';
import { Papers } from './Papers';
import { SupplierActions } from './SupplierActions';
import { describeRating, SupplierPills } from './SupplierList';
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
      {file.ownerErased && (
        <Alert severity="warning">
          Its owner’s data was erased, with its care number, UPI id and papers, and its open orders
          were closed. {nextStepAfterErasure(file)}
        </Alert>
      )}
      {file.licenceSharedWith.map(({ id, name }) => (
        <Alert key={id} severity="warning">
          This licence number is already used by <Link to={`/suppliers/${id}/show`}>{name}</Link>.
        </Alert>
      ))}
      <Facts
        rows={{
          ...vettedFacts(file),
          'UPI payers get':
            file.upiId && (file.upiLinkWorks ? 'The link first' : 'The QR code first'),
          Address: file.addressLine,
          'Care number': file.carePhone && formatPhone(file.carePhone),
          Owner: owner
            ? `${owner.name} ${formatPhone(owner.phone)}`
            : invited
              ? `Invited: ${formatPhone(invited)}`
              : 'None',
          'Can deposit': file.canDepositPaise ? formatPaise(file.canDepositPaise) : 'None',
          'Floor charge': `${formatPaise(file.floorRatePaise)} a can for each floor above floor ${file.freeFloors}`,
          Rating: file.ratingCount
            ? `${describeRating(file)}; different customers: ${file.raters}`
            : describeRating(file),
          Checked: file.checkDates
            .map(({ check, checkedAt }) => `${inWords(check)} (${formatDay(checkedAt)})`)
            .join(', '),
          'Last reason': formatReason(file.statusReason),
        }}
      />
      <Stack direction="row" sx={{ gap: 3, flexWrap: 'wrap' }}>
        <Link to={filtered('orders', { supplierId: file.id })}>Its orders</Link>
        <Link to={filtered('reviews', { supplierId: file.id })}>Its reviews</Link>
        <Link to={filtered('audit', { target: file.id })}>Its audit log</Link>
      </Stack>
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
        <OutsideWarning lat={lat} lon={lon} />
        <AreaMap area={file} requested={file.hasRequestedChanges ? asRequested(file) : undefined} />
        <OutsideLink
          href={`https://www.google.com/maps/search/?api=1&query=${lat},${lon}`}
          target="_blank"
          rel="noreferrer"
        >
          See the pin in Google Maps
        </OutsideLink>
      </Panel>
      <Panel title="History">
        <Table<Reply<typeof adminApi.listSupplierHistory>['items'][number]>
          resource="supplierHistory"
          filter={{ id: file.id }}
          component="div"
          title={false}
          disableSyncWithLocation
          nothing="Nothing yet."
          columns={{
            When: (row) => formatMoment(row.at),
            Step: (row) => inWords(row.kind),
            By: (row) =>
              row.actorName ?? (row.kind === 'owner_erased' ? 'The system' : 'A deleted account'),
            Reason: (row) => formatReason(row.reason),
          }}
        />
      </Panel>
    </RecordPage>
  );
}

export function SupplierShow(): ReactElement {
  return (
    <ShowRecord<SupplierFile> page={(file) => file.documents && <SupplierPage file={file} />} />
  );
}
