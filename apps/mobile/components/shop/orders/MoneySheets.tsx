import { formatPaise, isAbandoned, utr as utrField } from '@water/core';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  ChoiceGroup,
  FailureNotice,
  IconButton,
  ListRow,
  Notice,
  Sheet,
  Text,
  useAppForm,
} from '@/components/ui';
import { useConfirmPaymentMutation, useMarkRefundSentMutation } from '@/store/api/shop-orders';
import { orBlank } from '@/utils/typed-fields';
import type { OrderSheetProps } from './sheet-props';
import { WhoseOrder } from './WhoseOrder';
import { useAccept } from './AnswerButtons';

const schema = z.object({ utr: orBlank(utrField) });

interface UtrFormProps {
  known?: string | null;
  label: string;
  disabled?: boolean;
  send: (utr: string | null) => Promise<{ error?: unknown }>;
  onDone: () => void;
  /** A second, leading button, which sends and then goes on to this. */
  onward?: { label: string; go: () => unknown };
}

function UtrForm({ known, label, disabled, send, onDone, onward }: UtrFormProps): ReactElement {
  const { t } = useTranslation();
  const [error, setError] = useState<unknown>();
  const form = useAppForm({
    defaultValues: { utr: known ?? '' },
    validators: { onSubmit: schema },
    onSubmitMeta: { goesOn: false },
    async onSubmit({ value, meta }): Promise<void> {
      const outcome = await send(schema.parse(value).utr);
      if (outcome.error) return setError(outcome.error);
      onDone();
      if (meta.goesOn) onward?.go();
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
      {onward && (
        <Button
          label={onward.label}
          onPress={() => form.state.isSubmitting || form.handleSubmit({ goesOn: true })}
        />
      )}
      <form.Submit label={label} disabled={disabled} variant={onward ? 'outline' : 'main'} />
    </form.AppForm>
  );
}

export function CreditSheet({ order, onClose, onDone }: OrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const [confirm, { isUninitialized }] = useConfirmPaymentMutation();
  const { accept } = useAccept(order);
  const overtaken = order.paymentStatus === 'paid' && isUninitialized;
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
      {overtaken && <Notice tone="success" message={t('shop.credit.already')} />}
      {isAbandoned(order) && <Notice tone="warning" message={t('shop.credit.late')} />}
      <UtrForm
        known={order.upiRef}
        label={t('shop.credit.confirm')}
        send={(utr) => confirm({ id: order.id, utr })}
        onward={
          order.status === 'placed'
            ? { label: t('round.receivedAndAccept'), go: accept }
            : undefined
        }
        onDone={onDone}
      />
    </Sheet>
  );
}

function RefundForm({ order, onDone }: Omit<OrderSheetProps, 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const [markSent] = useMarkRefundSentMutation();
  const [copied, setCopied] = useState<string>();
  const [chosen, choose] = useState<string>();
  const upiId = order.refund?.upiId ?? '';
  // The money may already have gone to an id that this sheet showed earlier.
  const [shown, setShown] = useState([upiId]);
  if (!shown.includes(upiId)) setShown([...shown, upiId]);
  const paidTo = shown.length > 1 ? chosen : upiId;
  return (
    <>
      <Text color="muted">{t('shop.refund.message')}</Text>
      <ListRow
        icon="phone-portrait"
        title={upiId}
        subtitle={copied === upiId ? t('shop.refund.copied') : undefined}
        trailing={
          <IconButton
            icon={copied === upiId ? 'checkmark' : 'copy-outline'}
            label={t('shop.refund.copy')}
            onPress={async () => (await setStringAsync(upiId)) && setCopied(upiId)}
          />
        }
      />
      {shown.length > 1 && (
        <>
          <Notice tone="warning" message={t('shop.refund.idChanged')} />
          <ChoiceGroup
            label={t('shop.refund.idChanged')}
            options={shown.map((value) => ({ value, label: value }))}
            value={chosen}
            onChange={choose}
          />
        </>
      )}
      <UtrForm
        label={t('shop.refund.confirm')}
        disabled={!paidTo}
        send={(utr) => markSent({ id: order.id, utr, upiId: paidTo })}
        onDone={onDone}
      />
    </>
  );
}

export function RefundSheet({ order, onClose, onDone }: OrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const { status = 'due', amountPaise = 0 } = order.refund ?? {};
  const amount = formatPaise(amountPaise);
  return (
    <Sheet open title={t('shop.refund.title', { amount })} onClose={onClose}>
      <WhoseOrder order={order} />
      {status === 'due' ? (
        <RefundForm order={order} onDone={onDone} />
      ) : (
        <Notice
          tone="warning"
          title={t(`shop.refund.status.${status}`, { amount })}
          message={t('shop.refund.doNotSend')}
        />
      )}
    </Sheet>
  );
}
