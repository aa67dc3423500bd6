import { Box, Button, Stack } from '@mui/material';
import type { Reply } from '@water/core';
import { adminApi } from '@water/core/admin';
import type { ReactElement } from 'react';
import { Link } from 'react-admin';
import { Action } from '../parts/Action';
import { formatDay } from '../parts/format';
import { Table } from '../parts/Table';
import { request } from '../server/request';

type Licence = Reply<typeof adminApi.listLicenceChecks>['items'][number];

const FSSAI_REGISTER = 'https://foscos.fssai.gov.in/';

export function LicenceList(): ReactElement {
  return (
    <Table<Licence>
      nothing="No licence was checked over a year ago."
      columns={{
        Supplier: (row) => <Link to={`/suppliers/${row.id}/show`}>{row.name}</Link>,
        // One click selects it whole, ready to copy.
        Licence: (row) => (
          <Box component="span" sx={{ userSelect: 'all', fontWeight: 700 }}>
            {row.fssaiNumber}
          </Box>
        ),
        'Valid until': (row) => formatDay(row.fssaiExpiresOn) || 'No expiry given',
        'Last checked': (row) => formatDay(row.checkedAt),
        Actions: ({ id, revision, fssaiNumber }) => (
          <Stack direction="row" sx={{ gap: 1, flexWrap: 'wrap' }}>
            <Button variant="outlined" href={FSSAI_REGISTER} target="_blank" rel="noreferrer">
              Open FSSAI’s register
            </Button>
            <Action
              label="It still holds"
              look="main"
              explanation={`Confirm only if FSSAI lists ${fssaiNumber} as active, for this business. Its badge then shows today's date. If it is not, open the supplier and suspend it.`}
              done="Licence checked"
              run={() => request(adminApi.confirmLicence, { id, revision })}
            />
          </Stack>
        ),
      }}
    />
  );
}
