/** `review` waits for an admin, who makes it `due` or `declined`. */
export const refundStatuses = ['review', 'declined', 'due', 'sent', 'received'] as const;

export type RefundStatus = (typeof refundStatuses)[number];

const leavesWork: Record<RefundStatus, boolean> = {
  review: true,
  declined: false,
  due: true,
  sent: true,
  received: false,
};

/** Somebody has yet to rule on it, send it or say that it came. */
export function isOpenRefundStatus(status: RefundStatus): boolean {
  return leavesWork[status];
}

export const openRefundStatuses = refundStatuses.filter(isOpenRefundStatus);

export const refundCauses = ['undelivered', 'paid_twice', 'problem'] as const;
