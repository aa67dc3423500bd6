import {
  Alert,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
} from '@mui/material';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import {
  Form,
  type HttpError,
  required,
  SaveButton,
  TextInput,
  useLogoutIfAccessDenied,
  useNotify,
  useRefresh,
} from 'react-admin';

const EARLIER_TRY = 'Your earlier try may have done it: cancel to see.';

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

/** Escape cancels too, unless that would lose something typed. */
function Cancel({ onCancel }: { onCancel(): void }): ReactElement {
  const { isDirty } = useFormState();
  useEffect(() => {
    const onKey = ({ key }: KeyboardEvent): void => {
      if (key === 'Escape' && !isDirty) onCancel();
    };
    addEventListener('keydown', onKey, { capture: true });
    return () => removeEventListener('keydown', onKey, { capture: true });
  }, [isDirty, onCancel]);
  return <Button onClick={onCancel}>Cancel</Button>;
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
  // Held from the click on, so a refresh behind the dialog cannot change what is agreed to.
  const [asked, setAsked] = useState<{ run: typeof run }>();
  const [refusal, setRefusal] = useState<string>();
  const sending = useRef(false);
  const unanswered = useRef(false);
  const notify = useNotify();
  const refresh = useRefresh();
  const signOutIfEnded = useLogoutIfAccessDenied();
  const tone = look === 'danger' ? 'error' : 'primary';

  function close(): void {
    setAsked(undefined);
    setRefusal(undefined);
    unanswered.current = false;
    refresh();
  }

  async function submit(values: object): Promise<void> {
    if (sending.current) return;
    sending.current = true;
    try {
      await asked?.run(values as Values);
      notify(done, { type: 'success' });
      close();
    } catch (error) {
      const { message, status } = error as HttpError;
      const mayBeOwnDoing = unanswered.current && (status === 404 || status === 409);
      setRefusal(mayBeOwnDoing ? `${message}. ${EARLIER_TRY}` : message);
      unanswered.current ||= status === 0 || status >= 500;
      await signOutIfEnded(error);
    } finally {
      sending.current = false;
    }
  }

  return (
    <>
      <Button
        variant={look === 'main' ? 'contained' : 'outlined'}
        color={tone}
        onClick={() => setAsked({ run })}
      >
        {label}
      </Button>
      <Dialog open={Boolean(asked)} fullWidth maxWidth="sm">
        <Form record={{}} defaultValues={defaults as object} onSubmit={submit}>
          <DialogTitle>{label}</DialogTitle>
          <DialogContent>
            <DialogContentText gutterBottom>{explanation}</DialogContentText>
            {children}
            {refusal && <Alert severity="error">{refusal}</Alert>}
          </DialogContent>
          <DialogActions>
            <Cancel onCancel={close} />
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
