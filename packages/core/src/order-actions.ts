import type { Order } from './api/orders';
import { isUnderWay, mayMove, type OrderMove, type OrderStatus, type Party } from './order-states';

/** What the server's row and the apps' copy of an order have in common. */
type Standing = Pick<Order, 'status' | 'paymentMethod' | 'paymentStatus'>;

/** A UPI order whose money the supplier has not confirmed, whether open or closed. */
export function awaitsUpi({ paymentMethod, paymentStatus }: Omit<Standing, 'status'>): boolean {
  return paymentMethod === 'upi' && paymentStatus !== 'paid';
}

export type OrderAction = OrderMove | 'pay' | 'assign' | 'rate';

/** Whether a party may do this to the order as it stands. Screens offer what the server allows. */
export function mayAct(party: Party, action: OrderAction, order: Standing): boolean {
  switch (action) {
    case 'pay':
      return party === 'customer' && order.status === 'placed' && awaitsUpi(order);
    case 'assign':
      return party === 'supplier' && isUnderWay(order);
    case 'rate':
      return party === 'customer' && order.status === 'delivered';
    case 'accept':
      return mayMove(action, order.status, party) && !awaitsUpi(order);
    default:
      return mayMove(action, order.status, party);
  }
}

/** The status as its customer is told it: two states that need their hand have names of their own. */
export type OrderStage = OrderStatus | 'locked' | 'unpaid';

export function stageOf(
  order: Standing & Pick<Order, 'codeLocked' | 'paymentClaimedAt'>,
): OrderStage {
  if (order.status === 'out_for_delivery' && order.codeLocked) return 'locked';
  return mayAct('customer', 'pay', order) && !order.paymentClaimedAt ? 'unpaid' : order.status;
}
