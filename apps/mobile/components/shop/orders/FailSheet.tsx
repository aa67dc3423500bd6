import { field } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  ChoiceGroup,
  Column,
  FailureNotice,
  Notice,
  Sheet,
  Text,
  useAppForm,
} from '@/components/ui';
import { useFailOrderMutation } from '@/store/api/shop-orders';
import type { OrderSheetProps } from './sheet-props';

const COMMON_REASONS = ['absent', 'code', 'vehicle'] as const;

export function FailSheet({ order, onClose, onDone }: OrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const [fail, { error }] = useFailOrderMutation();
  const started = order.startedAt !== null;
  const reasons = COMMON_REASONS.map((name) => t(`shop.fail.reasons.${name}`));
  const form = useAppForm({
    defaultValues: { reason: '', goods: '' },
    validators: {
      onSubmit: z.object({ reason: field.reason, goods: z.string().min(started ? 1 : 0) }),
    },
    async onSubmit({ value: { reason, goods } }): Promise<void> {
      const goodsReturned = goods ? goods === 'back' : undefined;
      if ((await fail({ id: order.id, reason, goodsReturned })).data) onDone();
    },
  });
  return (
    <Sheet open title={t('shop.fail.title', { number: order.number })} onClose={onClose}>
      <Text color="muted">{t('shop.fail.message')}</Text>
      <form.AppField name="reason">
        {(input) => (
          <>
            <ChoiceGroup
              variant="chips"
              label={t('common.commonReasons')}
              options={reasons.map((label) => ({ value: label, label }))}
              value={input.state.value}
              onChange={input.handleChange}
            />
            <input.Text label={t('common.reason')} />
          </>
        )}
      </form.AppField>
      {started && (
        <form.AppField name="goods">
          {(input) => (
            <Column gap="xs">
              <Text variant="label">{t('shop.fail.goods')}</Text>
              <ChoiceGroup<string>
                label={t('shop.fail.goods')}
                options={[
                  {
                    value: 'back',
                    label: t('shop.fail.back'),
                    description: t('shop.fail.backHint'),
                  },
                  {
                    value: 'gone',
                    label: t('shop.fail.gone'),
                    description: t('shop.fail.goneHint'),
                  },
                ]}
                value={input.state.value}
                onChange={input.handleChange}
              />
              {!input.state.meta.isValid && (
                <Notice tone="danger" message={t('shop.fail.goodsNeeded')} />
              )}
            </Column>
          )}
        </form.AppField>
      )}
      <FailureNotice error={error} />
      <form.AppForm>
        <form.Submit variant="danger" label={t('shop.fail.confirm')} />
      </form.AppForm>
    </Sheet>
  );
}
