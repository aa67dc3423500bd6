import type { Notification } from '@water/core';
import { t } from 'i18next';

export function describeNotification({ kind, orderNumber }: Notification): string {
  return t(`notifications.${kind}`, { number: orderNumber });
}
