import { MINUTE, SECOND } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui';
import { useNow } from '@/hooks/state/useNow';
import { formatCountdown } from '@/utils/dates';

const URGENT = 3 * MINUTE;

export function TimeLeft({ until }: { until: string }): ReactElement {
  const { t } = useTranslation();
  const left = Date.parse(until) - useNow(SECOND);
  return (
    <Pill
      testID="time-left"
      icon="timer-outline"
      tone={left < URGENT ? 'danger' : 'warning'}
      label={t('shop.timeLeft', { time: formatCountdown(left) })}
    />
  );
}
