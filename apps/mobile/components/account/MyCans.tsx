import { formatPaise } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Section, Text } from '@/components/ui';
import { useListMyCansQuery } from '@/store/api/cans-and-cash';

/** Nothing for someone who has paid no deposit. */
export function MyCans(): ReactElement | null {
  const { t } = useTranslation();
  const held = useListMyCansQuery().data?.items;
  if (!held?.length) return null;
  return (
    <Section title={t('cans.mine')}>
      <Card gap="sm" testID="my-cans">
        {held.map(({ supplierId, supplierName, cansHeld, depositPaise }) => (
          <ListRow
            key={supplierId}
            icon="water"
            title={supplierName}
            subtitle={t('cans.held', { count: cansHeld, amount: formatPaise(depositPaise) })}
          />
        ))}
        <Text variant="small" color="muted">
          {t('cans.mineHint')}
        </Text>
      </Card>
    </Section>
  );
}
