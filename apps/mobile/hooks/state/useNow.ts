import { useEffect, useState } from 'react';
import { serverLead } from '@/utils/server-clock';
import { useObservable } from './useObservable';

/** The phone's time in milliseconds, renewed every `everyMs`, for moments that it noted itself. */
export function usePhoneTime(everyMs: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    // On the clock's own beat, so that two countdowns on a screen turn together.
    const wait = (): void => {
      timer = setTimeout(
        () => {
          setNow(Date.now());
          wait();
        },
        everyMs - (Date.now() % everyMs),
      );
    };
    wait();
    return () => clearTimeout(timer);
  }, [everyMs]);
  return now;
}

/** The same by the server's clock, which sets every deadline. */
export function useNow(everyMs: number): number {
  return usePhoneTime(everyMs) + useObservable(serverLead);
}
