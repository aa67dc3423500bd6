import {
  Alert,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
} from '@mui/material';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Form, required, SaveButton, TextInput, useNotify, useRefresh } from 'react-admin';

interface ActionProps<Values> {
  label: string;
  /** What will happen, for the admin to agree to. */
  explanation: string;
  /** The notice once it has. */
  done: string;
  look?: 'main' | 'danger';
  defaults?: Partial<Values>;
  run(values: Values): Promise<unknown>;
  children?: ReactNode;
}

/** A button that asks before it acts. A refusal shows in the dialog, with what was typed kept. */
export function Action<Values extends object>({
  label,
  explanation,
  done,
  look,
  defaults,
  run,
  children,
}: ActionProps<Values>): ReactElement {
  const [open, setOpen] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  const notify = useNotify();
  const refresh = useRefresh();
  const tone = look === 'danger' ? 'error' : 'primary';

  function close(): void {
    setOpen(false);
    setRefusal(undefined);
    refresh();
  }

  async function submit(values: object): Promise<void> {
    try {
      await run(values as Values);
      notify(done, { type: 'success' });
      close();
    } catch (error) {
      setRefusal((error as Error).message);
    }
  }

  return (
    <>
      <Button
        variant={look === 'main' ? 'contained' : 'outlined'}
        color={tone}
        onClick={() => setOpen(true)}
      >
        {label}
      </Button>
      <Dialog open={open} fullWidth maxWidth="sm">
        <Form record={{}} defaultValues={defaults as object} onSubmit={submit}>
          <DialogTitle>{label}</DialogTitle>
          <DialogContent>
            <DialogContentText gutterBottom>{explanation}</DialogContentText>
            {children}
            {refusal && <Alert severity="error">{refusal}</Alert>}
          </DialogContent>
          <DialogActions>
            <Button onClick={close}>Cancel</Button>
            <SaveButton label={label} color={tone} icon={<></>} alwaysEnable />
          </DialogActions>
        </Form>
      </Dialog>
    </>
  );
}

export function ReasonInput(): ReactElement {
  return <TextInput source="reason" multiline validate={required()} />;
}

/** An action whose only question is why. */
export function ReasonedAction(
  props: Omit<ActionProps<{ reason: string }>, 'children'>,
): ReactElement {
  return (
    <Action {...props}>
      <ReasonInput />
    </Action>
  );
}
