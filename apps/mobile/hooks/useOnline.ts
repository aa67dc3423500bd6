import { online } from '@/services/connection';
import { useObservable } from './useObservable';

/** False while the device has no network or the server cannot be reached. */
export function useOnline(): boolean {
  return useObservable(online);
}
