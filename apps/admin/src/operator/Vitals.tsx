import { Alert, AlertTitle } from '@mui/material';
import { api, type Backlog, MINUTE, SECOND } from '@water/core';
import type { ReactElement } from 'react';
import { useReply } from '../server/use-reply';

/** Some jobs look for work only once a minute, so a shorter wait is no sign of trouble. */
const LATE_SECONDS = (5 * MINUTE) / SECOND;

function describeBacklog({ job, lagSeconds, failingRows }: Backlog): string {
  const late = `${Math.floor((lagSeconds * SECOND) / MINUTE)} min late`;
  return `“${job}” is ${late}${failingRows > 0 ? `, with ${failingRows} failing` : ''}`;
}

/** What `/health` tells the operator, for an admin who watches no monitor. */
export function Vitals(): ReactElement | null {
  const health = useReply(api.getHealth, undefined, MINUTE).data;
  if (!health) return null;
  const troubled = health.timedWork.behind.filter(
    ({ lagSeconds, failingRows }) => lagSeconds >= LATE_SECONDS || failingRows > 0,
  );
  return (
    <>
      {troubled.length > 0 && (
        <Alert severity="error">
          <AlertTitle>Timed work is behind</AlertTitle>
          {troubled.map((backlog) => (
            <div key={backlog.job}>{describeBacklog(backlog)}.</div>
          ))}
          Tell whoever runs the server. Its log names each record that fails.
        </Alert>
      )}
    </>
  );
}
