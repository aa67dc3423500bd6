import { DAY, MINUTE, minuteOfWeek, weekdays, type SupplierPage } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, Section, Text } from '@/components/ui';
import { useNow } from '@/hooks/state/useNow';
import { describeDays, describeSpan, foldDays } from '@/utils/opening-hours';

export function WeekHours({ supplier }: { supplier: SupplierPage }): ReactElement {
  const { t } = useTranslation();
  const today = weekdays[Math.floor((minuteOfWeek(new Date(useNow(MINUTE))) * MINUTE) / DAY)];
  return (
    <Section title={t('browse.supplier.hours')}>
      <Card gap="sm" testID="hours">
        {foldDays(supplier.hours).map((days) => {
          const [day] = days;
          const look = days.some((it) => it === today)
            ? ({ variant: 'label', color: 'brand' } as const)
            : {};
          return (
            <Row key={day} align="start" accessible>
              <Text variant="small" grow {...look}>
                {describeDays(days)}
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
