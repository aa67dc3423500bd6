import { dayAfter, startOfIndianDay } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Row, Text } from '@/components/ui';
import { formatDate } from '@/utils/dates';
import { useToday } from '@/hooks/state/useToday';

/** Steps through Indian days, up to today. */
export function DayPicker({
  day,
  onChange,
}: {
  day: string;
  onChange: (day: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const start = startOfIndianDay(day);
  const step = (days: number): void => onChange(dayAfter(day, days));
  return (
    <Row>
      <IconButton icon="chevron-back" label={t('round.days.before')} onPress={() => step(-1)} />
      <Text variant="strong" align="center" aria-live="polite" grow>
        {day === today ? t('round.days.today') : formatDate(start.toISOString())}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('round.days.after')}
        disabled={day >= today}
        onPress={() => step(1)}
      />
    </Row>
  );
}
