import { SMS_CODE_DIGITS } from '@water/core';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SmsCodeCard } from '@/components/auth/SmsCodeCard';
import { UnusedAccount } from '@/components/auth/UnusedAccount';
import { Button, Screen, StackHeader } from '@/components/ui';
import { useGoBack } from '@/hooks/screen/useGoBack';
import { useSmsSignIn } from '@/hooks/account/useSmsSignIn';
import { useAppSelector } from '@/hooks/state/useStore';

export default function Verify(): ReactElement | null {
  const { t } = useTranslation();
  const { codeSent, user } = useAppSelector((state) => state.session);
  const { sms, sendCode, verify, verifying, asksName } = useSmsSignIn();
  const goBack = useGoBack('/sign-in');
  if (!codeSent) return user ? null : <Redirect href="/sign-in" />;
  const { phone } = codeSent;

  const submit = async (digits: string): Promise<void> => {
    if (!verifying) await verify(phone, digits);
  };

  if (asksName)
    return (
      <UnusedAccount
        problem={sms.problem}
        busy={verifying}
        onClaim={(claim) => verify(phone, sms.digits, claim)}
      />
    );

  return (
    <Screen
      header={<StackHeader title={t('auth.codeTitle')} backTo="/sign-in" />}
      footer={
        <Button
          label={t('auth.verify')}
          busy={verifying}
          disabled={sms.digits.length < SMS_CODE_DIGITS}
          onPress={() => submit(sms.digits)}
        />
      }
    >
      <SmsCodeCard {...codeSent} sms={sms} onResend={() => sendCode(phone)} onFilled={submit} />
      <Button compact variant="plain" label={t('auth.changeNumber')} onPress={goBack} />
    </Screen>
  );
}
