export interface UpiPayment {
  payeeUpiId: string;
  payeeName: string;
  amountPaise: number;
  orderId: string;
  orderNumber: number;
}

/** The `upi://pay` link that opens a UPI app, and that the QR code holds. */
export function upiLink(payment: UpiPayment): string {
  const fields = {
    pa: payment.payeeUpiId,
    pn: payment.payeeName,
    am: (payment.amountPaise / 100).toFixed(2),
    cu: 'INR',
    // At most 35 letters and digits.
    tr: payment.orderId.replace(/-/g, ''),
    tn: `Order ${payment.orderNumber}`,
  };
  // Not URLSearchParams: UPI apps misread its "+" for a space, and some its "%40" for "@".
  const query = Object.entries(fields).map(
    ([name, value]) => `${name}=${encodeURIComponent(value).replace(/%40/g, '@')}`,
  );
  return `upi://pay?${query.join('&')}`;
}
