import { createFormHook, createFormHookContexts, useStore } from '@tanstack/react-form';
import type { ComponentProps, ReactElement } from 'react';
import { describeIssue } from '@/utils/failures';
import { Button } from './Button';
import { ToggleRow, type ToggleRowProps } from './Rows';
import { TextField, type TextFieldProps } from './TextField';

const { fieldContext, formContext, useFieldContext, useFormContext } = createFormHookContexts();

type Issue = Parameters<typeof describeIssue>[0];

/** `invalid` replaces the general wording of a broken rule; `error` shows a server's refusal. */
function BoundText({
  invalid,
  error,
  ...props
}: TextFieldProps & { invalid?: string }): ReactElement {
  const field = useFieldContext<string>();
  const issue = useStore(field.store, ({ meta }) => meta.errors[0] as Issue | undefined);
  return (
    <TextField
      value={field.state.value}
      onChangeText={field.handleChange}
      onBlur={field.handleBlur}
      error={issue ? (invalid ?? describeIssue(issue)) : error}
      {...props}
    />
  );
}

function BoundToggle(props: Omit<ToggleRowProps, 'value' | 'onChange'>): ReactElement {
  const field = useFieldContext<boolean>();
  return <ToggleRow value={field.state.value} onChange={field.handleChange} {...props} />;
}

function Submit(props: Omit<ComponentProps<typeof Button>, 'onPress' | 'busy'>): ReactElement {
  const form = useFormContext();
  const busy = useStore(form.store, (state) => state.isSubmitting);
  // A second tap can come before the render that disables the button.
  const submit = (): unknown => form.store.state.isSubmitting || form.handleSubmit();
  return <Button busy={busy} onPress={submit} {...props} />;
}

export const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { Text: BoundText, Toggle: BoundToggle },
  formComponents: { Submit },
});
