import { codeAnswers, waitingCodes } from '@/services/outbox/code-queue';
import type { CodeAnswer } from '@/utils/code-entry';
import { useObservable } from '@/hooks/state/useObservable';

/** Whether a code for this order waits on the phone, and the server's last answer. */
export function useCodeState(id: string): { waiting: boolean; answer: CodeAnswer | undefined } {
  return {
    waiting: useObservable(waitingCodes).some(({ orderId }) => orderId === id),
    answer: useObservable(codeAnswers).find(({ orderId }) => orderId === id),
  };
}
