import { field, parsePhone } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DemoAccounts } from '@/components/auth/DemoAccounts';
import { WelcomeHeader } from '@/components/auth/WelcomeHeader';
import { LanguageSwitch } from '@/components/LanguageSwitch';
import { Button, Card, Notice, Screen, Text, useAppForm } from '@/components/ui';
import { openPublicPage } from '@/services/public-pages';
import { useSmsSignIn } from '@/hooks/useSmsSignIn';
import { useAppSelector } from '@/hooks/useStore';

const signInForm = z.object({ phone: field.phone });

export default function SignIn(): ReactElement {
  const { t } = useTranslation();
  const { endedBecause, codeSent } = useAppSelector((state) => state.session);
  const { sendCode, problem, clearProblem } = useSmsSignIn();
  const form = useAppForm({
    defaultValues: { phone: '' },
    validators: { onSubmit: signInForm },
    listeners: { onChange: clearProblem },
    onSubmit: async ({ value }) => {
      const phone = parsePhone(value.phone) ?? value.phone;
      const alreadySent = codeSent?.phone === phone && codeSent.resendAt > Date.now();
      if (alreadySent || (await sendCode(phone))) router.push('/verify');
    },
  });

  return (
    <Screen header={<WelcomeHeader />}>
      {endedBecause === 'forced' && <Notice message={t('refusals.codes.unauthenticated')} />}
      {endedBecause === 'erased' && <Notice message={t('refusals.codes.account_erased')} />}
      <LanguageSwitch />
      <Card>
        <Text variant="heading">{t('auth.signInTitle')}</Text>
        <form.AppField name="phone">
          {(input) => (
            <input.Text
              label={t('auth.phone')}
              prefix="+91"
              hint={t('auth.phoneHint')}
              invalid={t('auth.phoneInvalid')}
              error={problem}
              inputMode="tel"
              autoComplete="tel"
              onSubmitEditing={() => void form.handleSubmit()}
            />
          )}
        </form.AppField>
        <form.AppForm>
          <form.Submit label={t('auth.sendCode')} />
        </form.AppForm>
      </Card>
      <DemoAccounts />
      <Button
        compact
        variant="plain"
        icon="shield-checkmark-outline"
        label={t('auth.privacy')}
        onPress={() => openPublicPage('privacy')}
      />
    </Screen>
  );
}
