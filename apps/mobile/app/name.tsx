import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Screen, TabHeader, useAppForm } from '@/components/ui';
import { useAppDispatch } from '@/hooks/state/useStore';
import { useUpdateMeMutation } from '@/store/api/account';
import { signOut } from '@/store/session-flow';
import { nameForm, nameInput } from '@/utils/name-form';

export default function Name(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [updateMe] = useUpdateMeMutation();
  const form = useAppForm({
    defaultValues: { name: '' },
    validators: { onSubmit: nameForm },
    onSubmit: ({ value }) => updateMe(value),
  });
  return (
    <form.AppForm>
      <Screen
        header={<TabHeader title={t('auth.nameTitle')} subtitle={t('auth.nameQuestion')} />}
        footer={<form.Submit label={t('common.continue')} />}
      >
        <Card>
          <form.AppField name="name">
            {(input) => (
              <input.Text
                autoFocus
                {...nameInput()}
                onSubmitEditing={() => void form.handleSubmit()}
              />
            )}
          </form.AppField>
        </Card>
        <Button
          compact
          variant="plain"
          label={t('common.signOut')}
          onPress={() => dispatch(signOut())}
        />
      </Screen>
    </form.AppForm>
  );
}
