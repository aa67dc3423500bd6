import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkout } from '@/components/checkout/Checkout';
import { PriceChangeSheet } from '@/components/checkout/PriceChangeSheet';
import { UnansweredOrder } from '@/components/checkout/UnansweredOrder';
import { EmptyState, Screen, TabHeader } from '@/components/ui';
import { useCart } from '@/hooks/checkout/useCart';
import { usePlaceOrder } from '@/hooks/checkout/usePlaceOrder';

export default function CartTab(): ReactElement {
  const { t } = useTranslation();
  const { supplier, count, unanswered, refills } = useCart();
  const placing = usePlaceOrder();
  const header = (
    <TabHeader
      title={t('common.tabs.cart')}
      subtitle={supplier ? t('checkout.cart.items', { count }) : undefined}
    />
  );

  if (!supplier) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="cart"
          title={t('checkout.cart.emptyTitle')}
          message={t('checkout.cart.emptyMessage')}
          action={{ label: t('checkout.findSupplier'), onPress: () => router.navigate('/home') }}
        />
      </Screen>
    );
  }
  if (unanswered && placing.sending !== 'new') {
    return <UnansweredOrder header={header} placement={unanswered} placing={placing} />;
  }
  return (
    <>
      <Checkout
        key={`${supplier.id} ${refills}`}
        header={header}
        supplier={supplier}
        placing={placing}
      />
      <PriceChangeSheet placing={placing} />
    </>
  );
}
