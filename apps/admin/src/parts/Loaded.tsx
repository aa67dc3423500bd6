import { Alert, Button, CircularProgress } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { type HttpError, LinkBase, useRefresh } from 'react-admin';

/** Query options for a page that uses `Loaded`. Left alone, react-admin calls any failure "does not exist" and leaves. */
export const stayOnError = { onError: (): void => undefined };

export function Trouble({ error }: { error: Error }): ReactElement {
  const refresh = useRefresh();
  const { status } = error as HttpError;
  // Something typed above it is at fault, so the way on is to type again.
  if (status === 400)
    return (
      <Alert severity="warning" sx={{ m: 1 }}>
        {error.message}
      </Alert>
    );
  const wayOn =
    status === 404 ? (
      <Button color="inherit" component={LinkBase} to="/">
        Dashboard
      </Button>
    ) : (
      <Button color="inherit" onClick={refresh}>
        Try again
      </Button>
    );
  return (
    <Alert
      severity="error"
      action={wayOn}
      sx={{ m: 1, alignItems: 'center', '& .MuiAlert-action': { flexShrink: 0, pt: 0 } }}
    >
      {error.message}
    </Alert>
  );
}

/** A spinner until there is content. A failure shows above whatever was read before it. */
export function Loaded(props: { error: Error | null; children: ReactNode }): ReactElement {
  const { error, children } = props;
  const spinner = (
    <CircularProgress aria-label="Loading" sx={{ display: 'block', mx: 'auto', my: 6 }} />
  );
  return (
    <>
      {error && <Trouble error={error} />}
      {children || (!error && spinner)}
    </>
  );
}
