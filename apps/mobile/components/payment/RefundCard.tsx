import { api } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Text, useAppForm } from '@/components/ui';
import { useOnline } from '@/hooks/live/useOnline';
import { confirm } from '@/services/feedback/dialogs';
import { useMarkRefundReceivedMutation, useSetRefundUpiIdMutation } from '@/store/api/my-orders';
import { describeReason } from '@/utils/reasons';
import { RefundPill, type Refund } from './RefundPill';

interface Props {
  id: string;
  refund: Refund;
}

function RefundIdForm({ id, refund }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [save] = useSetRefundUpiIdMutation();
  const form = useAppForm({
    defaultValues: { upiId: refund.upiId ?? '' },
    validators: { onSubmit: api.setRefundUpiId.body },
    onSubmit: ({ value }) => save({ id, ...value }),
  });
  return (
    <form.AppForm>
      <form.AppField name="upiId">
        {(field) => (
          <field.Text
            label={t('checkout.refund.upiId')}
            hint={refund.upiId ? t('checkout.refund.goesTo', { upiId: refund.upiId }) : undefined}
            invalid={t('checkout.refund.upiIdInvalid')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </form.AppField>
      <form.Submit
        variant={refund.upiId ? 'soft' : 'solid'}
        label={t('common.save')}
        disabled={!online}
      />
    </form.AppForm>
  );
}

type Message = `${Refund['status']}.message` | 'sentOtherwise' | 'paidTwice';

function messageOf({ status, upiId, cause }: Refund): `checkout.refund.${Message}` {
  if (status === 'sent' && !upiId) return 'checkout.refund.sentOtherwise';
  if (status === 'review' && cause === 'paid_twice') return 'checkout.refund.paidTwice';
  return `checkout.refund.${status}.message`;
}

export function RefundCard({ id, refund }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [markReceived, { isLoading }] = useMarkRefundReceivedMutation();
  const { status, upiId, utr, reason } = refund;
  const received = async (): Promise<void> => {
    const sure = await confirm({
      title: t('checkout.refund.sureTitle'),
      message: t('checkout.refund.sureMessage'),
      confirmLabel: t('checkout.refund.sure'),
    });
    if (sure) await markReceived({ id });
  };
  return (
    <Card testID="refund">
      <RefundPill refund={refund} />
      <Text variant="small">{t(messageOf(refund), { upiId })}</Text>
      {reason ? (
        <Text variant="small">
          {t('checkout.refund.reason', { reason: describeReason(reason) })}
        </Text>
      ) : null}
      {utr ? (
        <Text variant="label" selectable>
          {t('checkout.refund.utr', { utr })}
        </Text>
      ) : null}
      {(status === 'due' || status === 'review') && <RefundIdForm id={id} refund={refund} />}
      {status === 'sent' && (
        <Button
          variant="solid"
          label={t('checkout.refund.arrived')}
          busy={isLoading}
          disabled={!online}
          onPress={received}
        />
      )}
    </Card>
  );
}
