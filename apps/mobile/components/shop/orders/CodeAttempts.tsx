import type { CodeAttempt, CodeOutcome } from '@water/core';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Divider, ErrorState, Pill, Section, Text, TitleRow } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useListCodeAttemptsQuery } from '@/store/api/shop-orders';
import { formatWhen } from '@/utils/dates';

const TONES: Record<CodeOutcome, Tone> = {
  delivered: 'success',
  wrong: 'warning',
  locked: 'danger',
  refused_locked: 'neutral',
  replaced: 'neutral',
  former_driver: 'warning',
};

function Attempt({ attempt }: { attempt: CodeAttempt }): ReactElement {
  const { t } = useTranslation();
  const { driverName, outcome, codeVersion, distanceMetres: metres, at } = attempt;
  const facts = [
    formatWhen(at),
    codeVersion > 1 && t('shop.attempts.code', { number: codeVersion - 1 }),
    metres === null ? t('shop.attempts.noDistance') : t('shop.attempts.distance', { metres }),
  ];
  return (
    <Column gap="none" testID="code-attempt">
      <TitleRow
        aside={<Pill tone={TONES[outcome]} label={t(`shop.attempts.outcome.${outcome}`)} />}
      >
        <Text variant="strong">{driverName || t('shop.attempts.formerDriver')}</Text>
      </TitleRow>
      <Text variant="small" color="muted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </Column>
  );
}

/** Who entered a code, when and where. The digits are never known here. */
export function CodeAttempts({ orderId }: { orderId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { currentData: attempts, error, refetch } = useListCodeAttemptsQuery({ id: orderId });
  if (!attempts?.length && !error) return null;
  return (
    <Section title={t('shop.attempts.title')}>
      <Card>
        {attempts?.map((attempt, index) => (
          <Fragment key={attempt.id}>
            {index > 0 && <Divider />}
            <Attempt attempt={attempt} />
          </Fragment>
        )) ?? <ErrorState error={error} onRetry={refetch} />}
      </Card>
    </Section>
  );
}
