import {
  awaitsEmpties,
  awaitsUpi,
  hasOpenClaim,
  isUnpaidDelivery,
  mayAct,
  type Order,
} from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '@/components/ui';
import { needOf } from '@/utils/shop-orders';
import { AcceptButton, RejectButton, type OrderButtonProps } from './AnswerButtons';
import { useOrderSheet, type OrderSheetName } from './sheet-props';

function SheetButton({
  order,
  inList,
  sheet,
}: OrderButtonProps & { sheet: OrderSheetName }): ReactElement {
  const { t } = useTranslation();
  const open = useOrderSheet();
  const lead = inList ? 'solid' : 'main';
  // Money can turn up on a closed order that nobody claims to have paid, but it is not a task.
  const unprompted = order.status !== 'placed' && !hasOpenClaim(order);
  const looks = {
    driver: order.driverId
      ? ({ label: t('shop.driver.change'), variant: 'outline' } as const)
      : ({ label: t('shop.driver.assign'), variant: lead } as const),
    fail: {
      label: t('shop.fail.button'),
      variant: needOf(order) === 'fail' ? 'danger' : 'dangerOutline',
    },
    credit: { label: t('shop.credit.button'), variant: unprompted ? 'outline' : lead },
    cash: {
      label: t('shop.cash.button'),
      variant: isUnpaidDelivery(order) && !hasOpenClaim(order) ? lead : 'outline',
    },
    refund: { label: t('shop.refund.button'), variant: lead },
  } as const;
  return <Button grow compact={inList} {...looks[sheet]} onPress={() => open({ sheet, order })} />;
}

/** The sheets that an order can open. A card offers only what the order needs. */
export function sheetsFor(order: Order, inList?: boolean): OrderSheetName[] {
  if (mayAct('supplier', 'fail', order)) {
    if (order.codeLocked && order.codeReissuesLeft === 0) return ['fail'];
    if (hasOpenClaim(order)) return inList ? ['credit'] : ['fail', 'driver', 'credit'];
    return inList && !order.stalled ? ['driver'] : ['fail', 'driver'];
  }
  if (awaitsUpi(order)) return ['credit'];
  if (hasOpenClaim(order)) return ['cash', 'credit'];
  if (order.status === 'delivered' && awaitsEmpties(order)) return ['cash'];
  if (order.startedAt && order.paymentStatus === 'pending' && order.totalPaise > 0) return ['cash'];
  return needOf(order) === 'refund' ? ['refund'] : [];
}

export function OrderActions(props: OrderButtonProps): ReactElement {
  const { order, inList } = props;
  return (
    <Row align="fill">
      {mayAct('supplier', 'reject', order) && <RejectButton {...props} />}
      {mayAct('supplier', 'accept', order) && <AcceptButton {...props} />}
      {sheetsFor(order, inList).map((sheet) => (
        <SheetButton key={sheet} sheet={sheet} {...props} />
      ))}
    </Row>
  );
}
