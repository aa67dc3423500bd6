import { online } from '@/services/network/connection';
import { useObservable } from '@/hooks/state/useObservable';

/** False while the device has no network or the server cannot be reached. */
export function useOnline(): boolean {
  return useObservable(online);
}
