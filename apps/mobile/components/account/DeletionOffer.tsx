import { deletionDays, formatPhone, SMS_CODE_DIGITS } from '@water/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ResendButton } from '@/components/auth/ResendButton';
import {
  Button,
  Card,
  DigitEntry,
  Notice,
  Screen,
  StackHeader,
  SummaryCard,
  Text,
} from '@/components/ui';
import { type DeletionCode, useDeletionCode } from '@/hooks/useDeletionCode';
import { useOnline } from '@/hooks/useOnline';
import { useUser } from '@/hooks/useUser';
import { DeletionPreview } from './DeletionPreview';

function CodeStep({ sms, resendAt }: { sms: DeletionCode; resendAt: number }): ReactElement {
  const { t } = useTranslation();
  const { phone } = useUser();
  const [code, setCode] = useState('');
  const submit = async (): Promise<void> => {
    if (!(await sms.confirm(code))) setCode('');
  };
  return (
    <Screen
      header={<StackHeader title={t('auth.codeTitle')} />}
      footer={
        <Button
          variant="danger"
          label={t('account.deletion.confirm')}
          busy={sms.confirming}
          disabled={code.length < SMS_CODE_DIGITS}
          onPress={submit}
        />
      }
    >
      <Card gap="lg">
        <Text align="center">{t('auth.codeSentTo', { phone: formatPhone(phone) })}</Text>
        {/* Unlike sign-in, a full code sends nothing: the phone may fill it in by itself. */}
        <DigitEntry
          label={t('auth.codeLabel')}
          digits={SMS_CODE_DIGITS}
          value={code}
          invalid={sms.problem !== undefined}
          onChange={(digits) => {
            setCode(digits);
            sms.clearProblem();
          }}
        />
        {sms.problem ? <Notice tone="danger" message={sms.problem} /> : null}
        <ResendButton resendAt={resendAt} busy={sms.sending} onPress={sms.send} />
      </Card>
      <Notice message={t('account.deletion.canWithdraw')} />
    </Screen>
  );
}

/** Shows what deletion means for this user, then takes the SMS code that asks for it. */
export function DeletionOffer(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const sms = useDeletionCode();
  if (sms.resendAt) return <CodeStep sms={sms} resendAt={sms.resendAt} />;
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
            onPress={sms.send}
          />
        </>
      }
    >
      <SummaryCard
        icon="shield-checkmark"
        title={t('account.deletion.promise', deletionDays)}
        subtitle={t('account.deletion.canWithdraw')}
      >
        <Text variant="small" color="onBrandMuted">
          {t('account.deletion.terms', deletionDays)}
        </Text>
      </SummaryCard>
      <DeletionPreview />
    </Screen>
  );
}
