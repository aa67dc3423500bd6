import { trackRecordRules, type Shop } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Row, Stars, Text } from '@/components/ui';
import { formatMinutes } from '@/utils/suppliers';

function Figure({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <Column gap="none" align="center" grow>
      <Text variant="price">{value}</Text>
      <Text variant="small" color="muted" align="center">
        {label}
      </Text>
    </Column>
  );
}

/** What customers see of how the supplier performs. */
export function BusinessFigures({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation();
  const { ratingAvg, ratingCount: count, trackRecord: record } = shop;
  return (
    <Card testID="business-figures">
      <Row gap="md">
        <Text variant="display">{count ? ratingAvg.toFixed(1) : t('business.unrated')}</Text>
        <Column gap="none" align="start" grow>
          <Stars value={ratingAvg} size="md" />
          <Text variant="small" color="muted">
            {t('business.ratings', { count })}
          </Text>
        </Column>
      </Row>
      {record ? (
        <Row align="start">
          <Figure
            value={`${Math.round(record.completionRate * 100)}%`}
            label={t('business.completed')}
          />
          {record.typicalMinutes !== null && (
            <Figure value={formatMinutes(record.typicalMinutes)} label={t('business.typical')} />
          )}
        </Row>
      ) : (
        <Text variant="small" color="muted">
          {t('business.recordHint', {
            orders: trackRecordRules.minOrders,
            days: trackRecordRules.days,
          })}
        </Text>
      )}
    </Card>
  );
}
