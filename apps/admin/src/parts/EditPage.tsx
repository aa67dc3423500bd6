import { Button, Dialog, DialogActions, DialogContent, DialogTitle } from '@mui/material';
import { type Conflict, type Edit as Changes, startEditing } from '@water/core';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import {
  Edit,
  type EditProps,
  type RaRecord,
  RecordContextProvider,
  useEditContext,
  useLogoutIfAccessDenied,
  useNotify,
  useRedirect,
  useRefresh,
} from 'react-admin';
import { describeDetails } from '../operator/audit-wording';
import type { Refused } from '../server/refusal';
import { PageForm } from './Forms';
import { Loaded, stayOnError } from './Loaded';
import { Facts } from './Panel';

interface Editing<Row, Typed, Fields> {
  /** The inputs that hold text, such as rupees and dates, beside the record's own fields. */
  toTyped(record: Row): Typed;
  fromTyped(values: Row & Typed): Fields;
  send(edit: Changes<Fields>, record: Row): Promise<object>;
  /** The page to go to once saved. */
  leaveTo?: string;
  children: ReactNode;
}

interface Question extends Conflict {
  answer(keep?: keyof Conflict): void;
}

function ConflictDialog({ theirs, mine, answer }: Question): ReactElement {
  const inWords = (values: Conflict['mine']): string => describeDetails(values) || 'Blank';
  return (
    <Dialog open fullWidth maxWidth="sm" onClose={() => answer()}>
      <DialogTitle>This changed while you were editing</DialogTitle>
      <DialogContent>
        <Facts rows={{ 'Saved now': inWords(theirs), Yours: inWords(mine) }} />
      </DialogContent>
      <DialogActions sx={{ flexWrap: 'wrap', gap: 1 }}>
        <Button onClick={() => answer()}>Keep editing</Button>
        <Button variant="outlined" onClick={() => answer('mine')}>
          Replace it with mine
        </Button>
        <Button variant="contained" onClick={() => answer('theirs')}>
          Keep that, save the rest
        </Button>
      </DialogActions>
    </Dialog>
  );
}

function OpenForm<Row extends RaRecord, Typed extends object, Fields extends object>({
  opened,
  onSaved,
  toTyped,
  fromTyped,
  send,
  children,
}: Editing<Row, Typed, Fields> & { opened: Row; onSaved(record: Row): void }): ReactElement {
  const signOutIfEnded = useLogoutIfAccessDenied();
  const [question, setQuestion] = useState<Question>();
  const [save] = useState(() =>
    startEditing<Fields>(opened, fromTyped({ ...opened, ...toTyped(opened) })),
  );

  /** Resolves with the form's errors, without which react-admin takes it as saved. */
  async function submit(values: object): Promise<object | undefined> {
    try {
      const saved = await save(fromTyped(values as Row & Typed), {
        send: (edit) =>
          send(edit, opened).then(
            (reply) => ({ saved: reply }),
            (error: Refused) => {
              if (error.body?.conflicts) return { conflicts: error.body.conflicts };
              throw error;
            },
          ),
        ask: (conflict) =>
          new Promise<keyof Conflict | undefined>((answer) =>
            setQuestion({ ...conflict, answer }),
          ).finally(() => setQuestion(undefined)),
      });
      if (saved) return void onSaved({ ...opened, ...saved });
      return { root: { serverError: 'Nothing was saved' } };
    } catch (error) {
      await signOutIfEnded(error);
      const { body, message } = error as Refused;
      return { ...body?.errors, root: { serverError: message } };
    }
  }

  return (
    <RecordContextProvider value={opened}>
      <PageForm defaultValues={toTyped(opened)} onSubmit={submit}>
        {children}
      </PageForm>
      {question && <ConflictDialog {...question} />}
    </RecordContextProvider>
  );
}

/** Holds the record from its first fresh read, since react-admin would wipe the form at each refetch. */
function HeldRecord<Row extends RaRecord, Typed extends object, Fields extends object>(
  editing: Editing<Row, Typed, Fields>,
): ReactElement {
  const { record, error, isFetching } = useEditContext<Row>();
  const [held, setHeld] = useState<{ opened: Row; saves: number }>();
  const [notify, refresh, redirect] = [useNotify(), useRefresh(), useRedirect()];
  if (!held && record && !isFetching) setHeld({ opened: record, saves: 0 });

  const leaveTo = held?.saves ? editing.leaveTo : undefined;
  // Only once the saved form has been replaced, or it would ask about unsaved changes.
  useEffect(() => {
    if (leaveTo) redirect(leaveTo);
  }, [leaveTo, redirect]);

  function onSaved(opened: Row): void {
    notify('Saved', { type: 'success' });
    setHeld({ opened, saves: (held?.saves ?? 0) + 1 });
    refresh();
  }
  return (
    <Loaded error={error ?? null}>
      {held && <OpenForm key={held.saves} {...editing} opened={held.opened} onSaved={onSaved} />}
    </Loaded>
  );
}

/** A record's form. It sends only what was changed, and asks about a field that another admin changed too. */
export function EditPage<Row extends RaRecord, Typed extends object, Fields extends object>({
  id,
  title,
  ...editing
}: Editing<Row, Typed, Fields> & Pick<EditProps, 'id' | 'title'>): ReactElement {
  return (
    <Edit
      id={id}
      title={title}
      queryOptions={stayOnError}
      render={({ record }) => <HeldRecord key={record?.id} {...editing} />}
    />
  );
}
