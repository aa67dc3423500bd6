import {
  formatPaise,
  notificationRules,
  type Notification,
  type NotificationFacts,
  type NotificationRule,
  type Role,
} from '@water/core';
import { t } from 'i18next';
import { formatDate } from './dates';

type Fact = NonNullable<NotificationRule['says']>[number];

const WORDING: Record<Fact, (facts: NotificationFacts) => (string | 0 | undefined)[]> = {
  goods: ({ cans, bottles }) => [
    cans && t('live.inbox.cans', { count: cans }),
    bottles && t('live.inbox.bottles', { count: bottles }),
  ],
  amount: ({ amountPaise }) => [amountPaise && formatPaise(amountPaise)],
  stars: ({ stars }) => [stars && t('live.inbox.stars', { count: stars })],
  day: ({ day }) => [day && formatDate(day)],
};

export interface NotificationWords {
  title: string;
  /** Who and what, such as "Anita Rao · 2 cans · ₹165". It may be empty. */
  detail: string;
}

export function describeNotification(notification: Notification): NotificationWords {
  const { kind, orderNumber, personName, supplierName, facts } = notification;
  const what = (notificationRules[kind].says ?? []).flatMap((fact) => WORDING[fact](facts));
  return {
    title: t(`notifications.${kind}`, { number: orderNumber }),
    detail: [personName, supplierName, ...what].filter(Boolean).join(' · '),
  };
}

/** The screen that a notification is about, if this user has one. */
export function notificationHref(notification: Notification, role: Role): string | undefined {
  const { kind, orderId, subjectId, fromEarlierRole } = notification;
  if (fromEarlierRole) return undefined;
  const screen = notificationRules[kind].opens[role];
  return screen?.replace(':order', orderId ?? '').replace(':subject', subjectId ?? '');
}
