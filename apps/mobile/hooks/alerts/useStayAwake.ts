import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { z } from 'zod';
import { useUser } from '@/hooks/account/useUser';
import { useInFront } from '@/hooks/screen/useInFront';
import { useObservable } from '@/hooks/state/useObservable';
import { readForUser, writeForUser } from '@/services/storage/user-storage';
import { observable } from '@/utils/observable';

const NAME = 'stayAwake';

const wanted = observable(false);

/** The choice belongs to this device: the one at the counter, not the one in a pocket. */
export function useStayAwakeChoice(): [boolean, (on: boolean) => Promise<void>] {
  const { id } = useUser();
  const choose = (on: boolean): Promise<void> => {
    wanted.set(on);
    return writeForUser(id, NAME, on);
  };
  return [useObservable(wanted), choose];
}

/** Keeps the screen on, if the user chose that. */
export function useStayAwake(): void {
  const { id } = useUser();
  useEffect(() => {
    void readForUser(id, NAME, z.boolean()).then((on) => wanted.set(on ?? false));
    return () => wanted.set(false);
  }, [id]);

  // A browser drops the lock whenever its tab is hidden, and may refuse one on a low battery.
  const inFront = useInFront();
  const awake = useObservable(wanted) && inFront;
  useEffect(() => {
    if (!awake) return;
    const lock = activateKeepAwakeAsync(NAME);
    lock.catch(() => undefined);
    return () => void lock.then(() => deactivateKeepAwake(NAME)).catch(() => undefined);
  }, [awake]);
}
