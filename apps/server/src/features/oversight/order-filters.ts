import { after, compactDigits, parsePhone, problemWindows } from '@water/core';
import type { OrderConcern } from '@water/core/admin';
import { eq, gt, type SQL, sql } from 'drizzle-orm';
import { invalidInput } from '../../platform/refusal';
import { users } from '../accounts/tables';
import { chatReports, isUnhandledReport } from '../chat/tables';
import { parseInvoiceNumber } from '../orders/invoice-numbers';
import { hasUnsettledClaim, isOpenOrder, isUnpaidDelivery, orders } from '../orders/tables';
import { ordersAwaitingRefund } from '../money/tables';

/** Each starts from a short partial index, never from the whole history. */
export const concernFilters = (now: Date): Record<OrderConcern, SQL> => ({
  locked: sql`${isOpenOrder} and ${orders.codeLocked}`,
  stalled: sql`${isOpenOrder} and ${orders.stalled}`,
  refund: sql`${orders.id} = any(array(${ordersAwaitingRefund}))`,
  claim: hasUnsettledClaim(orders),
  // PostgreSQL expects these to be common, and would look for them along the whole history.
  unpaid: sql`${orders.number} = any(array(select ${orders.number} from ${orders} where ${isUnpaidDelivery(orders)}))`,
  far: sql`${orders.farDelivery} = 'asked' and ${gt(orders.closedAt, after(now, -problemWindows.report))}`,
  chat: sql`${orders.id} = any(array(select ${chatReports.orderId} from ${chatReports} where ${isUnhandledReport}))`,
});

export function numberOrPhoneFilter(typed: string): SQL {
  const phone = parsePhone(typed);
  if (phone)
    return sql`${orders.customerId} = (select ${users.id} from ${users} where ${users.phone} = ${phone})`;
  const invoiceNumber = parseInvoiceNumber(typed);
  if (invoiceNumber) return eq(orders.invoiceNumber, invoiceNumber);
  const number = parseOrderNumber(typed);
  if (number === null)
    throw invalidInput(
      'q',
      "must be an order's or invoice's number, or a customer's mobile number",
    );
  return eq(orders.number, number);
}

export function parseOrderNumber(typed: string): number | null {
  const digits = /^#?(\d{1,15})$/.exec(compactDigits(typed))?.[1];
  return digits ? Number(digits) : null;
}
