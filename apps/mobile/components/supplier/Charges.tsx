import { chargedFloors, formatPaise, type SupplierPage } from '@water/core';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, ListRow, Section, Text } from '@/components/ui';
import type { Doorstep } from '@/hooks/addresses/useDoorstep';
import { describeFloor } from '@/utils/orders';

function describeFloorTerms({ floorRatePaise, freeFloors }: SupplierPage): string {
  if (floorRatePaise === 0) return t('browse.charges.noFloorRate');
  const terms = { rate: formatPaise(floorRatePaise), floor: freeFloors };
  return t(freeFloors ? 'browse.charges.rateAbove' : 'browse.charges.rate', terms);
}

interface Props {
  supplier: SupplierPage;
  doorstep: Doorstep | undefined;
}

export function Charges({ supplier, doorstep }: Props): ReactElement {
  useTranslation();
  const { platformFeePaise, floorRatePaise, emptiesTerms, canDepositPaise, acceptsUpi } = supplier;
  const price = (paise: number): ReactElement => (
    <Text variant="price">{paise ? formatPaise(paise) : t('browse.charges.free')}</Text>
  );
  return (
    <Section title={t('browse.charges.title')}>
      <Card>
        <ListRow title={t('orders.floorCharge')} subtitle={describeFloorTerms(supplier)} />
        {doorstep && floorRatePaise > 0 && (
          <ListRow
            title={t('browse.charges.atYourDoor')}
            subtitle={describeFloor(doorstep)}
            trailing={price(chargedFloors(doorstep, supplier) * floorRatePaise)}
          />
        )}
        <Divider />
        <ListRow
          title={t('orders.platformFee')}
          subtitle={t('browse.charges.perOrder')}
          trailing={price(platformFeePaise)}
        />
        <Divider />
        {canDepositPaise > 0 && (
          <ListRow
            title={t('cans.deposit')}
            subtitle={t('cans.depositAbout')}
            trailing={price(canDepositPaise)}
          />
        )}
        {(emptiesTerms !== null || canDepositPaise === 0) && (
          <ListRow
            title={t('browse.charges.empties')}
            subtitle={emptiesTerms ?? t('browse.charges.noEmptiesTerms')}
          />
        )}
        <Divider />
        <ListRow
          title={t('browse.charges.payment')}
          subtitle={t(acceptsUpi ? 'browse.charges.cashOrUpi' : 'browse.charges.cashOnly')}
        />
      </Card>
    </Section>
  );
}
