import {
  api,
  type Bill,
  billLines,
  type Charge,
  type CodeOutcome,
  formatPaise,
  formatPhone,
  limits,
  type Order,
} from '@water/core';
import { adminApi } from '@water/core/admin';
import type { ReactElement } from 'react';
import { Link } from 'react-admin';
import { formatMoment, formatReason, inWords } from '../parts/format';
import { Loaded } from '../parts/Loaded';
import { Facts, Panel, RecordPage, ShowRecord } from '../parts/Panel';
import { kindNames } from '../problems/ProblemList';
import { useReply } from '../server/use-reply';
import { ChatPanel } from './ChatPanel';
import { AdminDecisions } from './AdminDecisions';
import { OrderActions } from './OrderActions';
import { OrderPills } from './OrderList';

const outcomes: Record<CodeOutcome, string> = {
  delivered: 'Right code',
  wrong: 'Wrong code',
  locked: 'Wrong code, which locked the order',
  refused_locked: 'Refused while locked',
  replaced: 'Made for a replaced code',
  former_driver: 'Not checked: the order had been taken from this driver',
};

export function CodeEntries({ id }: { id: string }): ReactElement | null {
  const entries = useReply(api.listCodeAttempts, { id, limit: limits.pageSize }).data?.items;
  if (!entries?.length) return null;
  return (
    <Panel title="Code entries">
      <Facts
        rows={entries.map(({ at, outcome, driverName, distanceMetres: metres }) => [
          formatMoment(at),
          [outcomes[outcome], driverName, metres !== null && `${metres} m from the door`]
            .filter(Boolean)
            .join(' · '),
        ])}
      />
    </Panel>
  );
}

/** A line with no label is left out: the items stand for the base price. */
function chargeRows(bill: Bill): string[][] {
  const labels: Record<Charge, string | null> = {
    base: null,
    floorCharge: 'Floor charge',
    platformFee: 'Platform fee',
    discount: bill.couponCode && `Discount (${bill.couponCode})`,
  };
  return billLines(bill).flatMap(({ charge, paise }) => {
    const label = labels[charge];
    return label ? [[label, formatPaise(paise)]] : [];
  });
}

export function MoneyEntries({ id }: { id: string }): ReactElement | null {
  const entries = useReply(api.listOrderMoney, { id }).data?.items;
  if (!entries?.length) return null;
  return (
    <Panel title="Money">
      <Facts
        rows={entries.map(({ at, kind, amountPaise, personName, party }) => [
          formatMoment(at),
          `${inWords(kind)} · ${formatPaise(amountPaise)} · ${personName ?? party}`,
        ])}
      />
    </Panel>
  );
}

function InvoicePanel({ id }: { id: string }): ReactElement | null {
  const invoice = useReply(api.getInvoice, { id }).data;
  if (!invoice) return null;
  return (
    <Panel title="Invoice">
      <Facts
        rows={[
          ['Number', invoice.invoiceNumber ?? 'Given only at delivery'],
          ['Seller', `${invoice.supplierName}, FSSAI ${invoice.fssaiNumber}`],
          ...invoice.items.map(({ qty, brand, sizeMl, unitPricePaise }) => [
            `${qty} × ${brand} ${sizeMl / 1000} L`,
            formatPaise(qty * unitPricePaise),
          ]),
          ...chargeRows(invoice),
          ['Total', <strong key="total">{formatPaise(invoice.totalPaise)}</strong>],
        ]}
      />
    </Panel>
  );
}

export function OrderTimeline({ id }: { id: string }): ReactElement {
  const { data: timeline, error } = useReply(api.getOrderTimeline, { id });
  return (
    <Panel title="Timeline">
      <Loaded error={error}>
        {timeline && (
          <Facts
            rows={timeline.items.map(({ at, kind, party }) => [
              formatMoment(at),
              `${inWords(kind)} (${party})`,
            ])}
          />
        )}
      </Loaded>
    </Panel>
  );
}

function OrderPage({ order }: { order: Order }): ReactElement {
  const { id, addressSnapshot: address, refund } = order;
  const phone = useReply(adminApi.getOrderCustomer, { id }).data?.phone;
  return (
    <RecordPage
      title={`Order #${order.number}`}
      pills={<OrderPills order={order} />}
      actions={<OrderActions order={order} />}
    >
      <Panel title="Details">
        <Facts
          rows={{
            Supplier: <Link to={`/suppliers/${order.supplierId}/show`}>{order.supplierName}</Link>,
            Customer: order.customerName ?? 'Deleted customer',
            'Customer’s number': phone && formatPhone(phone),
            Address: address && `${address.line}, floor ${address.floor}`,
            Driver: order.driverName,
            'Could not deliver': formatReason(order.setbackReason),
            'Code typed far away':
              order.farDelivery &&
              (order.farDelivery === 'asked'
                ? 'The customer was asked'
                : 'The customer says that the water came'),
            Problem: order.problem && (
              <Link to={`/problems/${id}/show`}>{kindNames[order.problem.kind]}</Link>
            ),
            Payment: `${inWords(order.paymentMethod)}, ${order.paymentStatus}`,
            'Paid to': order.payeeUpiId,
            'Payment claimed': formatMoment(order.paymentClaimedAt),
            'Claim dismissed because': formatReason(order.dismissalReason),
            UTR: order.upiRef,
            Refund:
              refund &&
              [
                formatPaise(refund.amountPaise),
                refund.status,
                inWords(refund.cause),
                refund.upiId,
                refund.utr,
                formatReason(refund.reason),
              ]
                .filter(Boolean)
                .join(' · '),
            'Why it closed':
              formatReason(order.cancelReason) ?? (order.closeCause && inWords(order.closeCause)),
            'Goods came back': order.goodsReturned !== null && (order.goodsReturned ? 'Yes' : 'No'),
          }}
        />
      </Panel>
      <ChatPanel key={id} id={id} />
      <MoneyEntries id={id} />
      <AdminDecisions id={id} />
      <InvoicePanel id={id} />
      <OrderTimeline id={id} />
      <CodeEntries id={id} />
    </RecordPage>
  );
}

export function OrderShow(): ReactElement {
  return <ShowRecord<Order> page={(order) => <OrderPage order={order} />} />;
}
