import { DAY, deletionDays, MINUTE, SMS_CODE_DIGITS } from '@water/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SmsCodeCard, type SmsCodeCardProps } from '@/components/auth/SmsCodeCard';
import { Button, Notice, Screen, StackHeader, SummaryCard, Text } from '@/components/ui';
import { useOnline } from '@/hooks/live/useOnline';
import { useSmsCode } from '@/hooks/account/useSmsCode';
import { useUser } from '@/hooks/account/useUser';
import { useNow } from '@/hooks/state/useNow';
import { usePreviewDeletionQuery, useRequestDeletionMutation } from '@/store/api/deletion';
import { formatDate } from '@/utils/dates';
import { DeletionPreview } from './DeletionPreview';

function CodeStep({ onBack, ...card }: SmsCodeCardProps & { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const { digits, settle } = card.sms;
  const [requestDeletion, { isLoading, isSuccess }] = useRequestDeletionMutation();
  return (
    <Screen
      header={<StackHeader title={t('auth.codeTitle')} onBack={onBack} />}
      footer={
        <Button
          variant="danger"
          label={t('account.deletion.confirm')}
          busy={isLoading || isSuccess}
          disabled={digits.length < SMS_CODE_DIGITS}
          onPress={async () => settle((await requestDeletion({ code: digits })).error)}
        />
      }
    >
      {/* Unlike sign-in, a full code sends nothing: the phone may fill it in by itself. */}
      <SmsCodeCard {...card} />
      <Notice message={t('account.deletion.canWithdraw')} />
    </Screen>
  );
}

/** The one date that applies to this user, and whatever of theirs would move it. */
function ErasureDate(): ReactElement {
  const { t } = useTranslation();
  const now = useNow(MINUTE);
  const open = usePreviewDeletionQuery().data?.open;
  const dayOf = (days: number): string =>
    formatDate(new Date(now + days * DAY).toISOString()).replace(/ /g, '\u00a0');
  const delay = open?.length
    ? t('account.deletion.delayed', { date: dayOf(deletionDays.deadline) })
    : t('account.deletion.undelayed');
  return (
    <SummaryCard
      icon="shield-checkmark"
      title={t('account.deletion.promise', { date: dayOf(deletionDays.due) })}
      subtitle={open && delay}
    >
      <Text variant="small" color="onBrandMuted">
        {t('account.deletion.terms')}
      </Text>
    </SummaryCard>
  );
}

/** Shows what deletion means for this user, then takes the SMS code that asks for it. */
export function DeletionOffer(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { phone } = useUser();
  const sms = useSmsCode('deletion');
  const [resendAt, setResendAt] = useState<number>();
  const sendCode = async (): Promise<boolean> => {
    const next = await sms.request(phone);
    if (next) setResendAt(next);
    return next !== undefined;
  };
  const backToPreview = (): void => {
    sms.type('');
    setResendAt(undefined);
  };
  if (resendAt)
    return (
      <CodeStep
        sms={sms}
        phone={phone}
        resendAt={resendAt}
        onResend={sendCode}
        onBack={backToPreview}
      />
    );
  return (
    <Screen
      header={<StackHeader title={t('account.deletion.title')} />}
      footer={
        <>
          {sms.problem ? <Notice tone="danger" message={sms.problem} /> : null}
          <Button
            variant="dangerOutline"
            label={t('account.deletion.sendCode')}
            busy={sms.sending}
            disabled={!online}
            onPress={sendCode}
          />
        </>
      }
    >
      <ErasureDate />
      <DeletionPreview />
    </Screen>
  );
}
