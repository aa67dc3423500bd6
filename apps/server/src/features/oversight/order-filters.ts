import { compactDigits, openStatuses, parsePhone } from '@water/core';
import type { OrderConcern } from '@water/core/admin';
import { eq, type SQL, sql } from 'drizzle-orm';
import { isOneOf } from '../../platform/database/columns';
import { invalidInput } from '../../platform/refusal';
import { users } from '../accounts/tables';
import { hasUnsettledClaim, orders } from '../orders/tables';
import { openRefundStatuses, refunds } from '../payments/tables';

const isOpen = isOneOf(orders.status, openStatuses);

/** Each starts from a short partial index, never from the whole history. */
export const concernFilters: Record<OrderConcern, SQL> = {
  locked: sql`${isOpen} and ${orders.codeLocked}`,
  stalled: sql`${isOpen} and ${orders.stalled}`,
  refund: sql`${orders.id} = any(array(select ${refunds.orderId} from ${refunds} where ${isOneOf(refunds.status, openRefundStatuses)}))`,
  claim: hasUnsettledClaim(orders),
};

export function numberOrPhoneFilter(typed: string): SQL {
  const phone = parsePhone(typed);
  if (phone)
    return sql`${orders.customerId} = (select ${users.id} from ${users} where ${users.phone} = ${phone})`;
  const number = /^#?(\d{1,15})$/.exec(compactDigits(typed))?.[1];
  if (!number) throw invalidInput('q', "must be an order's number or a customer's mobile number");
  return eq(orders.number, Number(number));
}
