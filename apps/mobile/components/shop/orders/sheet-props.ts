import type { Order } from '@water/core';
import { createContext, use } from 'react';

export interface OrderSheetProps {
  order: Order;
  onClose: () => void;
  /** The server took the change. */
  onDone: () => void;
}

export type OrderSheetName = 'driver' | 'fail' | 'credit' | 'cash' | 'refund';

export interface SheetRequest {
  sheet: OrderSheetName;
  order: Order;
}

export const OpenSheet = createContext<(request: SheetRequest) => void>(() => {
  throw new Error('useOrderSheet needs OrderSheets above it');
});

export function useOrderSheet(): (request: SheetRequest) => void {
  return use(OpenSheet);
}
