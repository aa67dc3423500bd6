import { useStore } from '@tanstack/react-form';
import {
  answerInput,
  formatPaise,
  limits,
  parseRupees,
  type Order,
  type Problem,
} from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderActions } from '@/components/shop/orders/OrderActions';
import { Card, ChoiceGroup, Notice, Screen, Text, useAppForm } from '@/components/ui';
import { useOnline } from '@/hooks/live/useOnline';
import { useLeaveGuard } from '@/hooks/screen/useLeaveGuard';
import { confirm } from '@/services/feedback/dialogs';
import { useAnswerProblemMutation } from '@/store/api/problems';
import { rupeesText, typedRupees } from '@/utils/typed-fields';
import { ProblemHeadline, ProblemStory } from './ProblemStory';

interface Props {
  order: Order;
  problem: Problem;
  header: ReactElement;
}

export function AnswerForm({ order, problem, header }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [answer] = useAnswerProblemMutation();
  const { paidPaise } = problem;
  const typedAnswer = answerInput.extend({
    refundPaise: typedRupees(answerInput.shape.refundPaise.max(paidPaise)),
  });
  const form = useAppForm({
    defaultValues: { refundPaise: '0', text: '' },
    validators: { onSubmit: typedAnswer },
    async onSubmit({ value }) {
      const given = typedAnswer.parse(value);
      const sure = await confirm({
        title:
          given.refundPaise > 0
            ? t('problems.answer.sureWithRefund', { amount: formatPaise(given.refundPaise) })
            : t('problems.answer.sureWithout'),
        message: t('problems.answer.final'),
        confirmLabel: t('problems.answer.confirm'),
      });
      if (sure) await answer({ id: order.id, ...given });
    },
  });
  const written = useStore(form.store, ({ values }) => values.text !== '');
  useLeaveGuard(written);
  const paid = formatPaise(paidPaise);

  const footer = (
    <form.AppForm>
      <form.Submit label={t('problems.answer.send')} disabled={!online || !written} />
    </form.AppForm>
  );
  return (
    <Screen header={header} footer={footer}>
      <ProblemHeadline problem={problem} side="supplier" />
      <ProblemStory problem={problem} />
      <Card>
        <form.AppField name="text">
          {(field) => (
            <field.Text
              multiline
              label={t('problems.answer.words')}
              hint={t('problems.wordsHint', { limit: limits.review })}
            />
          )}
        </form.AppField>
        {paidPaise > 0 ? (
          <form.AppField name="refundPaise">
            {(field) => (
              <>
                <field.Text
                  inputMode="decimal"
                  label={t('problems.answer.refund')}
                  invalid={t('problems.answer.refundInvalid', { paid })}
                />
                <ChoiceGroup
                  variant="chips"
                  label={t('problems.answer.usual')}
                  options={[
                    { value: 0, label: t('problems.answer.nothing') },
                    { value: paidPaise, label: t('problems.answer.all', { paid }) },
                  ]}
                  value={parseRupees(field.state.value)}
                  onChange={(paise) => field.handleChange(rupeesText(paise))}
                />
              </>
            )}
          </form.AppField>
        ) : (
          <Notice tone="warning" message={t('problems.answer.nothingPaid')}>
            <OrderActions order={order} inList />
          </Notice>
        )}
        <Text variant="small" color="muted">
          {t('problems.answer.costsNothing')}
        </Text>
      </Card>
    </Screen>
  );
}
