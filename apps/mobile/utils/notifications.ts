import type { Notification, Role } from '@water/core';
import { t } from 'i18next';
import { orderHref } from './routes';

export function describeNotification({ kind, orderNumber }: Notification): string {
  return t(`notifications.${kind}`, { number: orderNumber });
}

/** The screen that a notification is about, if this user has one. */
export function notificationHref({ kind, orderId }: Notification, role: Role): string | undefined {
  if (kind === 'order_unassigned') return undefined;
  if (kind === 'review_received') return '/shop/reviews';
  if (orderId) return kind === 'chat_message' ? `/chat/${orderId}` : orderHref(role, orderId);
  return /^(supplier|changes|licence)_/.test(kind) ? '/shop/approval' : undefined;
}
