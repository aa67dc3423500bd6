import { Typography } from '@mui/material';
import { formatPhone, type Invitation, type User } from '@water/core';
import { adminApi } from '@water/core/admin';
import type { ReactElement } from 'react';
import { required, TextInput, TopToolbar } from 'react-admin';
import { Action } from '../parts/Action';
import { formatDay } from '../parts/format';
import { Table } from '../parts/Table';
import { request } from '../server/request';

const inviteButton = (
  <TopToolbar>
    <Action<{ phone: string }>
      label="Invite an admin"
      look="main"
      explanation="They become an admin by signing in here with this number within 7 days, and can then do all that you can."
      done="Invited"
      run={(values) => request(adminApi.inviteAdmin, values)}
    >
      <TextInput source="phone" label="Mobile number" validate={required()} />
    </Action>
  </TopToolbar>
);

export function AdminList(): ReactElement {
  return (
    <>
      <Table<User>
        actions={inviteButton}
        nothing="There are no admins."
        columns={{
          Admin: (row) => `${row.name} ${formatPhone(row.phone)}`,
          Actions: ({ id, phone }) => (
            <Action
              label="Remove"
              look="danger"
              explanation={`${formatPhone(phone)} becomes a customer at once.`}
              done="Removed"
              run={() => request(adminApi.removeAdmin, { id })}
            />
          ),
        }}
      />
      <Typography variant="subtitle1" component="h2" gutterBottom>
        Open invitations
      </Typography>
      <Table<Invitation>
        resource="invitations"
        actions={false}
        title={false}
        disableSyncWithLocation
        nothing="Nobody is invited."
        columns={{
          Invited: (row) => formatPhone(row.phone),
          Until: (row) => formatDay(row.expiresAt),
          Actions: ({ id }) => (
            <Action
              label="Take back"
              explanation="The invitation stops working."
              done="Taken back"
              run={() => request(adminApi.revokeAdminInvitation, { id })}
            />
          ),
        }}
      />
    </>
  );
}
