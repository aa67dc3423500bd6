import { formatPhone, SMS_CODE_DIGITS } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SmsCodeCard, type SmsCodeCardProps } from '@/components/auth/SmsCodeCard';
import { Button, Screen, StackHeader } from '@/components/ui';
import { useGoBack } from '@/hooks/screen/useGoBack';
import { confirm } from '@/services/feedback/dialogs';
import { toast } from '@/services/feedback/toast';
import { useChangePhoneMutation } from '@/store/api/account';
import { asFailure } from '@/utils/failures';

/** The second step of changing my number. */
export function NewNumberCode({
  onBack,
  ...card
}: SmsCodeCardProps & { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { phone, sms } = card;
  const [changePhone, { isLoading, isSuccess }] = useChangePhoneMutation();
  const move = async (startFresh?: true): Promise<void> => {
    const { data, error } = await changePhone({ phone, code: sms.digits, startFresh });
    if (asFailure(error).code === 'confirm_name') {
      const sure = await confirm({
        title: t('account.number.unusedTitle'),
        message: t('auth.unused.freshMessage'),
        confirmLabel: t('account.number.confirm'),
        destructive: true,
      });
      return sure ? move(true) : undefined;
    }
    sms.settle(error);
    if (!data) return;
    toast.success(t('account.number.changed', { phone: formatPhone(phone) }));
    goBack();
  };
  return (
    <Screen
      header={<StackHeader title={t('auth.codeTitle')} onBack={onBack} />}
      footer={
        <Button
          label={t('account.number.confirm')}
          busy={isLoading || isSuccess}
          disabled={sms.digits.length < SMS_CODE_DIGITS}
          onPress={() => move()}
        />
      }
    >
      <SmsCodeCard {...card} />
    </Screen>
  );
}
