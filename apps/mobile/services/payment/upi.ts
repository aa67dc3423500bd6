import { upiLink, type Order } from '@water/core';
import * as Linking from 'expo-linking';

export type PayableOrder = Pick<Order, 'id' | 'number' | 'supplierName' | 'totalPaise'> & {
  payeeUpiId: string;
};

export function paymentLink(order: PayableOrder): string {
  return upiLink({
    payeeUpiId: order.payeeUpiId,
    payeeName: order.supplierName,
    amountPaise: order.totalPaise,
    orderId: order.id,
    orderNumber: order.number,
  });
}

/** False if no app took the link. */
export function openUpiApp(order: PayableOrder): Promise<boolean> {
  return Linking.openURL(paymentLink(order)).then(
    () => true,
    () => false,
  );
}
