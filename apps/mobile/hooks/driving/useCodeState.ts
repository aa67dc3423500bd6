import { codeAnswers } from '@/services/outbox/notices';
import type { CodeAnswer } from '@/utils/code-entry';
import { useObservable } from '@/hooks/state/useObservable';
import { useWaiting } from './useWaiting';

/** Whether a code for this order waits on the phone, and the server's last answer. */
export function useCodeState(id: string): { waiting: boolean; answer: CodeAnswer | undefined } {
  return {
    waiting: useWaiting('code', id),
    answer: useObservable(codeAnswers).find(({ orderId }) => orderId === id),
  };
}
