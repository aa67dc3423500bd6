import { deliveryMinutes, distanceKm, type SupplierPage } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Pill, Row, SummaryCard, Text } from '@/components/ui';
import type { Doorstep } from '@/hooks/addresses/useDoorstep';
import { describeOpening, formatDistance, formatMinutes, reaches } from '@/utils/suppliers';

interface Props {
  supplier: SupplierPage;
  doorstep: Doorstep | undefined;
}

export function SupplierSummary({ supplier, doorstep }: Props): ReactElement {
  const { t } = useTranslation();
  const { ratingAvg, ratingCount, checks, openNow } = supplier;
  const km = doorstep && distanceKm(doorstep, supplier);
  return (
    <SummaryCard icon="water" title={supplier.name} subtitle={supplier.addressLine ?? undefined}>
      <Row wrap>
        <Pill tone={openNow ? 'success' : 'warning'} label={describeOpening(supplier)} />
        {checks.includes('licence') && (
          <Pill tone="info" icon="shield-checkmark" label={t('browse.supplier.licenceChecked')} />
        )}
      </Row>
      <Row align="start">
        <Figure
          value={ratingCount ? `${ratingAvg.toFixed(1)} ★` : t('browse.new')}
          label={t('browse.reviews.ratings', { count: ratingCount })}
        />
        {km !== undefined && (
          <Figure value={formatDistance(km)} label={t('browse.supplier.away')} />
        )}
        {km !== undefined && doorstep && reaches(supplier, doorstep) && (
          <Figure value={formatMinutes(deliveryMinutes(km))} label={t('browse.supplier.eta')} />
        )}
      </Row>
    </SummaryCard>
  );
}

function Figure({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <Column gap="none" grow accessible>
      <Text variant="price" color="onBrand">
        {value}
      </Text>
      <Text variant="caption" color="onBrandMuted">
        {label}
      </Text>
    </Column>
  );
}
