import { t } from 'i18next';
import { useEffect } from 'react';
import { forgetCash, openCashQueue, waitingCash } from '@/services/outbox/cash-queue';
import { keepRetrying } from '@/services/network/retrying';
import { toast } from '@/services/feedback/toast';
import { inTurn } from '@/services/outbox/user-queue';
import { driverApi } from '@/store/api/driver';
import { isRetryable } from '@/utils/failures';
import { useAppDispatch } from '@/hooks/state/useStore';
import { useUser } from '@/hooks/account/useUser';

/** Tells the server of cash taken, at once or when the signal returns. Repeats are harmless. */
export function useCashQueue(): void {
  const dispatch = useAppDispatch();
  const { id: userId } = useUser();
  useEffect(() => {
    const send = inTurn(waitingCash, async ({ id, number }) => {
      const { error } = await dispatch(driverApi.endpoints.collectCash.initiate({ id }));
      if (error && isRetryable(error)) return 'wait';
      if (error) toast.error(t('live.task.cashRefused', { number }));
      await forgetCash(id);
      return 'next';
    });
    const stops = [waitingCash.subscribe(() => void send()), keepRetrying(send)];
    void openCashQueue(userId);
    return () => stops.forEach((stop) => stop());
  }, [dispatch, userId]);
}
