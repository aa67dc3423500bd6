import { useEffect } from 'react';
import { AppState } from 'react-native';
import { openPingQueue, sendQueuedPings } from '@/services/location/ping-queue';
import { restartSharing, shareLocationFor, sharing } from '@/services/location/sharing';
import { socketConnected } from '@/services/network/socket';
import { holds, outbox } from '@/services/outbox/outbox';
import { useObservable } from '@/hooks/state/useObservable';
import { useTasks } from './useTasks';
import { useUser } from '@/hooks/account/useUser';

/** The driver may be back from the settings. After a plain "no" it waits to be asked. */
function retryOnReturn(state: string): void {
  const mendable = ['blocked', 'switchedOff', 'failed'].includes(sharing.get());
  if (state === 'active' && mendable) void restartSharing();
}

/** Shares the driver's location while an order that they have started is open, and only then. */
export function useLocationSharing(): void {
  const { id: userId } = useUser();
  const waiting = useObservable(outbox);
  // The server would refuse pings that came ahead of their Start.
  const out = (useTasks().currentData ?? [])
    .flatMap(({ id, status, awaitsStart }) =>
      status === 'out_for_delivery' && !awaitsStart && !holds(waiting, 'start', id) ? id : [],
    )
    .join();

  useEffect(() => {
    void openPingQueue(userId);
    const stopListening = socketConnected.subscribe(() => void sendQueuedPings());
    const appState = AppState.addEventListener('change', retryOnReturn);
    return () => {
      stopListening();
      appState.remove();
      void shareLocationFor([]);
    };
  }, [userId]);
  useEffect(() => void shareLocationFor(out ? out.split(',') : []), [out]);
}
