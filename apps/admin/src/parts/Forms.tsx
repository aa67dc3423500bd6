import { Stack } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { Edit, type EditProps, type RaRecord, SaveButton, SimpleForm, Toolbar } from 'react-admin';
import { Loaded, stayOnError } from './Loaded';

/** A page's form, which asks before what was typed is left behind. */
export function PageForm(props: {
  saveLabel?: string;
  defaultValues?: object;
  children: ReactNode;
}): ReactElement {
  const { saveLabel, ...form } = props;
  const toolbar = (
    <Toolbar>
      <SaveButton label={saveLabel} icon={<></>} />
    </Toolbar>
  );
  return <SimpleForm warnWhenUnsavedChanges toolbar={toolbar} sx={{ gap: 1 }} {...form} />;
}

export function EditPage<Row extends RaRecord>({
  form,
  ...edit
}: EditProps<Row> & { form(record: Row): ReactNode }): ReactElement {
  return (
    <Edit<Row>
      mutationMode="pessimistic"
      queryOptions={stayOnError}
      render={({ record, error }) => <Loaded error={error}>{record && form(record)}</Loaded>}
      {...edit}
    />
  );
}

/** Inputs side by side, or one under another on a phone. */
export function InputRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Stack direction={{ sm: 'row' }} sx={{ columnGap: 2, width: '100%' }}>
      {children}
    </Stack>
  );
}
