import type { Order } from '@water/core';
import { codeAnswers } from '@/services/outbox/notices';
import { standingOf, type CodeAnswer, type CodeStanding } from '@/utils/code-entry';
import { useObservable } from '@/hooks/state/useObservable';
import { useWaiting } from './useWaiting';

interface CodeState extends CodeStanding {
  waiting: boolean;
  answer: CodeAnswer | undefined;
}

/** Whether a code for this order waits on the phone, the server's last answer, and what follows from it. */
export function useCodeState(order: Order): CodeState {
  const answer = useObservable(codeAnswers).find(({ orderId }) => orderId === order.id);
  return { waiting: useWaiting('code', order.id), answer, ...standingOf(order, answer) };
}
