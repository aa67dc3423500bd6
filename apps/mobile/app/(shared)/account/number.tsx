import { field, formatPhone, parsePhone } from '@water/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { NewNumberCode } from '@/components/account/NewNumberCode';
import { Card, Notice, Screen, StackHeader, Text, useAppForm } from '@/components/ui';
import { useSmsCode } from '@/hooks/account/useSmsCode';
import { useUser } from '@/hooks/account/useUser';
import type { CodeSent } from '@/store/slices/session';

export default function ChangeNumber(): ReactElement {
  const { t } = useTranslation();
  const current = useUser().phone;
  const sms = useSmsCode('change_phone');
  const [sent, setSent] = useState<CodeSent>();
  const sendCode = async (phone: string): Promise<boolean> => {
    const resendAt = await sms.request(phone);
    if (resendAt) setSent({ phone, resendAt });
    return resendAt !== undefined;
  };
  const form = useAppForm({
    defaultValues: { phone: '' },
    validators: { onSubmit: z.object({ phone: field.phone.refine((phone) => phone !== current) }) },
    listeners: { onChange: () => sms.type('') },
    onSubmit: ({ value }) => sendCode(parsePhone(value.phone) ?? value.phone),
  });
  const backToNumber = (): void => {
    sms.type('');
    setSent(undefined);
  };
  if (sent)
    return (
      <NewNumberCode
        {...sent}
        sms={sms}
        onResend={() => sendCode(sent.phone)}
        onBack={backToNumber}
      />
    );
  return (
    <form.AppForm>
      <Screen
        header={<StackHeader title={t('account.number.title')} />}
        footer={<form.Submit label={t('auth.sendCode')} />}
      >
        <Card>
          <Text>{t('account.number.current', { phone: formatPhone(current) })}</Text>
          <form.AppField name="phone">
            {(input) => (
              <input.Text
                label={t('account.number.label')}
                prefix="+91"
                hint={t('auth.phoneHint')}
                invalid={t('account.number.invalid')}
                error={sms.problem}
                inputMode="tel"
                autoComplete="tel"
                onSubmitEditing={() => void form.handleSubmit()}
              />
            )}
          </form.AppField>
        </Card>
        <Notice message={t('account.number.effects')} />
      </Screen>
    </form.AppForm>
  );
}
