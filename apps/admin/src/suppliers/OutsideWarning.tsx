import { Alert } from '@mui/material';
import { api, type Point } from '@water/core';
import type { ReactElement } from 'react';
import { useReply } from '../server/use-reply';

export function OutsideWarning({ lat, lon }: Point): ReactElement | false {
  const search = useReply(api.searchSuppliers, { lat, lon, limit: 1 }).data;
  return (
    search?.served === false && (
      <Alert severity="warning">
        This pin is outside the served area, so no customer would find the supplier.
      </Alert>
    )
  );
}
