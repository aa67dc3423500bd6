import { Stack } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { SaveButton, SimpleForm, Toolbar } from 'react-admin';

/** A page's form, which asks before what was typed is left behind. */
export function PageForm(props: {
  saveLabel?: string;
  defaultValues?: object;
  onSubmit?(values: object): unknown;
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

/** Inputs side by side, or one under another on a phone. */
export function InputRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Stack direction={{ sm: 'row' }} sx={{ columnGap: 2, width: '100%' }}>
      {children}
    </Stack>
  );
}
