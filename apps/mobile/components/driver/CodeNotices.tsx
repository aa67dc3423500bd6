import type { Order } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Row } from '@/components/ui';
import { useCodeState } from '@/hooks/useCodeState';
import { useObservable } from '@/hooks/useObservable';
import { codeAnswers, markAnswerSeen } from '@/services/code-queue';
import { codeHref, describeAnswer, triesLeft } from '@/utils/code-entry';

/** Where an open order's code stands, if there is anything to say. */
export function CodeStanding({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const { waiting, answer } = useCodeState(order.id);
  const tries = triesLeft(order, answer);
  if (order.status !== 'out_for_delivery') return null;
  if (waiting) return <Notice tone="warning" icon="time" title={t('live.code.saved')} />;
  if (tries === 0) return <Notice tone="danger" icon="lock-closed" title={t('live.code.locked')} />;
  if (order.codeAttempts === 0) return null;
  return (
    <Notice
      tone="warning"
      title={`${t('live.code.wrong')} · ${t('live.code.triesLeft', { count: tries })}`}
    />
  );
}

/** Answers that came while the phone was in a pocket. Each stays until the driver has seen it. */
export function UnseenAnswers(): ReactElement[] {
  const { t } = useTranslation();
  const unseen = useObservable(codeAnswers).filter(({ seen }) => !seen);
  return unseen.map((answer) => (
    <Notice
      key={answer.orderId}
      tone={answer.outcome === 'delivered' ? 'success' : 'danger'}
      title={describeAnswer(answer)}
      testID="code-answer"
    >
      <Row>
        {answer.outcome !== 'closed' && (
          <Button
            compact
            grow
            variant="solid"
            label={t('live.code.open')}
            onPress={() => router.push(codeHref(answer.orderId))}
          />
        )}
        <Button
          compact
          grow
          variant="outline"
          label={t('live.code.dismiss')}
          onPress={() => markAnswerSeen(answer.orderId)}
        />
      </Row>
    </Notice>
  ));
}
