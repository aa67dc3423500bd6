import type { Invoice } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemisedBill, OrderStatusPill, PaymentPill } from '@/components/orders';
import { RefundPill } from '@/components/payment/RefundPill';
import { Card, Row, SummaryCard, Text } from '@/components/ui';
import { formatDateTime } from '@/utils/dates';
import { describeFloor } from '@/utils/orders';

function Fact({ name, value }: { name: string; value: string | null }): ReactElement | null {
  if (!value) return null;
  return (
    <Row align="start" gap="lg">
      <Text variant="small" color="muted">
        {name}
      </Text>
      <Text variant="label" align="right" selectable grow>
        {value}
      </Text>
    </Row>
  );
}

/** The seller heads the invoice: e-commerce rules want its name at least as large as the platform's. */
export function InvoiceSheet({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const { addressSnapshot: door, deliveredAt, refund } = invoice;
  const facts = [
    ['number', invoice.invoiceNumber ?? t('checkout.invoice.noNumber')],
    ['placed', formatDateTime(invoice.placedAt)],
    ['delivered', deliveredAt && formatDateTime(deliveredAt)],
    ['customer', invoice.customerErased ? t('checkout.invoice.erased') : invoice.customerName],
    ['address', door && `${door.line} · ${describeFloor(door)}`],
    ['method', t(`checkout.methods.${invoice.paymentMethod}.name`)],
    ['reference', invoice.upiRef ?? t('orders.number', { number: invoice.orderNumber })],
  ] as const;
  return (
    <>
      <SummaryCard
        icon="storefront"
        title={invoice.supplierName}
        subtitle={invoice.supplierAddress ?? undefined}
      >
        {invoice.fssaiNumber ? (
          <Text variant="label" color="onBrand">
            {t('checkout.invoice.licence', { number: invoice.fssaiNumber })}
          </Text>
        ) : null}
        <Row wrap>
          <OrderStatusPill order={invoice} />
          <PaymentPill order={invoice} />
          {refund && <RefundPill refund={refund} />}
        </Row>
      </SummaryCard>
      <Card>
        <ItemisedBill bill={invoice} />
      </Card>
      <Card gap="sm" testID="invoice-facts">
        {facts.map(([name, value]) => (
          <Fact key={name} name={t(`checkout.invoice.facts.${name}`)} value={value} />
        ))}
      </Card>
      <Text variant="small" color="muted" align="center">
        {t('checkout.invoice.soldThrough', {
          operator: invoice.operatorName || t('common.appName'),
        })}
      </Text>
    </>
  );
}
