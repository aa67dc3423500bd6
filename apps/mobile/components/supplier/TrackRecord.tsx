import { trackRecordRules, type SupplierPage } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, Text } from '@/components/ui';
import { formatMinutes } from '@/utils/suppliers';
import { Measure } from './Measure';

export function TrackRecord({ trackRecord }: Pick<SupplierPage, 'trackRecord'>): ReactElement {
  const { t } = useTranslation();
  const { days, minOrders } = trackRecordRules;
  return (
    <Card gap="sm">
      <Text variant="strong">{t('browse.trust.record')}</Text>
      {trackRecord && (
        <Row align="fill">
          <Measure
            value={asPercent(trackRecord.completionRate)}
            label={t('browse.trust.completed')}
          />
          {trackRecord.typicalMinutes !== null && (
            <Measure
              value={formatMinutes(trackRecord.typicalMinutes)}
              label={t('browse.trust.typical')}
            />
          )}
        </Row>
      )}
      <Text variant="small" color="muted">
        {trackRecord
          ? t('browse.trust.recordBasis', { orders: trackRecord.orders, days })
          : t('browse.trust.noRecord', { orders: minOrders, days })}
      </Text>
    </Card>
  );
}

/** 100% is kept for a supplier that missed none. */
function asPercent(rate: number): string {
  return `${rate < 1 ? Math.min(99, Math.round(rate * 100)) : 100}%`;
}
