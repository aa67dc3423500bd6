import { field, parsePhone } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DemoAccounts } from '@/components/auth/DemoAccounts';
import { WelcomeHeader } from '@/components/auth/WelcomeHeader';
import { LanguageSwitch } from '@/components/LanguageSwitch';
import { Button, Card, Notice, Screen, Text, useAppForm } from '@/components/ui';
import { openPublicPage } from '@/services/account/public-pages';
import { useSmsSignIn } from '@/hooks/account/useSmsSignIn';
import { useAppSelector } from '@/hooks/state/useStore';

const COUNTRY_CODE = '+91';
const signInForm = z.object({ phone: field.phone });

export default function SignIn(): ReactElement {
  const { t } = useTranslation();
  const { endedBecause, codeSent } = useAppSelector((state) => state.session);
  const { sms, sendCode } = useSmsSignIn();
  const form = useAppForm({
    defaultValues: { phone: codeSent?.phone.slice(COUNTRY_CODE.length) ?? '' },
    validators: { onSubmit: signInForm },
    listeners: { onChange: () => sms.type('') },
    onSubmit: async ({ value }) => {
      if (await sendCode(parsePhone(value.phone) ?? value.phone)) router.push('/verify');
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
              prefix={COUNTRY_CODE}
              hint={t('auth.phoneHint')}
              invalid={t('auth.phoneInvalid')}
              error={sms.problem}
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
      <Button
        compact
        variant="plain"
        icon="document-text-outline"
        label={t('auth.acceptTerms')}
        onPress={() => openPublicPage('terms')}
      />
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
