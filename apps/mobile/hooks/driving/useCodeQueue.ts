import { isOpenStatus } from '@water/core';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { codeAnswered, openCodeQueue, sendWaitingCodes } from '@/services/outbox/code-queue';
import { haptics } from '@/services/feedback/haptics';
import { keepRetrying } from '@/services/network/retrying';
import { toast } from '@/services/feedback/toast';
import { showOrder } from '@/store/api/orders';
import { orderTag, serverApi } from '@/store/api/server';
import { taskClosed } from '@/store/slices/tasks';
import { codeHref, describeAnswer } from '@/utils/code-entry';
import { useSocketEvent } from '@/hooks/live/useSocket';
import { useAppDispatch } from '@/hooks/state/useStore';
import { useUser } from '@/hooks/account/useUser';

/** Retries saved codes by itself, and makes each answer known wherever the driver is in the app. */
export function useCodeQueue(): void {
  const dispatch = useAppDispatch();
  const { id: userId } = useUser();
  const pathname = usePathname();

  const announce = useLatestCallback(() => {
    const { answer, order } = codeAnswered.get() ?? {};
    if (!answer) return;
    if (order) {
      dispatch(showOrder(order));
      dispatch(taskClosed(order.id));
    }
    dispatch(serverApi.util.invalidateTags(['Orders', orderTag(answer.orderId)]));
    const tone = order ? 'success' : 'error';
    const href = codeHref(answer.orderId);
    haptics[tone]();
    if (pathname === href) AccessibilityInfo.announceForAccessibility(describeAnswer(answer));
    else toast[tone](describeAnswer(answer), { onPress: () => router.navigate(href) });
  });
  useSocketEvent('order:status', ({ orderId, status }) => {
    if (!isOpenStatus(status)) dispatch(taskClosed(orderId));
  });

  useEffect(() => {
    const stops = [codeAnswered.subscribe(announce), keepRetrying(sendWaitingCodes)];
    void openCodeQueue(userId);
    return () => {
      stops.forEach((stop) => stop());
      // For a driver just removed from the supplier, the refusal wipes the digits.
      void sendWaitingCodes();
    };
  }, [announce, userId]);
}
