import { useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Screen, StackHeader, useAppForm } from '@/components/ui';
import { useGoBack } from '@/hooks/screen/useGoBack';
import { useLeaveGuard } from '@/hooks/screen/useLeaveGuard';
import { useUser } from '@/hooks/account/useUser';
import { useUpdateMeMutation } from '@/store/api/account';
import { nameForm, nameInput } from '@/utils/name-form';

export default function EditName(): ReactElement {
  const { t } = useTranslation();
  const { name } = useUser();
  const goBack = useGoBack();
  const [rename] = useUpdateMeMutation();
  const form = useAppForm({
    defaultValues: { name },
    validators: { onSubmit: nameForm },
    async onSubmit({ value }): Promise<void> {
      if ((await rename(value)).error) return;
      allowLeaving();
      goBack();
    },
  });
  const allowLeaving = useLeaveGuard(useStore(form.store, ({ values }) => values.name !== name));
  return (
    <form.AppForm>
      <Screen
        header={<StackHeader title={t('account.editName')} />}
        footer={<form.Submit label={t('common.save')} />}
      >
        <Card>
          <form.AppField name="name">
            {(input) => (
              <input.Text {...nameInput()} onSubmitEditing={() => void form.handleSubmit()} />
            )}
          </form.AppField>
        </Card>
      </Screen>
    </form.AppForm>
  );
}
