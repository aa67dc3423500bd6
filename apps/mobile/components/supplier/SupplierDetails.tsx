import type { SupplierPage } from '@water/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeliverTo } from '@/components/addresses/DeliverTo';
import { HideSupplier } from '@/components/blocking/HideSupplier';
import { Notice } from '@/components/ui';
import type { Doorstep } from '@/hooks/addresses/useDoorstep';
import { reaches } from '@/utils/suppliers';
import { Charges } from './Charges';
import { DeliveryArea } from './DeliveryArea';
import { LatestReviews } from './LatestReviews';
import { Products } from './Products';
import { SupplierSummary } from './SupplierSummary';
import { Trust } from './Trust';
import { WeekHours } from './WeekHours';

interface Props {
  supplier: SupplierPage;
  doorstep: Doorstep | undefined;
}

export function SupplierDetails(props: Props): ReactElement {
  const { t } = useTranslation();
  const { supplier, doorstep } = props;
  return (
    <>
      <SupplierSummary {...props} />
      <DeliverTo doorstep={doorstep} onChange={() => router.push('/place')} />
      {doorstep && !reaches(supplier, doorstep) && (
        <Notice tone="warning" message={t('browse.supplier.tooFar')} />
      )}
      {!supplier.openNow && (
        <Notice
          tone="warning"
          message={t(
            supplier.deliveryWindows.length > 0
              ? 'schedules.canBook'
              : 'browse.supplier.closedHint',
          )}
        />
      )}
      <Trust supplier={supplier} />
      <Products supplier={supplier} />
      <Charges {...props} />
      <LatestReviews supplier={supplier} />
      <WeekHours supplier={supplier} />
      <DeliveryArea {...props} />
      <HideSupplier supplier={supplier} />
    </>
  );
}
