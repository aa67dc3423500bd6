import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useUser } from '@/hooks/account/useUser';
import { useObservable } from '@/hooks/state/useObservable';
import { useAppDispatch, useAppSelector } from '@/hooks/state/useStore';
import { haptics } from '@/services/feedback/haptics';
import { toast } from '@/services/feedback/toast';
import { keepRetrying } from '@/services/network/retrying';
import { answerTo, describeNotice, noticeOf } from '@/services/outbox/notices';
import {
  heldCodes,
  lastVerdict,
  openOutbox,
  outbox,
  resendHeldCodes,
  sendOutbox,
} from '@/services/outbox/outbox';
import { showOrder } from '@/store/api/orders';
import { orderTag, serverApi } from '@/store/api/server';
import { taskChanged, taskChosen, taskClosed } from '@/store/slices/tasks';
import { codeHref, describeAnswer, type CodeAnswer } from '@/utils/code-entry';

/**
 * Sends the outbox, and makes each answer known wherever its user is in the app. It runs for every
 * role, since a driver who was removed while out of signal comes back as a customer.
 */
export function useOutbox(): void {
  const dispatch = useAppDispatch();
  const { id: userId, role } = useUser();
  const pathname = usePathname();
  const waiting = useObservable(outbox).length > 0;
  const held = useObservable(heldCodes);
  const tasks = useAppSelector((state) => state.tasks.open);

  const announceAnswer = (answer: CodeAnswer): void => {
    const tone = answer.outcome === 'delivered' ? 'success' : 'error';
    const href = codeHref(answer.orderId);
    haptics[tone]();
    if (pathname === href) AccessibilityInfo.announceForAccessibility(describeAnswer(answer));
    else toast[tone](describeAnswer(answer), { onPress: () => router.navigate(href) });
  };

  const announce = useLatestCallback(() => {
    const verdict = lastVerdict.get();
    if (!verdict || role !== 'driver') return;
    const { action, order, refusal } = verdict;
    if (refusal?.cause === 'former_driver') dispatch(taskClosed(action.orderId));
    if (order?.driverId) {
      dispatch(showOrder(order));
      dispatch(taskChanged(order));
      if (action.kind === 'next') dispatch(taskChosen(order.id));
    }
    dispatch(serverApi.util.invalidateTags(['Orders', orderTag(action.orderId)]));
    const isCorrected = !order && !outbox.get().includes(action);
    if (action.kind === 'code' && !isCorrected) announceAnswer(answerTo(action, verdict));
    const notice = noticeOf(action, verdict);
    if (notice) toast.error(describeNotice(notice));
  });

  useEffect(() => {
    void openOutbox(userId);
    return lastVerdict.subscribe(announce);
  }, [announce, userId]);
  useEffect(() => {
    if (tasks && held.length > 0) void resendHeldCodes(tasks).catch(() => undefined);
  }, [tasks, held]);
  useEffect(() => (waiting ? keepRetrying(sendOutbox) : undefined), [waiting]);
}
