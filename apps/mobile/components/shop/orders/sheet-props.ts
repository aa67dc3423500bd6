import type { Order } from '@water/core';

export interface OrderSheetProps {
  order: Order;
  onClose: () => void;
  /** The server took the change. */
  onDone: () => void;
}
