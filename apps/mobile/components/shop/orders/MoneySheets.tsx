import { formatPaise, isOpenStatus, utr as utrField } from '@water/core';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  FailureNotice,
  IconButton,
  ListRow,
  Notice,
  Sheet,
  Text,
  useAppForm,
} from '@/components/ui';
import { useConfirmPaymentMutation, useMarkRefundSentMutation } from '@/store/api/shop-orders';
import { customerOf } from '@/utils/shop-orders';
import { orBlank } from '@/utils/typed-fields';
import type { OrderSheetProps } from './sheet-props';

const schema = z.object({ utr: orBlank(utrField) });

interface UtrFormProps {
  known?: string | null;
  label: string;
  send: (utr: string | null) => Promise<{ error?: unknown }>;
  onDone: () => void;
}

function UtrForm({ known, label, send, onDone }: UtrFormProps): ReactElement {
  const { t } = useTranslation();
  const [error, setError] = useState<unknown>();
  const form = useAppForm({
    defaultValues: { utr: known ?? '' },
    validators: { onSubmit: schema },
    async onSubmit({ value }): Promise<void> {
      const outcome = await send(schema.parse(value).utr);
      if (outcome.error) setError(outcome.error);
      else onDone();
    },
  });
  return (
    <form.AppForm>
      <form.AppField name="utr">
        {(input) => (
          <input.Text
            label={t('shop.utr.label')}
            hint={t('shop.utr.hint')}
            invalid={t('shop.utr.invalid')}
            inputMode="numeric"
          />
        )}
      </form.AppField>
      <FailureNotice error={error} />
      <form.Submit label={label} />
    </form.AppForm>
  );
}

/** Several orders may be for the same amount. */
function WhoseOrder({ order }: Pick<OrderSheetProps, 'order'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="strong">
      {t('orders.number', { number: order.number })} · {customerOf(order)}
    </Text>
  );
}

export function CreditSheet({ order, onClose, onDone }: OrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const [confirm] = useConfirmPaymentMutation();
  return (
    <Sheet
      open
      title={t('shop.credit.title', { amount: formatPaise(order.totalPaise) })}
      onClose={onClose}
    >
      <WhoseOrder order={order} />
      <Text color="muted">
        {t('shop.credit.message', { upiId: order.payeeUpiId ?? order.supplierName })}
      </Text>
      {!isOpenStatus(order.status) && <Notice tone="warning" message={t('shop.credit.late')} />}
      <UtrForm
        known={order.upiRef}
        label={t('shop.credit.confirm')}
        send={(utr) => confirm({ id: order.id, utr })}
        onDone={onDone}
      />
    </Sheet>
  );
}

export function RefundSheet({ order, onClose, onDone }: OrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const [markSent] = useMarkRefundSentMutation();
  const [copied, setCopied] = useState(false);
  const upiId = order.refund?.upiId ?? '';
  const amount = formatPaise(order.refund?.amountPaise ?? order.totalPaise);
  return (
    <Sheet open title={t('shop.refund.title', { amount })} onClose={onClose}>
      <WhoseOrder order={order} />
      <Text color="muted">{t('shop.refund.message')}</Text>
      <ListRow
        icon="phone-portrait"
        title={upiId}
        subtitle={copied ? t('shop.refund.copied') : undefined}
        trailing={
          <IconButton
            icon={copied ? 'checkmark' : 'copy-outline'}
            label={t('shop.refund.copy')}
            onPress={async () => setCopied(await setStringAsync(upiId))}
          />
        }
      />
      <UtrForm
        label={t('shop.refund.confirm')}
        send={(utr) => markSent({ id: order.id, utr })}
        onDone={onDone}
      />
    </Sheet>
  );
}
