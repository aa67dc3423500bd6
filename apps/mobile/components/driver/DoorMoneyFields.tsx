import { awaitsCash, depositFor, formatPaise, type Order, upiLink } from '@water/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import QRCode from 'react-native-qrcode-svg';
import { describeDeposit, EmptiesStepper } from '@/components/orders';
import { Button, Column, Notice, Sheet, Text } from '@/components/ui';
import { size, space } from '@/constants/theme';
import { useCashState } from '@/hooks/driving/useCashState';
import type { DoorMoney } from '@/hooks/driving/useDoorMoney';
import { useAppSelector } from '@/hooks/state/useStore';
import { AmountToCollect } from './AmountToCollect';

interface Props {
  order: Order;
  money: DoorMoney;
}

export function DoorMoneyFields({ order, money }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {money.empties !== undefined && (
        <EmptiesStepper
          label={t('cans.takenBack')}
          value={money.empties}
          onChange={money.setEmpties}
        />
      )}
      <AmountToCollect order={order} empties={money.empties} />
    </>
  );
}

/** The supplier's UPI code, for a customer with no cash. It is drawn on the phone, with no signal. */
export function UpiAtDoor({ order, money }: Props): ReactElement | null {
  const { t } = useTranslation();
  const payeeUpiId = useAppSelector((state) => state.tasks.shopUpiId);
  const [open, setOpen] = useState(false);
  if (useCashState(order) !== 'due' || !payeeUpiId || !awaitsCash(order) || order.totalPaise === 0)
    return null;
  const {
    id: orderId,
    number: orderNumber,
    supplierName: payeeName,
    totalPaise: amountPaise,
  } = order;
  const deposit = money.empties === undefined ? 0 : depositFor(order, money.empties);
  const paid = (): void => {
    setOpen(false);
    money.record({ byUpi: true });
  };
  return (
    <>
      <Button
        compact
        variant="outline"
        icon="qr-code-outline"
        label={t('cans.upi.show')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title={t('cans.upi.title', { amount: formatPaise(amountPaise) })}
        onClose={() => setOpen(false)}
      >
        <Column accessible role="img" aria-label={t('checkout.pay.qr')} align="center">
          <QRCode
            value={upiLink({ payeeUpiId, payeeName, amountPaise, orderId, orderNumber })}
            size={size.qr + 2 * space.xl}
            quietZone={space.xl}
          />
        </Column>
        <Text align="center">
          {payeeName} · {payeeUpiId}
        </Text>
        {deposit !== 0 && (
          <Notice
            tone="warning"
            title={describeDeposit(deposit)}
            message={t('cans.upi.depositInCash')}
          />
        )}
        <Button label={t('cans.upi.paid')} onPress={paid} />
      </Sheet>
    </>
  );
}
