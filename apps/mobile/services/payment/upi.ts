import { upiLink, type Order } from '@water/core';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import upiApps from '@/constants/upi-apps.json';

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

export type UpiApp = (typeof upiApps)[number];

/** Android asks which app to open. iOS picks one by itself, so there the customer must be asked. */
export async function appsToChooseFrom(): Promise<UpiApp[]> {
  if (Platform.OS !== 'ios') return [];
  const installed = await Promise.all(upiApps.map(({ link }) => Linking.canOpenURL(link)));
  return upiApps.filter((_, index) => installed[index]);
}

/** False if no app took the link. */
export function openUpiApp(order: PayableOrder, app?: UpiApp): Promise<boolean> {
  const link = paymentLink(order);
  return Linking.openURL(app ? link.replace(/^[^?]+/, app.link) : link).then(
    () => true,
    () => false,
  );
}
