import { useEffect, useState } from 'react';
import { serverLead } from '@/utils/server-clock';
import { useObservable } from './useObservable';

/** The phone's time in milliseconds, renewed every `everyMs`, for moments that it noted itself. */
export function usePhoneTime(everyMs: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}

/** The same by the server's clock, which sets every deadline. */
export function useNow(everyMs: number): number {
  return usePhoneTime(everyMs) + useObservable(serverLead);
}
