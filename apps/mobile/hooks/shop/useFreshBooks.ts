import { serverApi } from '@/store/api/server';
import { useSocketEvent } from '@/hooks/live/useSocket';
import { useAppDispatch } from '@/hooks/state/useStore';

/** A payment that an admin records shows at once. */
export function useFreshBooks(): void {
  const dispatch = useAppDispatch();
  useSocketEvent('notification', ({ kind }) => {
    if (kind.startsWith('platform_payment')) dispatch(serverApi.util.invalidateTags(['Books']));
  });
}
