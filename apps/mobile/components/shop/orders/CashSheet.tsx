import { awaitsEmpties, depositFor, emptiesOf, formatPaise } from '@water/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceGroup, FailureNotice, Notice, Sheet } from '@/components/ui';
import { useRecordCashMutation } from '@/store/api/shop-orders';
import type { OrderSheetProps } from './sheet-props';
import { WhoseOrder } from './WhoseOrder';
import { describeDeposit, EmptiesStepper } from '@/components/orders';

const SHOP = 'shop';

/** For cash that the driver did not record. */
export function CashSheet({ order, onClose, onDone }: OrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const [record, { error, isLoading, isUninitialized }] = useRecordCashMutation();
  const { id, driverId, driverName } = order;
  const [holder, setHolder] = useState(driverId ? undefined : SHOP);
  const [empties, setEmpties] = useState(emptiesOf(order));
  const counts = awaitsEmpties(order) && order.status === 'delivered';
  const deposit = counts ? depositFor(order, empties) : 0;
  const total = order.paymentStatus === 'paid' && counts ? 0 : order.totalPaise;
  const title = t('shop.cash.title', { amount: formatPaise(total + deposit) });
  const driver = driverId && { value: driverId, label: driverName || t('common.roles.driver') };
  const save = async (): Promise<void> => {
    if (
      (
        await record({
          id,
          driverId: holder === SHOP ? null : holder,
          emptiesReturned: counts ? empties : undefined,
        })
      ).data
    )
      onDone();
  };
  return (
    <Sheet open title={title} onClose={onClose}>
      <WhoseOrder order={order} />
      {order.paymentStatus === 'paid' && !counts && isUninitialized ? (
        <Notice tone="success" message={t('shop.cash.already')} />
      ) : (
        <>
          {order.status !== 'delivered' && <Notice tone="warning" message={t('shop.cash.late')} />}
          {counts && (
            <EmptiesStepper label={t('cans.takenBack')} value={empties} onChange={setEmpties} />
          )}
          {deposit !== 0 && <Notice icon="repeat" message={describeDeposit(deposit)} />}
          <ChoiceGroup
            label={title}
            options={[...(driver ? [driver] : []), { value: SHOP, label: t('shop.cash.shop') }]}
            value={holder}
            onChange={setHolder}
          />
          <FailureNotice error={error} />
          <Button
            label={t('shop.cash.confirm')}
            disabled={!holder}
            busy={isLoading}
            onPress={save}
          />
        </>
      )}
    </Sheet>
  );
}
