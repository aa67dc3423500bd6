import { deliveryMinutes, distanceKm, type SupplierPage } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Pill, Row, Text } from '@/components/ui';
import { BlueGround } from '@/components/ui/BlueGround';
import { radius, space } from '@/constants/theme';
import type { Doorstep } from '@/hooks/addresses/useDoorstep';
import { describeOpening, formatDistance, formatMinutes, reaches } from '@/utils/suppliers';

interface Props {
  supplier: SupplierPage;
  doorstep: Doorstep | undefined;
}

export function SupplierSummary({ supplier, doorstep }: Props): ReactElement {
  const { t } = useTranslation();
  const { ratingAvg, ratingCount, openNow } = supplier;
  const typicalMinutes = supplier.trackRecord?.typicalMinutes;
  const km = doorstep && distanceKm(doorstep, supplier);
  return (
    <BlueGround kind="summary" style={styles.card}>
      <Pill tone={openNow ? 'success' : 'warning'} label={describeOpening(supplier)} />
      <Row align="start">
        <Figure
          value={ratingCount ? `${ratingAvg.toFixed(1)} ★` : t('browse.new')}
          label={t('browse.reviews.ratings', { count: ratingCount })}
        />
        {km !== undefined && (
          <Figure value={formatDistance(km)} label={t('browse.supplier.away')} />
        )}
        {km !== undefined && doorstep && reaches(supplier, doorstep) && (
          <Figure
            value={formatMinutes(deliveryMinutes(km, typicalMinutes))}
            label={t(
              deliveryMinutes(km, typicalMinutes) === typicalMinutes
                ? 'browse.supplier.etaFromRecord'
                : 'browse.supplier.eta',
            )}
          />
        )}
      </Row>
    </BlueGround>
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

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.section,
  },
});
