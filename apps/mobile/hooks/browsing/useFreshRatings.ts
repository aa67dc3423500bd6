import { serverApi } from '@/store/api/server';
import { useSocketEvent } from '@/hooks/live/useSocket';
import { useAppDispatch } from '@/hooks/state/useStore';

/** A new rating changes the supplier's figures, but comes only as a notification. */
export function useFreshRatings(): void {
  const dispatch = useAppDispatch();
  useSocketEvent('notification', ({ kind }) => {
    if (kind === 'review_received') dispatch(serverApi.util.invalidateTags(['Shop', 'Reviews']));
  });
}
