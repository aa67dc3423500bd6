import { useStore } from '@tanstack/react-form';
import { joinRequestInput, type JoinRequest } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Card, Notice, Screen, SummaryCard, Text, useAppForm } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/screen/useLeaveGuard';
import { confirm } from '@/services/feedback/dialogs';
import { useAskToJoinMutation, useWithdrawJoinRequestMutation } from '@/store/api/join-request';
import { formatDate } from '@/utils/dates';
import { describeReason } from '@/utils/reasons';
import { OpenInvitations } from './OpenInvitations';

const schema = z
  .object({ businessName: z.string(), addressLine: z.string(), note: z.string() })
  .transform((typed): z.input<typeof joinRequestInput> => typed)
  .pipe(joinRequestInput);

interface Props {
  header: ReactElement;
  request: JoinRequest | null;
}

export function JoinRequestForm({ header, request }: Props): ReactElement {
  const { t } = useTranslation();
  const [ask] = useAskToJoinMutation();
  const [withdraw] = useWithdrawJoinRequestMutation();
  const isWaiting = request !== null && !request.declinedAt;
  const saved = {
    businessName: request?.businessName ?? '',
    addressLine: request?.addressLine ?? '',
    note: request?.note ?? '',
  };
  const form = useAppForm({
    defaultValues: saved,
    validators: { onSubmit: schema },
    onSubmit: ({ value }) => ask(value),
  });
  const edited = useStore(form.store, ({ values }) =>
    Object.entries(values).some(([name, text]) => text.trim() !== Reflect.get(saved, name)),
  );
  useLeaveGuard(edited);
  const takeBack = async (): Promise<void> => {
    const question = { title: t('trust.sell.withdrawAsk'), confirmLabel: t('trust.sell.withdraw') };
    if (await confirm({ ...question, destructive: true })) await withdraw();
  };
  const label = isWaiting ? t('common.save') : t(request ? 'trust.sell.again' : 'trust.sell.send');
  return (
    <form.AppForm>
      <Screen header={header} footer={(edited || !isWaiting) && <form.Submit label={label} />}>
        <OpenInvitations />
        {isWaiting ? (
          <Notice
            tone="success"
            title={t('trust.sell.waiting')}
            message={t('trust.sell.next', { date: formatDate(request.askedAt) })}
          />
        ) : request?.declineReason ? (
          <Notice
            tone="warning"
            title={t('trust.sell.declined')}
            message={describeReason(request.declineReason)}
          />
        ) : (
          <SummaryCard icon="storefront" title={t('trust.sell.pitch')}>
            <Text color="onBrand">{t('trust.sell.how')}</Text>
          </SummaryCard>
        )}
        <Card>
          <form.AppField name="businessName">
            {(input) => <input.Text label={t('trust.sell.name')} autoCapitalize="words" />}
          </form.AppField>
          <form.AppField name="addressLine">
            {(input) => <input.Text multiline label={t('trust.sell.address')} />}
          </form.AppField>
          <form.AppField name="note">
            {(input) => (
              <input.Text multiline label={t('trust.sell.note')} hint={t('trust.sell.noteHint')} />
            )}
          </form.AppField>
        </Card>
        {isWaiting && (
          <Button compact variant="plain" label={t('trust.sell.withdraw')} onPress={takeBack} />
        )}
      </Screen>
    </form.AppForm>
  );
}
