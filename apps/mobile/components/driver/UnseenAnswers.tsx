import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Row } from '@/components/ui';
import { useObservable } from '@/hooks/state/useObservable';
import { codeAnswers, markAnswerSeen } from '@/services/outbox/notices';
import { holds, outbox } from '@/services/outbox/outbox';
import { codeHref, describeAnswer } from '@/utils/code-entry';

/** Answers that came while the phone was in a pocket. Each stays until the driver has seen it. */
export function UnseenAnswers(): ReactElement[] {
  const { t } = useTranslation();
  const waiting = useObservable(outbox);
  // A code saved since has overtaken the answer.
  const unseen = useObservable(codeAnswers).filter(
    ({ seen, orderId }) => !seen && !holds(waiting, 'code', orderId),
  );
  return unseen.map((answer) => (
    <Notice
      key={answer.orderId}
      tone={answer.outcome === 'delivered' ? 'success' : 'danger'}
      title={describeAnswer(answer)}
      testID="code-answer"
    >
      <Row>
        {answer.outcome !== 'closed' && answer.outcome !== 'held' && (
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
