import { isOpenStatus } from '@water/core';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InvoiceSheet } from '@/components/invoice/InvoiceSheet';
import { ReorderButton } from '@/components/my-order/ReorderButton';
import { Button, Loaded, Notice, Row, Screen, StackHeader } from '@/components/ui';
import { useUser } from '@/hooks/account/useUser';
import { useInvoice } from '@/hooks/my-orders/useInvoice';
import { homeHref, orderHref } from '@/utils/routes';

export default function InvoiceScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { role } = useUser();
  const query = useInvoice(id, { skip: role === 'driver' });
  if (role === 'driver') return <Redirect href={homeHref(role)} />;
  const invoice = query.currentData;
  const header = (
    <StackHeader
      title={t('checkout.invoice.title')}
      subtitle={invoice && t('orders.number', { number: invoice.orderNumber })}
      backTo={orderHref(role, id)}
    />
  );
  const footer = role === 'customer' && invoice && !isOpenStatus(invoice.status) && (
    <Row>
      <Button
        grow
        variant="outline"
        label={t('checkout.history.details')}
        onPress={() => router.dismissTo(orderHref(role, id))}
      />
      <ReorderButton id={id} status={invoice.status} />
    </Row>
  );
  return (
    <Screen header={header} footer={footer} onRefresh={query.refetch}>
      {query.fromCopy && <Notice icon="time" message={t('checkout.invoice.fromCopy')} />}
      <Loaded query={query}>{(loaded) => <InvoiceSheet invoice={loaded} />}</Loaded>
    </Screen>
  );
}
