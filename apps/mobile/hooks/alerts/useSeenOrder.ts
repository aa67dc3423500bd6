import { skipToken } from '@reduxjs/toolkit/query';
import type { Role } from '@water/core';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useInFront } from '@/hooks/screen/useInFront';
import { useCountUnreadQuery, useMarkNotificationsReadMutation } from '@/store/api/live';
import { orderIdAt } from '@/utils/routes';

/** What the inbox says of the order on the screen has been seen. */
export function useSeenOrder(role: Role): void {
  const pathname = usePathname();
  const orderId = useInFront() ? orderIdAt(role, pathname) : undefined;
  const unread = useCountUnreadQuery(orderId ? { limit: 1 } : skipToken).currentData?.unread;
  const [markRead] = useMarkNotificationsReadMutation();
  useEffect(() => {
    if (orderId && unread) void markRead({ orderId });
  }, [markRead, orderId, unread]);
}
