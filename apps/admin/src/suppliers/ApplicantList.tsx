import { Button, Link as OutsideLink, Stack } from '@mui/material';
import { formatPhone, type Reply } from '@water/core';
import { adminApi } from '@water/core/admin';
import type { ReactElement } from 'react';
import { LinkBase } from 'react-admin';
import { ReasonedAction } from '../parts/Action';
import { formatMoment } from '../parts/format';
import { Table } from '../parts/Table';
import { request } from '../server/request';

type Applicant = Reply<typeof adminApi.listJoinRequests>['items'][number];

function Answers({ id, businessName, addressLine, phone }: Applicant): ReactElement {
  const record = {
    name: businessName,
    ownerPhone: formatPhone(phone),
    requestedAddress: addressLine,
    joinRequestId: id,
  };
  return (
    <Stack direction="row" sx={{ gap: 1, flexWrap: 'wrap' }}>
      <Button variant="contained" component={LinkBase} to="/suppliers/create" state={{ record }}>
        Make it a supplier
      </Button>
      <ReasonedAction
        label="Decline"
        look="danger"
        explanation="They read your reason, and can ask again."
        done="Declined"
        run={(values) => request(adminApi.declineJoinRequest, { id, ...values })}
      />
    </Stack>
  );
}

export function ApplicantList(): ReactElement {
  return (
    <Table<Applicant>
      nothing="No request to sell is waiting."
      columns={{
        Asked: (row) => formatMoment(row.askedAt),
        Business: (row) => row.businessName,
        Address: (row) => row.addressLine,
        From: ({ name, phone }) => (
          <>
            {name} <OutsideLink href={`tel:${phone}`}>{formatPhone(phone)}</OutsideLink>
          </>
        ),
        Note: (row) => row.note,
        Actions: (row) => <Answers {...row} />,
      }}
    />
  );
}
