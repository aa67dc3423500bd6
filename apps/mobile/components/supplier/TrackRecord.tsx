import { trackRecordRules, type SupplierPage } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, Text } from '@/components/ui';
import { formatRate } from '@/utils/suppliers';
import { Measure } from './Measure';

export function TrackRecord({ trackRecord }: Pick<SupplierPage, 'trackRecord'>): ReactElement {
  const { t } = useTranslation();
  const { days, minOrders, minCustomers } = trackRecordRules;
  return (
    <Card gap="sm">
      <Text variant="strong">{t('browse.trust.record')}</Text>
      {trackRecord && (
        <Row align="fill">
          <Measure
            value={formatRate(trackRecord.completionRate)}
            label={t('browse.trust.completed')}
          />
          <Measure
            value={formatRate(trackRecord.problemRate)}
            label={t('problems.record.measure')}
          />
        </Row>
      )}
      <Text variant="small" color="muted">
        {trackRecord
          ? t('browse.trust.recordBasis', { orders: trackRecord.orders, days })
          : t('browse.trust.noRecord', { orders: minOrders, customers: minCustomers, days })}
      </Text>
      {trackRecord && (
        <Text variant="small" color="muted">
          {t('problems.record.basis')}
        </Text>
      )}
      <Text variant="small" color="muted">
        {t(
          trackRecord?.typicalMinutes
            ? 'browse.trust.timeFromRecord'
            : 'browse.trust.timeFromDistance',
        )}
      </Text>
    </Card>
  );
}
