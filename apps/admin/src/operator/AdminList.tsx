import { Typography } from '@mui/material';
import { api, formatPhone, type Invitation, type User } from '@water/core';
import { adminApi } from '@water/core/admin';
import type { ReactElement } from 'react';
import { required, TextInput, TopToolbar } from 'react-admin';
import { Action } from '../parts/Action';
import { formatDay } from '../parts/format';
import { PhoneInput } from '../parts/inputs';
import { Table } from '../parts/Table';
import { request } from '../server/request';

const actions = (
  <TopToolbar>
    <Action<{ name: string }>
      label="Set your name"
      explanation="It shows beside what you do, in the audit log and in each supplier's history."
      done="Saved"
      run={(values) => request(api.updateMe, values)}
    >
      <TextInput source="name" label="Your name" autoComplete="name" validate={required()} />
    </Action>
    <Action<{ phone: string }>
      label="Invite an admin"
      look="main"
      explanation="They become an admin by signing in here with this number within 7 days, and can then do all that you can."
      done="Invited"
      run={(values) => request(adminApi.inviteAdmin, values)}
    >
      <PhoneInput source="phone" label="Mobile number" />
    </Action>
  </TopToolbar>
);

export function AdminList(): ReactElement {
  return (
    <>
      <Table<User>
        actions={actions}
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
      <Typography variant="subtitle1" component="h2" sx={{ mt: 2, mb: 1 }}>
        Open invitations
      </Typography>
      <Table<Invitation>
        resource="invitations"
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
