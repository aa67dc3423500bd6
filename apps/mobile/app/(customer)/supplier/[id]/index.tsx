import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CartBar } from '@/components/supplier/CartBar';
import { SupplierDetails } from '@/components/supplier/SupplierDetails';
import { SupplierGone } from '@/components/supplier/SupplierGone';
import { Loaded, Screen, StackHeader } from '@/components/ui';
import { useCart } from '@/hooks/checkout/useCart';
import { useDoorstep } from '@/hooks/addresses/useDoorstep';
import { useGetSupplierQuery } from '@/store/api/suppliers';
import { isGone } from '@/utils/failures';

export default function SupplierScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  // Stock and approval change by the minute, so each visit asks again.
  const query = useGetSupplierQuery({ id }, { refetchOnMountOrArgChange: true });
  const { doorstep } = useDoorstep();
  const cart = useCart();
  const gone = isGone(query.error);
  const supplier = gone ? undefined : query.currentData;
  const inCart = supplier?.products.some((product) => cart.quantityOf(product.id) > 0);
  return (
    <Screen
      header={<StackHeader title={supplier?.name ?? t('browse.supplier.title')} />}
      footer={supplier && inCart && <CartBar supplier={supplier} doorstep={doorstep} />}
      onRefresh={query.refetch}
    >
      {gone ? (
        <SupplierGone />
      ) : (
        <Loaded query={query}>
          {(loaded) => <SupplierDetails supplier={loaded} doorstep={doorstep} />}
        </Loaded>
      )}
    </Screen>
  );
}
