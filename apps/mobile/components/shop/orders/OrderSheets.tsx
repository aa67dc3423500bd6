import { type ComponentType, type ReactElement, type ReactNode, useState } from 'react';
import { haptics } from '@/services/feedback/haptics';
import { useGetOrderQuery } from '@/store/api/orders';
import { useAcknowledgeLockMutation } from '@/store/api/shop-orders';
import { CashSheet } from './CashSheet';
import { DriverSheet } from './DriverSheet';
import { FailSheet } from './FailSheet';
import { CreditSheet, RefundSheet } from './MoneySheets';
import {
  OpenSheet,
  type OrderSheetName,
  type OrderSheetProps,
  type SheetRequest,
} from './sheet-props';

const SHEETS: Record<OrderSheetName, ComponentType<OrderSheetProps>> = {
  driver: DriverSheet,
  fail: FailSheet,
  credit: CreditSheet,
  cash: CashSheet,
  refund: RefundSheet,
};

function LiveSheet({
  sheet,
  order: opened,
  onClose,
}: SheetRequest & { onClose: () => void }): ReactElement {
  const order = useGetOrderQuery({ id: opened.id }).currentData ?? opened;
  const [acknowledge] = useAcknowledgeLockMutation();
  const Shown = SHEETS[sheet];
  const finish = (): void => {
    haptics.success();
    // Whoever acts on a lock has seen it.
    if (opened.lockAlert) void acknowledge({ id: order.id });
    onClose();
  };
  return <Shown order={order} onClose={onClose} onDone={finish} />;
}

/** Holds the sheets above the screens, so that one stays open while live updates move its card. */
export function OrderSheets({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<SheetRequest>();
  return (
    <OpenSheet value={setRequest}>
      {children}
      {request && (
        <LiveSheet key={request.order.id} {...request} onClose={() => setRequest(undefined)} />
      )}
    </OpenSheet>
  );
}
