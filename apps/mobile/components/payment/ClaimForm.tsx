import { formatPaise, utr, type Order } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TimeLeft } from '@/components/my-order/TimeLeft';
import { Button, Card, Notice, Screen, SummaryCard, useAppForm } from '@/components/ui';
import { useGoBack } from '@/hooks/screen/useGoBack';
import { useOnline } from '@/hooks/live/useOnline';
import { usePayable } from '@/hooks/my-orders/usePayable';
import { useClaimPaymentMutation } from '@/store/api/my-orders';
import { asFailure, describeFailure } from '@/utils/failures';
import { orBlank } from '@/utils/typed-fields';

const claimSchema = z.object({ utr: orBlank(utr) });

interface Props {
  header: ReactElement;
  order: Order;
  onNotPaid: () => void;
}

export function ClaimForm({ header, order, onNotPaid }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const goBack = useGoBack(`/order/${order.id}`);
  const [claim, { error }] = useClaimPaymentMutation();
  const payable = usePayable(order);
  const form = useAppForm({
    defaultValues: { utr: order.upiRef ?? '' },
    validators: { onSubmit: claimSchema },
    async onSubmit({ value }) {
      if ((await claim({ id: order.id, ...claimSchema.parse(value) })).data) goBack();
    },
  });

  const footer = (
    <form.AppForm>
      <form.Submit label={t('checkout.claim.send')} disabled={!online} />
      {payable && (
        <Button compact variant="plain" label={t('checkout.claim.notYet')} onPress={onNotPaid} />
      )}
    </form.AppForm>
  );
  return (
    <Screen header={header} footer={footer}>
      <SummaryCard
        icon="help-circle"
        title={t('checkout.claim.title', { total: formatPaise(order.totalPaise) })}
        subtitle={t('checkout.claim.explain', { supplier: order.supplierName })}
      >
        {payable && order.deadlineAt ? (
          <TimeLeft order={order} deadlineAt={order.deadlineAt} />
        ) : null}
      </SummaryCard>
      {!payable && (
        <Notice
          tone="warning"
          message={t(order.closedAt ? 'checkout.claim.late' : 'checkout.claim.timeUp')}
        />
      )}
      <Card>
        <form.AppField name="utr">
          {(field) => (
            <field.Text
              label={t('checkout.claim.utr')}
              hint={t('checkout.claim.utrHint')}
              invalid={t('checkout.claim.utrInvalid')}
              error={asFailure(error).code === 'utr_used' ? describeFailure(error) : undefined}
              inputMode="numeric"
            />
          )}
        </form.AppField>
      </Card>
    </Screen>
  );
}
