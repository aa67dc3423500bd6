import type { Order } from './api/orders';
import { isUnderWay, mayMove, type OrderMove, type OrderStatus, type Party } from './order-states';

/** What the server's row and the apps' copy of an order have in common. */
type Standing = Pick<Order, 'status' | 'paymentMethod' | 'paymentStatus'> & {
  awaitsStart?: boolean;
};

/** A UPI order whose money the supplier has not confirmed, whether open or closed. */
export function awaitsUpi({
  paymentMethod,
  paymentStatus,
}: Pick<Standing, 'paymentMethod' | 'paymentStatus'>): boolean {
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
    case 'start':
      return (
        mayMove(action, order.status, party) || (party === 'driver' && order.awaitsStart === true)
      );
    case 'accept':
      return mayMove(action, order.status, party) && !awaitsUpi(order);
    default:
      return mayMove(action, order.status, party);
  }
}

type RoadStage = 'locked' | 'needs_driver' | 'new_driver' | 'setback' | 'arrived';
type OnTheRoad = Pick<Order, 'codeLocked' | 'driverId' | 'awaitsStart' | 'setbackAt' | 'arrivedAt'>;

/** The status as its customer is told it: where that alone would mislead, the state has a name of its own. */
export type OrderStage = OrderStatus | RoadStage | 'unpaid';

function roadStageOf(order: OnTheRoad): OrderStage {
  if (order.codeLocked) return 'locked';
  if (order.driverId === null) return 'needs_driver';
  if (order.awaitsStart) return 'new_driver';
  if (order.setbackAt) return 'setback';
  return order.arrivedAt ? 'arrived' : 'out_for_delivery';
}

export function stageOf(order: Standing & OnTheRoad & Pick<Order, 'paymentClaimedAt'>): OrderStage {
  if (order.status === 'out_for_delivery') return roadStageOf(order);
  return mayAct('customer', 'pay', order) && !order.paymentClaimedAt ? 'unpaid' : order.status;
}
