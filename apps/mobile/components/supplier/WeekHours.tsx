import { DAY, MINUTE, minuteOfWeek, weekdays, type Span, type SupplierPage } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, Section, Text } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { formatTimeOfDay, formatWeekday } from '@/utils/dates';

export function WeekHours({ supplier }: { supplier: SupplierPage }): ReactElement {
  const { t } = useTranslation();
  const today = weekdays[Math.floor((minuteOfWeek(new Date(useNow(MINUTE))) * MINUTE) / DAY)];
  const describe = ({ open, close }: Span): string =>
    open === '00:00' && close === open
      ? t('browse.supplier.allDay')
      : `${formatTimeOfDay(open)} – ${formatTimeOfDay(close)}`;
  return (
    <Section title={t('browse.supplier.hours')}>
      <Card gap="sm">
        {weekdays.map((day) => {
          const look = day === today ? ({ variant: 'label', color: 'brand' } as const) : {};
          return (
            <Row key={day} align="start" accessible>
              <Text variant="small" {...look}>
                {formatWeekday(day)}
              </Text>
              <Text variant="small" align="right" grow {...look}>
                {supplier.hours[day].map(describe).join('\n') || t('browse.supplier.dayOff')}
              </Text>
            </Row>
          );
        })}
      </Card>
    </Section>
  );
}
