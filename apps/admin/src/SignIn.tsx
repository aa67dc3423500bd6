import { Alert, Button, Card, Stack, TextField, Typography } from '@mui/material';
import { api } from '@water/core';
import { type ReactElement, useState } from 'react';
import { useLogin } from 'react-admin';
import { deviceToken } from './server/device-token';
import type { Refused } from './server/refusal';
import { request } from './server/request';
import { useReply } from './server/use-reply';
import { headerGradient } from './theme';

export function SignIn(): ReactElement {
  const login = useLogin();
  const demo = useReply(api.getServiceInfo).data?.demo;
  const demoAdmin = demo?.accounts.find(({ role }) => role === 'admin');
  const [phone, setPhone] = useState('');
  /** Null until a code has been sent. */
  const [code, setCode] = useState<string | null>(null);
  /** Null unless the account has long been unused. */
  const [name, setName] = useState<string | null>(null);
  const [problem, setProblem] = useState<string>();
  const [busy, setBusy] = useState(false);

  function attempt(step: Promise<unknown>): void {
    setProblem(undefined);
    setBusy(true);
    step.catch((error: Error) => setProblem(error.message)).finally(() => setBusy(false));
  }
  const enter = (code: string): Promise<unknown> =>
    login({ phone, code, name: name ?? undefined }).catch((error: Refused) => {
      if (name !== null || error.body?.code !== 'confirm_name') throw error;
      setName('');
    });
  const sendCode = (to: string): Promise<unknown> =>
    request(api.requestSmsCode, { phone: to, deviceToken: deviceToken.read() });

  return (
    <Stack
      component="main"
      sx={{
        minHeight: '100vh',
        alignItems: 'center',
        justifyContent: 'center',
        background: headerGradient,
      }}
    >
      <Card sx={{ p: 4, width: 'min(400px, 90vw)', boxSizing: 'border-box' }}>
        <Stack
          component="form"
          spacing={2}
          onSubmit={(event) => {
            event.preventDefault();
            attempt(code === null ? sendCode(phone).then(() => setCode('')) : enter(code));
          }}
        >
          <Typography variant="h5" component="h1">
            Water Marketplace
          </Typography>
          <Typography color="textSecondary">
            {code === null ? 'Sign in to the back office.' : `We have sent a code to ${phone}.`}
          </Typography>
          {code === null ? (
            <TextField
              key="phone"
              label="Mobile number"
              type="tel"
              autoComplete="tel"
              autoFocus
              required
              value={phone}
              onChange={({ target }) => setPhone(target.value)}
            />
          ) : (
            <TextField
              key="code"
              label="SMS code"
              autoComplete="one-time-code"
              slotProps={{ htmlInput: { inputMode: 'numeric' } }}
              autoFocus
              required
              value={code}
              onChange={({ target }) => setCode(target.value)}
            />
          )}
          {name !== null && (
            <TextField
              label="First name on the account"
              helperText="This number has not been used here for 90 days. If it is new to you, start fresh in the app. If the account has no name, ask the operator to run make-admin again."
              autoComplete="given-name"
              autoFocus
              required
              value={name}
              onChange={({ target }) => setName(target.value)}
            />
          )}
          {problem && <Alert severity="error">{problem}</Alert>}
          <Button type="submit" variant="contained" loading={busy}>
            {code === null ? 'Send code' : 'Sign in'}
          </Button>
          {code !== null && (
            <Button
              onClick={() => {
                setCode(null);
                setName(null);
                setProblem(undefined);
              }}
            >
              Change the number, or send again
            </Button>
          )}
          {demo && demoAdmin && (
            <Button
              variant="outlined"
              disabled={busy}
              onClick={() =>
                attempt(
                  sendCode(demoAdmin.phone).then(() =>
                    login({ phone: demoAdmin.phone, code: demo.smsCode }),
                  ),
                )
              }
            >
              Enter as the demo admin
            </Button>
          )}
        </Stack>
      </Card>
    </Stack>
  );
}
