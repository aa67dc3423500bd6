import { DAY, MINUTE, minuteOfWeek, weekdays, type SupplierPage } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, Section, Text } from '@/components/ui';
import { useNow } from '@/hooks/state/useNow';
import { formatWeekday } from '@/utils/dates';
import { describeSpan } from '@/utils/opening-hours';

export function WeekHours({ supplier }: { supplier: SupplierPage }): ReactElement {
  const { t } = useTranslation();
  const today = weekdays[Math.floor((minuteOfWeek(new Date(useNow(MINUTE))) * MINUTE) / DAY)];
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
                {supplier.hours[day].map(describeSpan).join('\n') || t('browse.supplier.dayOff')}
              </Text>
            </Row>
          );
        })}
      </Card>
    </Section>
  );
}
