import { type Order, SECOND } from '@water/core';
import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useInFront } from '@/hooks/screen/useInFront';
import { chime } from '@/services/feedback/chime';
import { orderIdAt } from '@/utils/routes';

const EVERY = 6 * SECOND;

const ring = (): void => void chime().catch(() => undefined);

/** Chimes while a new order has been neither opened here nor answered anywhere. */
export function useOrderChime(toDo: Order[] = []): void {
  const pathname = usePathname();
  const inFront = useInFront();
  const [opened, setOpened] = useState<string[]>([]);
  const unseen = toDo.flatMap(({ id, status }) =>
    status === 'placed' && !opened.includes(id) ? id : [],
  );
  const onScreen = inFront && orderIdAt('supplier_staff', pathname);
  if (onScreen && unseen.includes(onScreen)) setOpened([...opened, onScreen]);

  // Behind other apps, a phone's tray does the ringing.
  const rings = unseen.length > 0 && (inFront || Platform.OS === 'web');
  useEffect(() => {
    if (!rings) return;
    ring();
    const timer = setInterval(ring, EVERY);
    return () => clearInterval(timer);
  }, [rings]);
}
