import type { Order } from '@water/core';
import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { haptics } from '@/services/feedback/haptics';
import { useGetOrderQuery } from '@/store/api/orders';
import { useAcknowledgeLockMutation } from '@/store/api/shop-orders';
import { CashSheet } from './CashSheet';
import { DriverSheet } from './DriverSheet';
import { FailSheet } from './FailSheet';
import { CreditSheet, RefundSheet } from './MoneySheets';

const SHEETS = {
  driver: DriverSheet,
  fail: FailSheet,
  credit: CreditSheet,
  cash: CashSheet,
  refund: RefundSheet,
};

export type OrderSheetName = keyof typeof SHEETS;

interface Request {
  sheet: OrderSheetName;
  order: Order;
}

const OpenSheet = createContext<(request: Request) => void>(() => {
  throw new Error('useOrderSheet needs OrderSheets above it');
});

export function useOrderSheet(): (request: Request) => void {
  return use(OpenSheet);
}

function LiveSheet({
  sheet,
  order: opened,
  onClose,
}: Request & { onClose: () => void }): ReactElement {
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
  const [request, setRequest] = useState<Request>();
  return (
    <OpenSheet value={setRequest}>
      {children}
      {request && (
        <LiveSheet key={request.order.id} {...request} onClose={() => setRequest(undefined)} />
      )}
    </OpenSheet>
  );
}
