import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingForm } from '@/components/schedules/BookingForm';
import { EmptyState, Screen, StackHeader } from '@/components/ui';
import { useCart } from '@/hooks/checkout/useCart';
import { useOpenTab } from '@/hooks/screen/useOpenTab';

export default function NewSchedule(): ReactElement {
  const { t } = useTranslation();
  const { repeat } = useLocalSearchParams<{ repeat?: string }>();
  const { supplier } = useCart();
  const action = { label: t('checkout.findSupplier'), onPress: useOpenTab('/home') };
  if (supplier) return <BookingForm supplier={supplier} kind={repeat ? 'days' : 'once'} />;
  return (
    <Screen header={<StackHeader title={t('schedules.book.title')} />}>
      <EmptyState
        icon="cart"
        title={t('checkout.cart.emptyTitle')}
        message={t('schedules.howToStart')}
        action={action}
      />
    </Screen>
  );
}
