import { formatPaise, type Order } from '@water/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '@/components/ui';
import { askReason } from '@/services/dialogs';
import { useAcceptOrderMutation, useRejectOrderMutation } from '@/store/api/shop-orders';
import { awaitsCredit, isUnderWay, needOf } from '@/utils/shop-orders';
import { useOrderSheet, type OrderSheetName } from './OrderSheets';

const COMMON_REASONS = ['stock', 'driver', 'closing'] as const;

interface Props {
  order: Order;
  /** On a list's card, where yellow would repeat. */
  inList?: boolean;
}

function RejectButton({ order, inList }: Props): ReactElement {
  const { t } = useTranslation();
  const [reject, { isLoading }] = useRejectOrderMutation();
  const ask = async (): Promise<void> => {
    const reason = await askReason({
      title: t('shop.reject.title', { number: order.number }),
      message:
        order.paymentStatus === 'paid'
          ? t('shop.reject.paidMessage', { amount: formatPaise(order.totalPaise) })
          : t('shop.reject.message'),
      suggestions: COMMON_REASONS.map((name) => t(`shop.reject.reasons.${name}`)),
      confirmLabel: t('shop.reject.confirm'),
      destructive: true,
    });
    if (reason) await reject({ id: order.id, reason });
  };
  return (
    <Button
      variant="dangerOutline"
      compact={inList}
      label={t('shop.reject.button')}
      busy={isLoading}
      onPress={ask}
    />
  );
}

/** Accepting leads straight on to choosing the driver. */
function AcceptButton({ order: { id }, inList }: Props): ReactElement {
  const { t } = useTranslation();
  const [accept, { isLoading }] = useAcceptOrderMutation();
  const open = useOrderSheet();
  const send = async (): Promise<void> => {
    const { data: order } = await accept({ id });
    if (order) open({ sheet: 'driver', order });
  };
  return (
    <Button
      grow
      variant={inList ? 'solid' : 'main'}
      compact={inList}
      icon="checkmark"
      label={t('shop.accept')}
      busy={isLoading}
      onPress={send}
    />
  );
}

function SheetButton({ order, inList, sheet }: Props & { sheet: OrderSheetName }): ReactElement {
  const { t } = useTranslation();
  const open = useOrderSheet();
  const lead = inList ? 'solid' : 'main';
  // Money can turn up on a closed order that nobody claims to have paid, but it is not a task.
  const unprompted = order.status !== 'placed' && !order.paymentClaimedAt;
  const looks = {
    driver: order.driverId
      ? ({ label: t('shop.driver.change'), variant: 'outline' } as const)
      : ({ label: t('shop.driver.assign'), variant: lead } as const),
    fail: {
      label: t('shop.fail.button'),
      variant: needOf(order) === 'fail' ? 'danger' : 'dangerOutline',
    },
    credit: { label: t('shop.credit.button'), variant: unprompted ? 'outline' : lead },
    refund: { label: t('shop.refund.button'), variant: lead },
  } as const;
  return <Button grow compact={inList} {...looks[sheet]} onPress={() => open({ sheet, order })} />;
}

/** The sheets that an order can open. A card offers only what the order needs. */
export function sheetsFor(order: Order, inList?: boolean): OrderSheetName[] {
  if (isUnderWay(order)) {
    if (order.codeLocked && order.codeReissuesLeft === 0) return ['fail'];
    return inList && !order.stalled ? ['driver'] : ['fail', 'driver'];
  }
  if (awaitsCredit(order)) return ['credit'];
  return needOf(order) === 'refund' ? ['refund'] : [];
}

export function OrderActions(props: Props): ReactElement {
  const { order, inList } = props;
  const isNew = order.status === 'placed';
  return (
    <Row align="fill">
      {isNew && <RejectButton {...props} />}
      {isNew && !awaitsCredit(order) && <AcceptButton {...props} />}
      {sheetsFor(order, inList).map((sheet) => (
        <SheetButton key={sheet} sheet={sheet} {...props} />
      ))}
    </Row>
  );
}
