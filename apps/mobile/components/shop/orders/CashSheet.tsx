import { formatPaise } from '@water/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceGroup, FailureNotice, Notice, Sheet } from '@/components/ui';
import { useRecordCashMutation } from '@/store/api/shop-orders';
import type { OrderSheetProps } from './sheet-props';
import { WhoseOrder } from './WhoseOrder';

const SHOP = 'shop';

/** For cash that the driver did not record. */
export function CashSheet({ order, onClose, onDone }: OrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const [record, { error, isLoading, isUninitialized }] = useRecordCashMutation();
  const { id, driverId, driverName } = order;
  const [holder, setHolder] = useState(driverId ? undefined : SHOP);
  const title = t('shop.cash.title', { amount: formatPaise(order.totalPaise) });
  const driver = driverId && { value: driverId, label: driverName || t('common.roles.driver') };
  const save = async (): Promise<void> => {
    if ((await record({ id, driverId: holder === SHOP ? null : holder })).data) onDone();
  };
  return (
    <Sheet open title={title} onClose={onClose}>
      <WhoseOrder order={order} />
      {order.paymentStatus === 'paid' && isUninitialized ? (
        <Notice tone="success" message={t('shop.cash.already')} />
      ) : (
        <>
          {order.status !== 'delivered' && <Notice tone="warning" message={t('shop.cash.late')} />}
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
