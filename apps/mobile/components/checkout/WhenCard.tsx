import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Chip, Row, Text } from '@/components/ui';
import { useGetSupplierQuery } from '@/store/api/suppliers';

/** Only where the supplier has windows. Placing an order for now needs no tap here. */
export function WhenCard({ supplierId }: { supplierId: string }): ReactElement | null {
  const { t } = useTranslation();
  const supplier = useGetSupplierQuery({ id: supplierId }).currentData;
  if (!supplier?.deliveryWindows.length) return null;
  return (
    <Card gap="xs">
      <Text variant="strong">
        {t(supplier.openNow ? 'schedules.when.now' : 'schedules.when.closed')}
      </Text>
      <Row wrap>
        <Chip
          icon="calendar"
          label={t('schedules.when.later')}
          onPress={() => router.push('/schedules/new')}
        />
        <Chip
          icon="repeat"
          label={t('schedules.when.repeat')}
          onPress={() => router.push('/schedules/new?repeat=days')}
        />
      </Row>
    </Card>
  );
}
