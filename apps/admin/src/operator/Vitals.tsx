import { Alert, AlertTitle, Typography } from '@mui/material';
import { api, type Backlog, MINUTE, SECOND, type Vitals as Readings } from '@water/core';
import type { ReactElement } from 'react';
import { useReply } from '../server/use-reply';

/** Some jobs look for work only once a minute, so a shorter wait is no sign of trouble. */
const LATE_SECONDS = (5 * MINUTE) / SECOND;

function describeBacklog({ job, lagSeconds, failingRows }: Backlog): string {
  const late = `${Math.floor((lagSeconds * SECOND) / MINUTE)} min late`;
  return `“${job}” is ${late}${failingRows > 0 ? `, with ${failingRows} failing` : ''}`;
}

const NEARLY_SPENT = 0.8;
const smsKinds = [
  ['codes', 'Sign-in and other codes', 'only devices that have signed in before get a code'],
  ['orders', 'Order alerts', 'no order alert goes by SMS'],
] as const;

const inFigures = (count: number): string => count.toLocaleString('en-IN');

function SmsToday({ smsToday }: Pick<Readings, 'smsToday'>): ReactElement {
  const uses = smsKinds.map(([kind, label, whenSpent]) => {
    const { sent, allowance } = smsToday[kind];
    const text = `${label}: ${inFigures(sent)}${allowance ? ` of ${inFigures(allowance)}` : ''}`;
    return { kind, text, whenSpent, share: allowance ? sent / allowance : 0 };
  });
  return (
    <>
      {uses
        .filter(({ share }) => share >= NEARLY_SPENT)
        .map(({ kind, text, whenSpent, share }) => (
          <Alert key={kind} severity={share >= 1 ? 'error' : 'warning'}>
            {text} SMS today. Past the allowance, {whenSpent} until 5:30 am.
          </Alert>
        ))}
      <Typography color="textSecondary">
        SMS sent today. {uses.map(({ text }) => `${text}.`).join(' ')}
      </Typography>
    </>
  );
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
      <SmsToday smsToday={health.smsToday} />
    </>
  );
}
