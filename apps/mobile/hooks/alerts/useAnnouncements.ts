import { goesBySms, notificationRules, type Notification, type Role } from '@water/core';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useSocketEvent } from '@/hooks/live/useSocket';
import { isInFront, useInFront } from '@/hooks/screen/useInFront';
import { toast } from '@/services/feedback/toast';
import { pushGateway } from '@/services/notifications/push-gateway';
import { describeNotification, notificationHref } from '@/utils/notifications';

/** One line of the tray for each order, and one for its chat. */
function trayKeyOf({ id, kind, orderId }: Notification): string {
  if (!orderId) return id;
  return kind === 'chat_message' ? `chat ${orderId}` : orderId;
}

/** Says whether the user now has it in front of them. */
async function show(notification: Notification, href: string): Promise<boolean> {
  const { title, detail } = describeNotification(notification);
  if (isInFront()) {
    toast.info(title, { detail, onPress: () => router.navigate(href) });
    return true;
  }
  const { urgency } = notificationRules[notification.kind];
  const notice = { key: trayKeyOf(notification), title, detail, urgency, href };
  const raised = await pushGateway.raise(notice);
  if (raised && notification.kind === 'order_placed') await pushGateway.remind(notice);
  return raised;
}

/** Shows each notification: as a toast while the app is in front, and else in the phone's tray. */
export function useAnnouncements(role: Role): void {
  const pathname = usePathname();
  const inFront = useInFront();

  const announce = useLatestCallback(async (notification: Notification) => {
    const href = notificationHref(notification, role) ?? '/inbox';
    if (notification.kind === 'chat_message' && pathname === href && isInFront()) return;
    const shown = await show(notification, href);
    if (shown && goesBySms(notification.kind)) await pushGateway.confirmShown(notification);
  });
  // Whatever fails here, the server hears nothing and sends its SMS.
  useEffect(
    () => pushGateway.onMessage((message) => void announce(message).catch(() => undefined)),
    [announce],
  );
  useEffect(() => pushGateway.onTap((href) => router.navigate(href)), []);

  useEffect(() => {
    if (inFront) void pushGateway.stopReminders();
  }, [inFront]);
  useSocketEvent('order:status', ({ orderId, status }) => {
    if (status !== 'placed' && !isInFront()) void pushGateway.stopReminders(orderId);
  });
}
